import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState, GroupedRow, List, Screen } from '../../components/common';
import { InspectionRow } from '../../components/inspections/InspectionRow';
import { NewInspectionOptions } from '../../components/inspections/NewInspectionOptions';
import { StartInspectionButton } from '../../components/inspections/StartInspectionButton';
import { TurnLoader } from '../../components/inspections/TurnLoader';
import { TurnScreenHeader } from '../../components/inspections/TurnScreenHeader';
import { listTurnInspections } from '../../store/slices/inspectionSelectors';
import { selectCanWorkOnTurn } from '../../store/slices/turnSelectors';

function TurnInspections({ turnState }) {
  const { t } = useTranslation();
  const canInspect = useSelector((state) => selectCanWorkOnTurn(state, turnState.turn));
  const inspections = listTurnInspections(turnState);

  return (
    <Screen
      header={<TurnScreenHeader title={t('common:tabs.Inspections')} turn={turnState.turn} />}
      actions={canInspect && <StartInspectionButton turnState={turnState} />}
    >
      <List
        data={inspections}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === inspections.length - 1}>
            <InspectionRow turnState={turnState} inspection={item} />
          </GroupedRow>
        )}
        emptyState={
          <EmptyState
            icon="clipboard"
            title={t('inspections:turn.emptyTitle')}
            message={canInspect ? undefined : t('inspections:turn.emptyMessage')}
          />
        }
        ListFooterComponent={canInspect ? <NewInspectionOptions turnState={turnState} /> : null}
      />
    </Screen>
  );
}

export function TurnInspectionsScreen({ route }) {
  const { t } = useTranslation();
  return (
    <TurnLoader turnId={route.params.turnId} title={t('common:tabs.Inspections')}>
      {(turnState) => <TurnInspections turnState={turnState} />}
    </TurnLoader>
  );
}
