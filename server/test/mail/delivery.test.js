import { buildPropertyArgs, buildTurnArgs } from '@keyturn/domain/test/support/argumentBuilders.js';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startInbox } from '../../dev/startInbox.js';
import { createLogger } from '../../src/logger.js';
import { getOutcome, postAnonymously, readCode, receiveInviteToken } from '../support/accounts.js';
import { useTestServer } from '../support/useTestServer.js';
import { addMember, createEmail, createWorkspace } from '../support/workspaces.js';

const stoppedInbox = await startInbox();
await stoppedInbox.stop();

const logEntries = [];
const server = useTestServer({
  environment: { SMTP_URL: stoppedInbox.url },
  adapters: {
    logger: createLogger('error', { write: (line) => logEntries.push(JSON.parse(line)) }),
  },
});

async function startInboxAfterFailure(jobName) {
  await vi.waitUntil(() => logEntries.some(({ job }) => job === jobName), { timeout: 30_000 });
  const inbox = await startInbox({ port: Number(new URL(stoppedInbox.url).port) });
  onTestFinished(inbox.stop);
  return inbox;
}

describe('after an SMTP outage', () => {
  it('delivers a working code', async () => {
    const { email } = (await createWorkspace(server)).member;
    await postAnonymously(server, '/auth/code/request', { email }).expect(204);

    const inbox = await startInboxAfterFailure('send-code');

    const code = readCode(await inbox.waitForMessage({ to: email }));
    expect(getOutcome(await postAnonymously(server, '/auth/code/verify', { email, code }))).toBe(
      '200',
    );
  });

  it('delivers a working invite', async () => {
    const manager = await createWorkspace(server);
    const email = createEmail();
    await manager.request.post('/invites').send({ email, role: 'SM' }).expect(200);

    const inbox = await startInboxAfterFailure('send-invite');

    const token = await receiveInviteToken({ inbox }, email);
    expect(getOutcome(await postAnonymously(server, '/invites/preview', { token }))).toBe('200');
  });

  it('delivers a notification', async () => {
    const manager = await createWorkspace(server);
    const { id: propertyId } = await manager.applyMutation('createProperty', buildPropertyArgs());
    const { member } = await addMember(server, manager, {
      role: 'Tech',
      propertyIds: [propertyId],
    });
    await manager.applyMutation('createTurn', buildTurnArgs({ propertyId, techId: member.id }));

    const inbox = await startInboxAfterFailure('send-notification');

    expect(await inbox.waitForMessage({ to: member.email })).toMatchObject({
      subject: 'Unit 204 is assigned to you',
    });
  });
});

describe('PushGateway.notify', () => {
  it('leaves no job when its transaction rolls back', async () => {
    const { database, pushGateway } = server.services;
    const { member } = await createWorkspace(server);
    const transaction = await database.transaction();
    const listJobs = (connection) =>
      connection('pgboss.job').whereJsonSupersetOf('data', { memberId: member.id });

    await pushGateway.notify(member.id, { type: 'turnReady', payload: {} }, transaction);
    expect(await listJobs(transaction)).toHaveLength(1);
    await transaction.rollback();

    expect(await listJobs(database)).toEqual([]);
  });
});
