import { createSelector } from '@reduxjs/toolkit';
import { selectUnsentCount } from './outboxSelectors';
import { selectSession } from './sessionSlice';
import { selectMember } from './workspaceSelectors';

/** The user's workspaces, each with the `unsentCount` of this phone. The open one has its current role. */
export const selectMemberships = createSelector(
  [selectSession, selectMember, selectUnsentCount],
  ({ memberships, unsentCountsByMemberId }, member, unsentCount) =>
    memberships.map((membership) =>
      membership.memberId === member.id
        ? { ...membership, role: member.role, unsentCount }
        : { ...membership, unsentCount: unsentCountsByMemberId[membership.memberId] ?? 0 },
    ),
);

export const selectTotalUnsentCount = (state) =>
  selectMemberships(state).reduce((total, { unsentCount }) => total + unsentCount, 0);
