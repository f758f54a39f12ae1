import { findRow, isTurnClosed } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Chip,
  ChipRow,
  MissingRecordScreen,
  Notice,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/common';
import { TurnLoadState } from '../../components/turns/TurnLoadState';
import { JobDateChanges, JobOverview, JobSite } from '../../components/vendors/JobDetails';
import { JobStepButton } from '../../components/vendors/JobStepButton';
import { useFormat } from '../../hooks/useFormat';
import { useFullTurnState } from '../../hooks/useFullTurnState';
import { useWritePermission } from '../../hooks/usePermission';
import { useToday } from '../../hooks/useToday';
import { getJobGroup, listAssignments } from '../../store/slices/vendorSelectors';
import { selectPropertiesById } from '../../store/slices/workspaceSelectors';

/** Switches between a Vendor's jobs in one unit. */
function AssignmentChips({ assignments, selectedId, onSelect }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <ChipRow>
      {assignments.map(({ id, trade, scheduledDate }) => (
        <Chip
          key={id}
          label={`${t(`common:trades.${trade}`)} · ${scheduledDate ? formatDate(scheduledDate) : t('common:noDate')}`}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  );
}

/** What a Vendor sees of a turn. The route params are `turnId` and an optional `assignmentId`. */
export function VendorJobScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { turnState, isLoading, hasFailed, retryLoad } = useFullTurnState(route.params.turnId);
  const turn = turnState?.turn;
  const property = useSelector((state) => selectPropertiesById(state)[turn?.propertyId]);
  const today = useToday(turn?.propertyId);
  const canStep = useWritePermission('advanceVendorStatus');
  if (!turnState || !property) return <MissingRecordScreen title={t('vendors:job.title')} />;

  const header = (
    <ScreenHeader title={t('common:unit', { unit: turn.unit })} subtitle={property.name} />
  );
  if (isLoading || hasFailed) {
    return (
      <Screen header={header}>
        <TurnLoadState hasFailed={hasFailed} onRetry={retryLoad} />
      </Screen>
    );
  }

  const assignments = listAssignments(turnState);
  const assignment = findRow(assignments, route.params.assignmentId) ?? assignments[0];
  if (!assignment) return <MissingRecordScreen title={t('vendors:job.title')} />;

  const job = { turn, assignment, group: getJobGroup(turn, assignment, today) };
  return (
    <Screen
      header={header}
      actions={canStep && job.group !== 'finished' && <JobStepButton job={job} />}
    >
      <ScrollContent isRefreshable>
        {assignments.length > 1 && (
          <AssignmentChips
            assignments={assignments}
            selectedId={assignment.id}
            onSelect={(assignmentId) => navigation.setParams({ assignmentId })}
          />
        )}
        {isTurnClosed(turn) && (
          <Notice tone="info" message={t(`vendors:job.closed.${turn.phase}`)} />
        )}
        <JobOverview job={job} />
        <JobSite turn={turn} property={property} />
        <JobDateChanges activityEntries={turnState.activityEntries} assignmentId={assignment.id} />
      </ScrollContent>
    </Screen>
  );
}
