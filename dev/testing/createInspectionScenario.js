import {
  buildInspection,
  buildTemplateMutations,
} from '@keyturn/domain/test/support/inspectionBuilders';
import { createTeam } from './createTeam';

/** Returns `createTeam()` with one `turn`, an inspection `template`, and helpers that act on that turn on the server. */
export function createInspectionScenario({ template = [], turnFields } = {}) {
  const team = createTeam();
  const { server } = team;
  const turn = team.createTurn(turnFields);
  for (const { type, args } of buildTemplateMutations(team.property.id, template)) {
    server.applyMutation(team.manager, type, args);
  }

  /** Records an inspection as the tech and returns its route params. See `buildInspection`. */
  function recordInspection(items, { createdAt, ...options } = {}) {
    const { turnId, inspectionId, mutations } = buildInspection(turn.id, items, options);
    for (const { type, args } of mutations) server.applyMutation(team.tech, type, args, createdAt);
    return { turnId, inspectionId };
  }

  return {
    ...team,
    turn,
    recordInspection,
    getTurnState: () => server.workspace.getTurnState(turn.id),
  };
}
