import {
  excludeDeleted,
  findOpenRequest,
  isUnitOccupied,
  listVisibleStalls,
  TRADES,
} from '@keyturn/domain';
import { TRADE_ICONS } from '../../config/appearance';

function listTrades(assignments) {
  return TRADES.filter((trade) => assignments.some((assignment) => assignment.trade === trade));
}

function describeTrade(t, trade) {
  return t(trade === 'other' ? 'common:roles.Vendor' : `common:trades.${trade}`);
}

/**
 * Returns the `Badge` props of a Board card's tags, the most urgent first.
 * @param {object} entry An element of `selectBoardEntries`.
 * @param {{property: object, now: string, isDuplicate: boolean, t: Function, formatDate: Function}} context
 */
export function listTurnTags(entry, { property, now, isDuplicate, t, formatDate }) {
  const { turn, turnState, today, isAtRisk } = entry;
  const openRequest = findOpenRequest(turnState);
  const stalledAssignments = listVisibleStalls(turnState, property, now).map(
    ({ assignment }) => assignment,
  );
  const assignmentsDueToday = excludeDeleted(turnState.vendorAssignments).filter(
    ({ scheduledDate, status }) => scheduledDate === today && status !== 'completed',
  );

  return [
    isAtRisk && {
      tone: 'danger',
      icon: 'key',
      label: t('board:tags.moveInAtRisk', { date: formatDate(turn.moveInDate) }),
    },
    ...listTrades(stalledAssignments).map((trade) => ({
      tone: 'danger',
      icon: 'warning',
      label: t('board:tags.stalled', { trade: describeTrade(t, trade) }),
    })),
    openRequest && {
      tone: 'warning',
      icon: 'calendar',
      label: t(`board:tags.extension.${openRequest.status}`),
    },
    isDuplicate && { tone: 'warning', icon: 'copy', label: t('board:tags.duplicate') },
    ...listTrades(assignmentsDueToday).map((trade) => ({
      tone: 'info',
      icon: TRADE_ICONS[trade],
      label: t('board:tags.dueToday', { trade: describeTrade(t, trade) }),
    })),
    isUnitOccupied(turn, today) && {
      tone: 'neutral',
      icon: 'home',
      label: t('board:tags.occupied', { date: formatDate(turn.moveOutDate) }),
    },
  ].filter(Boolean);
}
