import { findRow } from '@keyturn/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MissingRecordScreen, Screen, SectionedList } from '../../components/common';
import { TurnLoader } from '../../components/inspections/TurnLoader';
import { TurnScreenHeader } from '../../components/inspections/TurnScreenHeader';
import { ReportActions } from '../../components/report/ReportActions';
import { ReportFollowUp } from '../../components/report/ReportFollowUp';
import { ReportItemRow } from '../../components/report/ReportItemRow';
import { ReportSummary } from '../../components/report/ReportSummary';
import { buildReport } from '../../services/report/buildReport';
import { selectWorkspaceState } from '../../store/slices/workspaceSelectors';

function listSections(t, { failures, areas, exceptions }) {
  return [
    { title: t('report:sections.failures'), items: failures },
    ...areas,
    { title: t('report:sections.exceptions'), items: exceptions },
  ].filter(({ items }) => items.length > 0);
}

function ReportPreview({ turnState, inspectionId }) {
  const { t, i18n } = useTranslation();
  const workspaceState = useSelector(selectWorkspaceState);
  const report = useMemo(
    () => buildReport({ turnState, workspaceState, inspectionId, t, language: i18n.language }),
    [turnState, workspaceState, inspectionId, t, i18n.language],
  );

  return (
    <Screen
      header={<TurnScreenHeader title={t('report:screenTitle')} turn={turnState.turn} />}
      actions={<ReportActions report={report} />}
    >
      <SectionedList
        sections={listSections(t, report)}
        renderRow={(item) => <ReportItemRow turnId={turnState.turn.id} item={item} />}
        ListHeaderComponent={
          <>
            <ReportSummary report={report} />
            <ReportFollowUp turnState={turnState} inspectionId={inspectionId} />
          </>
        }
      />
    </Screen>
  );
}

export function ReportScreen({ route }) {
  const { t } = useTranslation();
  const { turnId, inspectionId } = route.params;
  const title = t('report:screenTitle');
  return (
    <TurnLoader turnId={turnId} title={title}>
      {(turnState) =>
        findRow(turnState.inspections, inspectionId)?.state === 'finished' ? (
          <ReportPreview turnState={turnState} inspectionId={inspectionId} />
        ) : (
          <MissingRecordScreen title={title} />
        )
      }
    </TurnLoader>
  );
}
