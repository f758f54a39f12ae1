import { hasPermission, listAssignableTechs } from '@keyturn/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectNow } from './clockSlice';
import { selectActiveTurnStates } from './turnSelectors';
import { selectMemberRows, selectWorkspaceState } from './workspaceSelectors';

const selectInviteRows = (state) => selectWorkspaceState(state).invites;
const selectMemberIdArgument = (_state, memberId) => memberId;

/** The active members by name. */
export const selectActiveMembers = createSelector([selectMemberRows], (members) =>
  members.filter(({ active }) => active).sort((a, b) => a.name.localeCompare(b.name)),
);

export const selectTechs = createSelector([selectActiveMembers], (members) =>
  members.filter(({ role }) => role === 'Tech'),
);

export const selectManagerNames = createSelector([selectActiveMembers], (members) =>
  members.filter((member) => hasPermission(member, 'manageSubscription')).map(({ name }) => name),
);

/** The invites that were neither accepted nor revoked, each with `isExpired`. */
export const selectOpenInvites = createSelector([selectInviteRows, selectNow], (invites, now) =>
  invites
    .filter(({ status }) => status === 'pending' || status === 'expired')
    .map((invite) => ({
      ...invite,
      isExpired: invite.status === 'expired' || invite.expiresAt <= now,
    }))
    .sort((a, b) => a.email.localeCompare(b.email)),
);

/** `(state, memberId)`: the active turns whose tech is that member. */
export const selectAssignedTurns = createSelector(
  [selectActiveTurnStates, selectMemberIdArgument],
  (turnStates, memberId) =>
    turnStates.map(({ turn }) => turn).filter(({ techId }) => techId === memberId),
);

/** `(state, memberId)`: the other techs who can take some of that member's turns, as `{tech, turns}`. */
export const selectReplacementTechs = createSelector(
  [selectActiveMembers, selectAssignedTurns, selectMemberIdArgument],
  (members, assignedTurns, memberId) =>
    members
      .filter(({ id }) => id !== memberId)
      .map((tech) => ({
        tech,
        turns: assignedTurns.filter(({ propertyId }) =>
          listAssignableTechs({ members }, propertyId).includes(tech),
        ),
      }))
      .filter(({ turns }) => turns.length > 0),
);
