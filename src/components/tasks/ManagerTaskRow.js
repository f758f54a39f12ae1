import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { TRADE_ICONS } from '../../config/appearance';
import { useFormat } from '../../hooks/useFormat';
import { selectVendorsById } from '../../store/slices/workspaceSelectors';
import { describeRequest } from '../extensions/OpenRequestCard';
import { useStallDescription } from '../vendors/useStallDescription';
import { TurnTaskRow } from './TurnTaskRow';

function ExtensionTask({ task: { turn, request }, onPress }) {
  const { t } = useTranslation();
  const detail = `${describeRequest(t, turn, request)}: ${request.reason}`;
  return (
    <TurnTaskRow
      turn={turn}
      icon="calendar-outline"
      tone="warning"
      detail={detail}
      onPress={onPress}
    />
  );
}

function StallTask({ task: { turn, assignment, cause }, onPress }) {
  const vendor = useSelector((state) => selectVendorsById(state)[assignment.vendorId]);
  const detail = [vendor?.name, useStallDescription(assignment, cause)].join('\n');
  return (
    <TurnTaskRow
      turn={turn}
      icon={TRADE_ICONS[assignment.trade]}
      tone="danger"
      detail={detail}
      detailColor="danger"
      onPress={onPress}
    />
  );
}

function UnassignedTask({ task: { turn }, onPress }) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormat();
  const detail = t('tasks:manager.moveOut', { date: formatWeekdayDate(turn.moveOutDate) });
  return (
    <TurnTaskRow
      turn={turn}
      icon="person-add-outline"
      tone="info"
      detail={detail}
      onPress={onPress}
    />
  );
}

function UnblockedTask({ task: { turn }, onPress }) {
  const { t } = useTranslation();
  const detail = t('tasks:manager.unblocked', { phase: t(`common:phases.${turn.phase}`) });
  return (
    <TurnTaskRow
      turn={turn}
      icon="checkmark-done"
      tone="success"
      detail={detail}
      onPress={onPress}
    />
  );
}

const COMPONENTS_BY_TYPE = {
  extension: ExtensionTask,
  stall: StallTask,
  unassigned: UnassignedTask,
  unblocked: UnblockedTask,
};

/** @param {{task: object, onPress: (task: object) => void}} props `task` is from `selectManagerTaskGroups`. */
export const ManagerTaskRow = memo(function ManagerTaskRow({ task, onPress }) {
  const Task = COMPONENTS_BY_TYPE[task.type];
  return <Task task={task} onPress={() => onPress(task)} />;
});
