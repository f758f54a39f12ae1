import { findRow } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MissingRecordScreen } from '../../components/common';
import { EditTurnForm } from '../../components/turns/EditTurnForm';
import { NewTurnForm } from '../../components/turns/NewTurnForm';
import { selectTurnState } from '../../store/slices/turnSelectors';
import { selectProperties } from '../../store/slices/workspaceSelectors';
import { NoPropertyScreen } from './NoPropertyScreen';

/** Edits the turn `turnId`, or else starts new turns with the property `propertyId` preselected. */
export function TurnFormScreen({ route }) {
  const { turnId, propertyId } = route.params ?? {};
  const { t } = useTranslation();
  const properties = useSelector(selectProperties);
  const turn = useSelector((state) => selectTurnState(state, turnId)?.turn);

  if (turn) return <EditTurnForm turn={turn} />;
  if (turnId) return <MissingRecordScreen title={t('turns:form.editTitle')} />;
  if (properties.length === 0) return <NoPropertyScreen />;

  const initialProperty = properties.length === 1 ? properties[0] : findRow(properties, propertyId);
  return <NewTurnForm initialProperty={initialProperty} />;
}
