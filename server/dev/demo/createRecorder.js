import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { addDays, getLocalDate, HOUR_MS } from '@keyturn/domain';
import sharp from 'sharp';
import { addMilliseconds } from '../../src/clock.js';
import { storePhoto } from '../../src/media/photos.js';
import { pushMutations } from '../../src/sync/pushMutations.js';
import { TIME_ZONE } from './catalogue.js';

/** 8:00 at the demo properties, as an offset from midnight UTC. */
const WORKDAY_START_MS = 14 * HOUR_MS;
const ACTION_INTERVAL_MS = HOUR_MS / 6;

function renderPhoto(photoName) {
  return sharp(fileURLToPath(new URL(`photos/${photoName}.svg`, import.meta.url)))
    .jpeg()
    .toBuffer();
}

/** Returns functions that apply real mutations at past times, in call order, without sending mail. */
export function createRecorder(services) {
  const today = getLocalDate(services.clock.getNow(), TIME_ZONE);
  const getDate = (day) => addDays(today, day);
  let actionCount = 0;

  function createMutation(day, [type, args]) {
    actionCount += 1;
    return {
      id: randomUUID(),
      type,
      args,
      createdAt: addMilliseconds(getDate(day), WORKDAY_START_MS + actionCount * ACTION_INTERVAL_MS),
    };
  }

  /** @param {object} member @param {number} day An offset from today. @param {[string, object, string?][]} actions Type, args and photo name. */
  async function recordActions(member, day, actions) {
    if (actions.length === 0) return;
    const mutations = actions.map((action) => createMutation(day, action));
    const sentAt = mutations.at(-1).createdAt;
    const pastServices = {
      ...services,
      clock: { getNow: () => sentAt },
      pushGateway: { notify() {} },
    };

    const results = await pushMutations(pastServices, member, { sentAt, mutations });
    const rejection = results.find(({ status }) => status === 'rejected');
    if (rejection) throw new Error(`Demo mutation was rejected: ${rejection.error.message}`);

    for (const [, args, photoName] of actions) {
      if (photoName)
        await storePhoto(services, member, args.evidence.id, await renderPhoto(photoName));
    }
  }

  return { getDate, recordActions };
}
