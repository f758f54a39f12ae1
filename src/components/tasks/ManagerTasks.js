import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { TRADE_ICONS } from '../../config/appearance';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useFormat } from '../../hooks/useFormat';
import { usePermission, useWritePermission } from '../../hooks/usePermission';
import { selectManagerTaskGroups, selectTaskCount } from '../../store/slices/taskSelectors';
import { selectVendorsById } from '../../store/slices/workspaceSelectors';
import { EmptyState, SectionedList } from '../common';
import { describeRequest } from '../extensions/OpenRequestCard';
import { useStallDescription } from '../vendors/useStallDescription';
import { TasksFrame } from './TasksFrame';
import { TurnTaskRow } from './TurnTaskRow';

function ExtensionTask({ task: { turn, request } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TurnTaskRow
      turn={turn}
      icon="calendar-outline"
      tone="warning"
      detail={`${describeRequest(t, turn, request)}: ${request.reason}`}
      onPress={() => navigation.navigate('TurnDetail', { turnId: turn.id, tab: 'extension' })}
    />
  );
}

function StallTask({ task: { turn, assignment, cause } }) {
  const navigation = useNavigation();
  const vendor = useSelector((state) => selectVendorsById(state)[assignment.vendorId]);
  const stallDescription = useStallDescription(assignment, cause);
  return (
    <TurnTaskRow
      turn={turn}
      icon={TRADE_ICONS[assignment.trade]}
      tone="danger"
      detail={`${vendor.name} · ${stallDescription}`}
      detailColor="danger"
      onPress={() => navigation.navigate('TurnDetail', { turnId: turn.id, tab: 'vendors' })}
    />
  );
}

function UnassignedTask({ task: { turn } }) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormat();
  const navigation = useNavigation();
  const canEditTurn = useWritePermission('editTurn');
  return (
    <TurnTaskRow
      turn={turn}
      icon="person-add-outline"
      tone="info"
      detail={t('tasks:manager.moveOut', { date: formatWeekdayDate(turn.moveOutDate) })}
      onPress={() =>
        navigation.navigate(canEditTurn ? 'TurnForm' : 'TurnDetail', { turnId: turn.id })
      }
    />
  );
}

function UnblockedTask({ task: { turn } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TurnTaskRow
      turn={turn}
      icon="checkmark-done"
      tone="success"
      detail={t('tasks:manager.unblocked', { phase: t(`common:phases.${turn.phase}`) })}
      onPress={() => navigation.navigate('TurnDetail', { turnId: turn.id })}
    />
  );
}

const COMPONENTS_BY_TYPE = {
  extension: ExtensionTask,
  stall: StallTask,
  unassigned: UnassignedTask,
  unblocked: UnblockedTask,
};

function renderTask(task) {
  const Task = COMPONENTS_BY_TYPE[task.type];
  return <Task task={task} />;
}

/** What waits on a PM, SM or RM. */
export function ManagerTasks() {
  const { t } = useTranslation();
  const groups = useFocusedSelector(selectManagerTaskGroups);
  const taskCount = useFocusedSelector(selectTaskCount);
  const canEditTurns = usePermission('editTurn');
  const sections = useMemo(
    () =>
      groups.map(({ type, tasks }) => ({
        title: t(`tasks:manager.groups.${type}`),
        detail: String(tasks.length),
        items: tasks,
      })),
    [groups, t],
  );

  return (
    <TasksFrame summary={taskCount > 0 && t('tasks:manager.summary', { count: taskCount })}>
      <SectionedList
        sections={sections}
        renderRow={renderTask}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('tasks:manager.emptyTitle')}
            message={t(
              canEditTurns ? 'tasks:manager.emptyMessage' : 'tasks:manager.regionalEmptyMessage',
            )}
          />
        }
      />
    </TasksFrame>
  );
}
