import { z } from 'zod';
import { idSchema } from '../http/schemas.js';
import { pullChanges } from './pullChanges.js';
import { pushMutations } from './pushMutations.js';
import { readTurn } from './readTurn.js';
import {
  changesSchema,
  pullResponseSchema,
  pushBodySchema,
  pushResponseSchema,
} from './schemas.js';

export const syncRoutes = [
  {
    operationId: 'pullChanges',
    summary: 'Read the next page of changed rows that the member may see',
    method: 'get',
    path: '/sync',
    query: z.object({ since: z.string().optional() }),
    response: pullResponseSchema,
    handle: ({ auth, query }, services) => pullChanges(services, auth, query.since),
  },
  {
    operationId: 'pushMutations',
    summary: 'Apply queued mutations in order, each at most once',
    method: 'post',
    path: '/sync',
    requiresSubscription: true,
    body: pushBodySchema,
    response: pushResponseSchema,
    handle: async ({ auth, body }, services) => ({
      results: await pushMutations(services, auth.member, body),
    }),
  },
  {
    operationId: 'getTurn',
    summary: 'Read all rows of one turn',
    method: 'get',
    path: '/turns/:id',
    params: z.object({ id: idSchema }),
    response: z.object({ changes: changesSchema }),
    handle: ({ auth, params }, { database }) => readTurn(database, auth.member, params.id),
  },
];
