import { randomUUID } from 'node:crypto';
import { pushMutations } from '../../src/sync/pushMutations.js';

/** Pushes one mutation through `services` instead of HTTP, as another process would, and returns its result. */
export async function pushWithServices(services, member, type, args) {
  const sentAt = services.clock.getNow();
  const mutations = [{ id: randomUUID(), type, createdAt: sentAt, args }];
  const [result] = await pushMutations(services, member, { sentAt, mutations });
  return result;
}
