import {
  findOpenRequest,
  hasPermission,
  isUnitOccupied,
  listAllowedDecisions,
  listOpenPunchItems,
  listReadyBlockers,
} from '@keyturn/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectBoardEntries } from './boardSelectors';
import { selectOpenJobs, selectStalls } from './vendorSelectors';
import { selectMember, selectMembersById } from './workspaceSelectors';

// Every list in this module keeps the Board's order: most urgent first.

const selectVacantEntries = createSelector([selectBoardEntries], (entries) =>
  entries.filter(({ turn, today }) => !isUnitOccupied(turn, today)),
);

/** The vacant turns that are assigned to the signed-in Tech. */
export const selectTechTurnStates = createSelector(
  [selectVacantEntries, selectMember],
  (entries, member) =>
    entries.filter(({ turn }) => turn.techId === member.id).map(({ turnState }) => turnState),
);

/** The number of a Tech's open punch items, and of the units that have any. */
export const selectTechTotals = createSelector([selectTechTurnStates], (turnStates) => {
  const openCounts = turnStates.map((turnState) => listOpenPunchItems(turnState).length);
  return {
    itemCount: openCounts.reduce((sum, count) => sum + count, 0),
    unitCount: openCounts.filter((count) => count > 0).length,
  };
});

const selectExtensionTasks = createSelector([selectBoardEntries, selectMember], (entries, member) =>
  entries.flatMap(({ turn, turnState }) => {
    const request = findOpenRequest(turnState);
    if (!request || listAllowedDecisions(member, request).length === 0) return [];
    return [{ id: `${turn.id}:extension`, type: 'extension', turn, request }];
  }),
);

const selectStallTasks = createSelector([selectStalls], (stalls) =>
  stalls.map(({ turn, assignment, cause }) => ({
    id: assignment.id,
    type: 'stall',
    turn,
    assignment,
    cause,
  })),
);

// A turn whose tech has left the workspace needs a tech too.
const selectUnassignedTasks = createSelector(
  [selectBoardEntries, selectMembersById],
  (entries, membersById) =>
    entries
      .filter(({ turn }) => !membersById[turn.techId]?.active)
      .map(({ turn }) => ({ id: `${turn.id}:unassigned`, type: 'unassigned', turn })),
);

/** Most turns have open punch items, which their entry's `progress` shows without reading any row. */
function isUnblocked({ progress, turnState }) {
  return progress.doneCount === progress.itemCount && listReadyBlockers(turnState).length === 0;
}

const selectUnblockedTasks = createSelector([selectVacantEntries], (entries) =>
  entries
    .filter(isUnblocked)
    .map(({ turn }) => ({ id: `${turn.id}:unblocked`, type: 'unblocked', turn })),
);

/** What waits on a PM, SM or RM, as `{type, tasks}`. A group is listed when it has tasks that the role can act on. */
export const selectManagerTaskGroups = createSelector(
  [
    selectMember,
    selectExtensionTasks,
    selectStallTasks,
    selectUnassignedTasks,
    selectUnblockedTasks,
  ],
  (member, extensionTasks, stallTasks, unassignedTasks, unblockedTasks) =>
    [
      { type: 'extension', permission: 'decideExtension', tasks: extensionTasks },
      { type: 'stall', permission: 'manageVendors', tasks: stallTasks },
      { type: 'unassigned', permission: 'editTurn', tasks: unassignedTasks },
      { type: 'unblocked', permission: 'editTurn', tasks: unblockedTasks },
    ].filter(({ permission, tasks }) => tasks.length > 0 && hasPermission(member, permission)),
);

/** The count on the My Tasks tab. */
export function selectTaskCount(state) {
  const { role } = selectMember(state);
  if (role === 'Tech') return selectTechTotals(state).itemCount;
  if (role === 'Vendor') return selectOpenJobs(state).length;
  return selectManagerTaskGroups(state).reduce((sum, { tasks }) => sum + tasks.length, 0);
}
