import { excludeDeleted, getUnitSortKey, groupBy } from '@keyturn/domain';
import { createSelector } from '@reduxjs/toolkit';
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
  if (turn.phase === 'cancelled') return [];
  const createEvent = (type, date) => ({ id: `${turn.id}:${type}`, type, date, turn });
  const moveIn = createEvent('moveIn', turn.moveInDate);
  if (turn.phase === 'ready') return [moveIn];

  const visits = excludeDeleted(vendorAssignments).map((assignment) => ({
    id: assignment.id,
    type: 'vendorVisit',
    date: assignment.scheduledDate,
    turn,
    assignment,
  }));
  return [
    createEvent('moveOut', turn.moveOutDate),
    ...visits,
    createEvent('ready', turn.readyDate),
    moveIn,
  ];
}

function isUnfinishedWork({ type, assignment }) {
  return type === 'ready' || (type === 'vendorVisit' && assignment.status !== 'completed');
}

/**
 * Returns the events from today at each property onward, and earlier work that is unfinished.
 * @returns {ScheduleEvent[]}
 */
function listScheduleEvents(turnStates, todayByPropertyId) {
  return turnStates.flatMap((turnState) => {
    const today = todayByPropertyId[turnState.turn.propertyId];
    if (!today) return [];
    const events = listTurnEvents(turnState).filter(
      (event) => event.date && (event.date >= today || isUnfinishedWork(event)),
    );
    if (events.length === 0) return [];
    const unitSortKey = getUnitSortKey(turnState.turn.unit);
    return events.map((event) => ({ ...event, isOverdue: event.date < today, unitSortKey }));
  });
}

function matchesFilter({ turn, assignment }, { propertyId, techId, vendorId }) {
  return (
    (!propertyId || turn.propertyId === propertyId) &&
    (!techId || turn.techId === techId) &&
    (!vendorId || assignment?.vendorId === vendorId)
  );
}

function compareEvents(a, b) {
  if (a.isOverdue !== b.isOverdue) return a.isOverdue ? -1 : 1;
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  if (a.type !== b.type) return EVENT_TYPES.indexOf(a.type) - EVENT_TYPES.indexOf(b.type);
  if (a.unitSortKey === b.unitSortKey) return 0;
  return a.unitSortKey < b.unitSortKey ? -1 : 1;
}

/**
 * Groups the events that match `filter` by day. Overdue events come first, in a group with `date: null`.
 * @param {ScheduleEvent[]} events
 * @param {{propertyId?: string|null, techId?: string|null, vendorId?: string|null}} filter
 * @returns {{date: string|null, events: ScheduleEvent[]}[]}
 */
export function buildAgenda(events, filter) {
  const sortedEvents = events.filter((event) => matchesFilter(event, filter)).sort(compareEvents);
  const eventsByDate = groupBy(sortedEvents, ({ isOverdue, date }) => (isOverdue ? null : date));
  return [...eventsByDate].map(([date, dayEvents]) => ({ date, events: dayEvents }));
}

export const selectScheduleEvents = createSelector(
  [selectTurnStates, selectTodayByPropertyId],
  listScheduleEvents,
);

export const selectStalledAssignmentIds = createSelector(
  [selectStalls],
  (stalls) => new Set(stalls.map(({ assignment }) => assignment.id)),
);
