import {
  compareStrings,
  concatLists,
  excludeDeleted,
  getUnitSortKey,
  groupBy,
} from '@keyturn/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { selectTurnStates } from './turnSelectors';
import { selectStalls } from './vendorSelectors';
import { selectTodayByPropertyId } from './workspaceSelectors';

/**
 * @typedef {object} ScheduleEvent
 * @property {string} id
 * @property {'moveOut'|'vendorVisit'|'ready'|'moveIn'} type
 * @property {string} date
 * @property {object} turn
 * @property {object} [assignment] For a vendor visit.
 * @property {boolean} isOverdue
 * @property {string} unitSortKey
 */

/** The order of events within one day. */
const EVENT_TYPES = ['moveOut', 'vendorVisit', 'ready', 'moveIn'];

function listTurnEvents({ turn, vendorAssignments }) {
  const moveIn = { type: 'moveIn', date: turn.moveInDate };
  if (turn.phase === 'ready') return [moveIn];

  const visits = excludeDeleted(vendorAssignments).map((assignment) => ({
    type: 'vendorVisit',
    date: assignment.scheduledDate,
    assignment,
  }));
  return [
    { type: 'moveOut', date: turn.moveOutDate },
    ...visits,
    { type: 'ready', date: turn.readyDate },
    moveIn,
  ];
}

function isUnfinishedWork({ type, assignment }) {
  return type === 'ready' || (type === 'vendorVisit' && assignment.status !== 'completed');
}

/**
 * Returns a turn's events from `today` onward, and its earlier work that is unfinished.
 * @type {(turnState: object, today: string) => ScheduleEvent[]}
 */
const listCurrentEvents = weakMapMemoize((turnState, today) => {
  const { turn } = turnState;
  const unitSortKey = getUnitSortKey(turn.unit);
  return listTurnEvents(turnState)
    .filter((event) => event.date && (event.date >= today || isUnfinishedWork(event)))
    .map(({ type, date, assignment }) => ({
      id: assignment?.id ?? `${turn.id}:${type}`,
      type,
      date,
      turn,
      assignment,
      isOverdue: date < today,
      unitSortKey,
    }));
});

/** An active turn always has its ready date; a ready turn has only its move-in. */
function hasCurrentEvents({ phase, moveInDate }, today) {
  if (!today || phase === 'cancelled') return false;
  return phase !== 'ready' || (Boolean(moveInDate) && moveInDate >= today);
}

/** Returns the current events of all turns, ordered by unit. */
function listScheduleEvents(turnStates, todayByPropertyId) {
  const eventLists = turnStates
    .filter(({ turn }) => hasCurrentEvents(turn, todayByPropertyId[turn.propertyId]))
    .map((turnState) => listCurrentEvents(turnState, todayByPropertyId[turnState.turn.propertyId]))
    .sort((a, b) => compareStrings(a[0].unitSortKey, b[0].unitSortKey));
  return concatLists(eventLists);
}

function matchesFilter({ turn, assignment }, { propertyId, techId, vendorId }) {
  return (
    (!propertyId || turn.propertyId === propertyId) &&
    (!techId || turn.techId === techId) &&
    (!vendorId || assignment?.vendorId === vendorId)
  );
}

/** Returns `events` by date and then type, in linear time. Events of one date and type keep their order. */
function groupByDay(events) {
  const eventsByDate = groupBy(events, ({ date }) => date);
  return [...eventsByDate.keys()].sort().map((date) => {
    const eventsByType = groupBy(eventsByDate.get(date), ({ type }) => type);
    return { date, events: concatLists(EVENT_TYPES.map((type) => eventsByType.get(type) ?? [])) };
  });
}

/**
 * Groups the events that match `filter` by day. Overdue events come first, in a group with `date: null`.
 * @param {ScheduleEvent[]} events Ordered by unit.
 * @param {{propertyId?: string|null, techId?: string|null, vendorId?: string|null}} filter
 * @returns {{date: string|null, events: ScheduleEvent[]}[]}
 */
export function buildAgenda(events, filter) {
  const matchingEvents = events.filter((event) => matchesFilter(event, filter));
  const days = groupByDay(matchingEvents.filter(({ isOverdue }) => !isOverdue));
  const overdueDays = groupByDay(matchingEvents.filter(({ isOverdue }) => isOverdue));
  if (overdueDays.length === 0) return days;
  return [{ date: null, events: concatLists(overdueDays.map((day) => day.events)) }, ...days];
}

export const selectScheduleEvents = createSelector(
  [selectTurnStates, selectTodayByPropertyId],
  listScheduleEvents,
);

export const selectStalledAssignmentIds = createSelector(
  [selectStalls],
  (stalls) => new Set(stalls.map(({ assignment }) => assignment.id)),
);
