import {
  compareUnits,
  concatLists,
  excludeDeleted,
  groupBy,
  isTurnClosed,
  listVisibleStalls,
  TRADES,
} from '@keyturn/domain';
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { selectBoardEntries } from './boardSelectors';
import { selectNow } from './clockSlice';
import { selectActiveTurnStates, selectTurnStates } from './turnSelectors';
import { selectPropertiesById, selectTodayByPropertyId, selectVendors } from './workspaceSelectors';

/** Sorts after every calendar date. */
const UNSCHEDULED_SORT_KEY = '9999-12-31';

function compareScheduledDates(assignmentA, assignmentB) {
  const getTime = ({ scheduledDate }) => Date.parse(scheduledDate ?? UNSCHEDULED_SORT_KEY);
  return getTime(assignmentA) - getTime(assignmentB);
}

function isCompleted(assignment) {
  return assignment.status === 'completed';
}

/** Returns a turn's assignments in the order of their visits, with the completed ones last. */
export function listAssignments({ vendorAssignments }) {
  return excludeDeleted(vendorAssignments).sort(
    (a, b) =>
      isCompleted(a) - isCompleted(b) || compareScheduledDates(a, b) || a.id.localeCompare(b.id),
  );
}

/** Returns the named trades that none of `assignments` covers. */
export function listUnassignedTrades(assignments) {
  return TRADES.filter(
    (trade) => trade !== 'other' && !assignments.some((assignment) => assignment.trade === trade),
  );
}

/** A function that lists one turn's stalls, memoized until that turn or the clock changes. */
const selectStallLister = createSelector(
  [selectPropertiesById, selectNow],
  (propertiesById, now) =>
    weakMapMemoize((turnState) => {
      const { turn } = turnState;
      const stalls = listVisibleStalls(turnState, propertiesById[turn.propertyId], now);
      return stalls.map(({ assignment, cause }) => ({ turn, assignment, cause }));
    }),
  // The default memoizer would keep a result for every past value of `now`.
  { memoize: lruMemoize },
);

/** The stalls of all active turns in the Board's order, as `{turn, assignment, cause}`. */
export const selectStalls = createSelector(
  [selectBoardEntries, selectStallLister],
  (entries, listStalls) => concatLists(entries.map(({ turnState }) => listStalls(turnState))),
);

function groupByVendorId(assignments) {
  return groupBy(assignments, ({ vendorId }) => vendorId);
}

/** The directory's vendors by name, each with `openJobCount` and `stallCount`. */
export const selectDirectoryEntries = createSelector(
  [selectVendors, selectActiveTurnStates, selectStalls],
  (vendors, turnStates, stalls) => {
    const assignments = turnStates.flatMap(({ vendorAssignments }) =>
      excludeDeleted(vendorAssignments),
    );
    const openJobsByVendorId = groupByVendorId(
      assignments.filter((assignment) => !isCompleted(assignment)),
    );
    const stallsByVendorId = groupByVendorId(stalls.map(({ assignment }) => assignment));
    return vendors.map((vendor) => ({
      ...vendor,
      openJobCount: openJobsByVendorId.get(vendor.id)?.length ?? 0,
      stallCount: stallsByVendorId.get(vendor.id)?.length ?? 0,
    }));
  },
);

/** @returns {'overdue'|'today'|'upcoming'|'finished'} A job without a date is upcoming. */
export function getJobGroup(turn, assignment, today) {
  if (isCompleted(assignment) || isTurnClosed(turn)) return 'finished';
  if (!assignment.scheduledDate || assignment.scheduledDate > today) return 'upcoming';
  return assignment.scheduledDate === today ? 'today' : 'overdue';
}

const selectJobs = createSelector(
  [selectTurnStates, selectPropertiesById, selectTodayByPropertyId],
  (turnStates, propertiesById, todayByPropertyId) =>
    turnStates
      .filter(({ turn }) => turn.propertyId in propertiesById)
      .flatMap(({ turn, vendorAssignments }) =>
        excludeDeleted(vendorAssignments).map((assignment) => ({
          id: assignment.id,
          assignment,
          turn,
          property: propertiesById[turn.propertyId],
          group: getJobGroup(turn, assignment, todayByPropertyId[turn.propertyId]),
        })),
      )
      .sort(
        (a, b) =>
          compareScheduledDates(a.assignment, b.assignment) ||
          compareUnits(a.turn.unit, b.turn.unit),
      ),
);

/** A Vendor's open jobs, earliest first, as `{id, assignment, turn, property, group}`. */
export const selectOpenJobs = createSelector([selectJobs], (jobs) =>
  jobs.filter(({ group }) => group !== 'finished'),
);

/** A Vendor's completed jobs and those of closed turns, latest first. */
export const selectFinishedJobs = createSelector([selectJobs], (jobs) =>
  jobs.filter(({ group }) => group === 'finished').reverse(),
);
