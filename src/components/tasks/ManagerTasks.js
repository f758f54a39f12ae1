import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { usePermission, useWritePermission } from '../../hooks/usePermission';
import { selectManagerTaskGroups, selectTaskCount } from '../../store/slices/taskSelectors';
import { selectTurnState } from '../../store/slices/turnSelectors';
import { EmptyState, MenuSheet, SectionedList } from '../common';
import { AssignTechSheet } from '../turns/AssignTechSheet';
import { useMarkReady } from '../turns/useMarkReady';
import { ManagerTaskRow } from './ManagerTaskRow';
import { TasksFrame } from './TasksFrame';

/** The tasks that are handled on a tab of their turn. The others are handled in a sheet. */
const TABS_BY_TASK_TYPE = { extension: 'extension', stall: 'vendors' };

function TaskSheet({ task, onMarkReady, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const turnState = useSelector((state) => selectTurnState(state, task.turn.id));
  if (!turnState) return null;

  const { turn } = turnState;
  if (task.type === 'unassigned') return <AssignTechSheet turn={turn} onClose={onClose} />;
  const items = [
    {
      label: t('tasks:manager.openUnit'),
      icon: 'open-outline',
      onPress: () => navigation.navigate('TurnDetail', { turnId: turn.id }),
    },
    {
      label: t('tasks:manager.markReady'),
      icon: 'checkmark-done',
      onPress: () => onMarkReady(turnState),
    },
  ];
  return (
    <MenuSheet title={t('common:unit', { unit: turn.unit })} items={items} onClose={onClose} />
  );
}

/** What waits on a PM, SM or RM. */
export function ManagerTasks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = useFocusedSelector(selectManagerTaskGroups);
  const taskCount = useFocusedSelector(selectTaskCount);
  const emptyMessageKey = usePermission('editTurn') ? 'emptyMessage' : 'regionalEmptyMessage';
  const canEditTurn = useWritePermission('editTurn');
  const { markReady, readySheet } = useMarkReady();
  const [sheetTask, setSheetTask] = useState(null);

  const sections = useMemo(
    () =>
      groups.map(({ type, tasks }) => ({
        title: t(`tasks:manager.groups.${type}`),
        detail: String(tasks.length),
        items: tasks,
      })),
    [groups, t],
  );
  const openTask = useCallback(
    (task) => {
      const tab = TABS_BY_TASK_TYPE[task.type];
      if (!tab && canEditTurn) setSheetTask(task);
      else navigation.navigate('TurnDetail', { turnId: task.turn.id, tab });
    },
    [canEditTurn, navigation],
  );

  return (
    <TasksFrame summary={taskCount > 0 && t('tasks:manager.summary', { count: taskCount })}>
      <SectionedList
        sections={sections}
        renderRow={(task) => <ManagerTaskRow task={task} onPress={openTask} />}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('tasks:manager.emptyTitle')}
            message={t(`tasks:manager.${emptyMessageKey}`)}
          />
        }
      />
      {sheetTask && (
        <TaskSheet task={sheetTask} onMarkReady={markReady} onClose={() => setSheetTask(null)} />
      )}
      {readySheet}
    </TasksFrame>
  );
}
