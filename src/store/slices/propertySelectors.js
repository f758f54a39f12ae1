import { createSelector } from '@reduxjs/toolkit';
import { selectActiveTurnStates } from './turnSelectors';
import { selectProperties } from './workspaceSelectors';

/** The number of active turns of each property, by property id. */
export const selectActiveTurnCounts = createSelector(
  [selectProperties, selectActiveTurnStates],
  (properties, turnStates) => {
    const counts = Object.fromEntries(properties.map(({ id }) => [id, 0]));
    for (const { turn } of turnStates) counts[turn.propertyId] += 1;
    return counts;
  },
);
