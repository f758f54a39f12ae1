import { buildFinishedTurnMutations } from '@keyturn/domain/test/support/buildFinishedTurnMutations';

/** Adds a ready turn to the result of `createTeam` and returns its arguments. */
export function addFinishedTurn({ server, manager, property }, fields) {
  const mutations = buildFinishedTurnMutations({ propertyId: property.id, ...fields });
  for (const { type, args, createdAt } of mutations) {
    server.applyMutation(manager, type, args, createdAt);
  }
  return mutations[0].args;
}
