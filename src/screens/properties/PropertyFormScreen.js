import { findRow } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MissingRecordScreen } from '../../components/common';
import { EditPropertyForm } from '../../components/properties/EditPropertyForm';
import { NewPropertyForm } from '../../components/properties/NewPropertyForm';
import { selectProperties } from '../../store/slices/workspaceSelectors';

export function PropertyFormScreen({ route }) {
  const propertyId = route.params?.propertyId;
  const { t } = useTranslation();
  const property = findRow(useSelector(selectProperties), propertyId);

  if (property) return <EditPropertyForm property={property} />;
  if (propertyId) return <MissingRecordScreen title={t('properties:form.editTitle')} />;
  return <NewPropertyForm />;
}
