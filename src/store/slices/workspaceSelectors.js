import { excludeDeleted, getLocalDate } from '@keyturn/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectNow } from './clockSlice';

export const selectWorkspaceState = (state) => state.replica.projection.workspaceState;

/** `undefined` before the first pull. */
export const selectWorkspace = (state) => selectWorkspaceState(state).workspaces[0];

export const selectMemberRows = (state) => selectWorkspaceState(state).members;
const selectPropertyRows = (state) => selectWorkspaceState(state).properties;
const selectVendorRows = (state) => selectWorkspaceState(state).vendors;

function indexById(rows) {
  return Object.fromEntries(rows.map((row) => [row.id, row]));
}

function listByName(rows) {
  return excludeDeleted(rows).sort((a, b) => a.name.localeCompare(b.name));
}

// The indexes include removed and deleted rows, which closed turns still refer to.
export const selectMembersById = createSelector([selectMemberRows], indexById);
export const selectPropertiesById = createSelector([selectPropertyRows], indexById);
export const selectVendorsById = createSelector([selectVendorRows], indexById);

export const selectProperties = createSelector([selectPropertyRows], listByName);
export const selectVendors = createSelector([selectVendorRows], listByName);

/** The signed-in member, with the role and scope of the latest pull. */
export const selectMember = (state) =>
  selectMembersById(state)[state.session.member?.id] ?? state.session.member;

export const selectIsReadOnly = (state) =>
  selectWorkspace(state)?.subscriptionState === 'lapsed' ||
  state.sync.errorCode === 'subscription_lapsed';

/** The current date at each property. The object keeps its identity until a date rolls over. */
export const selectTodayByPropertyId = createSelector(
  [selectPropertyRows, selectNow],
  (properties, now) =>
    Object.fromEntries(properties.map(({ id, timeZone }) => [id, getLocalDate(now, timeZone)])),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
