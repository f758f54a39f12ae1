import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

/**
 * Returns an HTTP client that acts as the member of `session`. `request` is a supertest agent that
 * sends the bearer token.
 */
export function createApiClient(server, session) {
  const request = supertest.agent(server.url).auth(session.accessToken, { type: 'bearer' });
  const { clock } = server.services;

  /** Pushes `{type, args}` objects, adding any missing `id` and `createdAt`, and returns the results. */
  async function pushMutations(mutations, sentAt = clock.getNow()) {
    const body = {
      sentAt,
      mutations: mutations.map((mutation) => ({
        id: randomUUID(),
        createdAt: sentAt,
        ...mutation,
      })),
    };
    const response = await request.post('/sync').send(body).expect(200);
    return response.body.results;
  }

  /** Pushes one mutation and returns its `args`. Throws unless it is applied. */
  async function applyMutation(type, args) {
    const [result] = await pushMutations([{ type, args }]);
    if (result.status !== 'applied')
      throw new Error(`Mutation ${type} was rejected: ${result.error.message}`);
    return args;
  }

  async function pullChanges(since) {
    const response = await request.get('/sync').query({ since }).expect(200);
    return response.body;
  }

  return { session, member: session.member, request, pushMutations, applyMutation, pullChanges };
}
