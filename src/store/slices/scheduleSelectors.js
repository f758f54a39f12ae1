import {
  compareStrings,
  concatLists,
  excludeDeleted,
  getUnitSortKey,
  groupBy,
} from '@keyturn/domain';
import { createSelector } from '@reduxjs/toolkit';
import { createTurnListSelector } from './createTurnListSelector';
import { selectStalls } from './vendorSelectors';

/**
 * @typedef {object} ScheduleEvent
 * @property {string} id
 * @property {'moveOut'|'vendorVisit'|'ready'|'moveIn'} type
 * @property {string} date
 * @property {object} turn
 * @property {object} [assignment] For a vendor visit.
 * @property {boolean} isOverdue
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

/** @returns {ScheduleEvent[]} A turn's events from `today` onward, and its earlier unfinished work. */
function listCurrentEvents(turnState, today) {
  const { turn } = turnState;
  return listTurnEvents(turnState)
    .filter((event) => event.date && (event.date >= today || isUnfinishedWork(event)))
    .map(({ type, date, assignment }) => ({
      id: assignment?.id ?? `${turn.id}:${type}`,
      type,
      date,
      turn,
      assignment,
      isOverdue: date < today,
    }));
}

function hasCurrentEvents({ phase, moveInDate }, today) {
  return phase === 'ready' ? Boolean(moveInDate) && moveInDate >= today : phase !== 'cancelled';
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

const selectScheduleEntries = createTurnListSelector({
  isListed: hasCurrentEvents,
  createEntry: (turnState, today) => ({
    id: turnState.turn.id,
    sortKey: getUnitSortKey(turnState.turn.unit),
    events: listCurrentEvents(turnState, today),
  }),
  compareEntries: (a, b) => compareStrings(a.sortKey, b.sortKey),
});

/** The current events of all turns, ordered by unit. */
export const selectScheduleEvents = createSelector([selectScheduleEntries], (entries) =>
  concatLists(entries.map(({ events }) => events)),
);

export const selectStalledAssignmentIds = createSelector(
  [selectStalls],
  (stalls) => new Set(stalls.map(({ assignment }) => assignment.id)),
);
