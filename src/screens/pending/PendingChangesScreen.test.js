import { LOCALES, MUTATION_TYPES } from '@keyturn/domain';
import {
  buildCompletionArgs,
  buildPhotoEvidence,
  buildVendorArgs,
} from '@keyturn/domain/test/support/argumentBuilders';
import { act, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/memoryServer/createMemoryServer';
import { createTeam } from '../../../dev/testing/createTeam';
import { pressButton } from '../../../dev/testing/userActions';
import { renderApp } from '../../../dev/testing/renderApp';
import { createI18n } from '../../i18n/createI18n';

const UPLOAD_ROUTE = 'POST /evidence/:id/photo';

let team;
let turn;

beforeEach(() => {
  team = createTeam();
  turn = team.createTurn();
});

function buildCommentAction(turnId = turn.id) {
  return { type: 'addComment', args: { turnId, text: 'Subfloor is still wet' } };
}

function buildPhotoAction() {
  return {
    type: 'completePunchItem',
    args: buildCompletionArgs(turn, 1, { evidence: buildPhotoEvidence() }),
    photoUri: 'file:///cache/sink.jpg',
  };
}

async function renderQueuedActions(actions, member = team.tech) {
  const app = await renderApp({ server: team.server, member, route: ['PendingChanges'] });
  team.server.setOnline(false);
  await act(() => app.services.sessionManager.getSync().submitActions(actions));
  await app.syncNow();
  return app;
}

/** The tech loses the property while `actions` are queued, so the server rejects them. */
async function renderRejectedActions(actions) {
  const app = await renderQueuedActions(actions);
  team.server.updateMember(team.tech, { propertyIds: [] });
  team.server.setOnline(true);
  await app.syncNow();
  return app;
}

async function renderOversizedPhoto() {
  team.server.handleRoute(UPLOAD_ROUTE, () => {
    throw createErrorResponse(413, 'payload_too_large');
  });
  const app = await renderQueuedActions([buildPhotoAction()]);
  team.server.setOnline(true);
  await app.syncNow();
  return app;
}

async function discardChange() {
  await pressButton('Discard');
  await screen.findByText('Discard this change?');
  await pressButton('Discard');
  await screen.findByText('Everything is sent');
}

it.each(LOCALES)('has a name for every mutation type in locale %s', (locale) => {
  const names = createI18n(locale).getResource(locale, 'pending', 'mutations');

  expect(MUTATION_TYPES.filter((type) => !names[type])).toEqual([]);
});

it('says that everything is sent when nothing is pending', async () => {
  await renderApp({ server: team.server, member: team.tech, route: ['PendingChanges'] });

  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

describe('queued changes', () => {
  it('are grouped by turn', async () => {
    const otherTurn = team.createTurn({ unit: '12B' });
    const vendorAction = { type: 'createVendor', args: buildVendorArgs() };

    await renderQueuedActions(
      [buildCommentAction(), buildCommentAction(otherTurn.id), vendorAction, buildPhotoAction()],
      team.manager,
    );

    const headerTexts = screen
      .getAllByText(/^(Unit .*|Workspace|\d changes?)$/)
      .map((text) => text.props.children);
    expect(headerTexts).toEqual([
      'Unit 204 · Cedar Court',
      '2 changes',
      'Unit 12B · Cedar Court',
      '1 change',
      'Workspace',
      '1 change',
    ]);
  });

  it('show the item, the preset reason and the note', async () => {
    const evidence = {
      id: 'evidence-1',
      type: 'reason',
      reasonCode: 'notAccessible',
      note: 'Cabinet is locked',
    };

    await renderQueuedActions([
      { type: 'completePunchItem', args: buildCompletionArgs(turn, 1, { evidence }) },
    ]);

    expect(screen.getByText('Check under sink for leaks')).toBeOnTheScreen();
    expect(screen.getByText('Not accessible')).toBeOnTheScreen();
    expect(screen.getByText('Cabinet is locked')).toBeOnTheScreen();
  });

  it('are sent by Sync now', async () => {
    await renderQueuedActions([buildCommentAction()]);
    team.server.setOnline(true);

    await pressButton('Sync now');

    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  });

  it('have no banner that links to this screen', async () => {
    await renderQueuedActions([buildCommentAction()]);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Offline/ })).toBeNull();
  });
});

describe('rejected changes', () => {
  it('show the reason and the typed text', async () => {
    await renderRejectedActions([buildCommentAction()]);

    expect(
      screen.getByText('Not accepted. You no longer have access to this unit.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Subfloor is still wet')).toBeOnTheScreen();
  });

  it('open their photo although the turn is no longer visible', async () => {
    await renderRejectedActions([buildPhotoAction()]);

    await pressButton(/^Open photo/);

    expect((await screen.findByLabelText('Full-size photo')).props.source).toEqual([
      { uri: 'file:///cache/sink.jpg' },
    ]);
  });

  it('are retried together in their original order', async () => {
    await renderRejectedActions([buildCommentAction(), buildPhotoAction()]);
    team.server.updateMember(team.tech, { propertyIds: [team.property.id] });

    await pressButton('Retry all');

    await screen.findByText('Everything is sent');
    const { activityEntries } = team.server.workspace.getTurnState(turn.id);
    expect(activityEntries.map(({ type }) => type)).toEqual([
      'turnCreated',
      'commentAdded',
      'punchDone',
      'phaseChanged',
    ]);
  });

  it('are deleted with their photo after a confirmation', async () => {
    const { adapters } = await renderRejectedActions([buildPhotoAction()]);

    await discardChange();

    expect(adapters.photoFiles.listFileNames()).toEqual([]);
  });

  it('are kept when the confirmation is cancelled', async () => {
    await renderRejectedActions([buildCommentAction()]);

    await pressButton('Discard');
    await pressButton('Cancel');

    expect(await screen.findByText('Subfloor is still wet')).toBeOnTheScreen();
  });
});

describe('a photo that is too large', () => {
  it('is listed with its item and the message', async () => {
    await renderOversizedPhoto();

    expect(await screen.findByText('Photo is too large to upload')).toBeOnTheScreen();
    expect(screen.getByText('Check under sink for leaks')).toBeOnTheScreen();
  });

  it('is uploaded again by Retry', async () => {
    await renderOversizedPhoto();
    await screen.findByText('Photo is too large to upload');
    team.server.handleRoute(UPLOAD_ROUTE, ({ id }) => ({ id, uploadState: 'uploaded' }));

    await pressButton('Retry');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  it('is marked as failed on the server by Discard', async () => {
    const { syncNow } = await renderOversizedPhoto();

    await discardChange();
    await syncNow();

    expect(team.server.workspace.getTurnState(turn.id).evidence).toMatchObject([
      { uploadState: 'failed' },
    ]);
  });

  it('can be discarded although the turn is no longer visible', async () => {
    const { syncNow } = await renderOversizedPhoto();
    await screen.findByText('Photo is too large to upload');
    team.server.updateMember(team.tech, { propertyIds: [] });
    await syncNow();

    await discardChange();

    expect(screen.queryByText('Photo is too large to upload')).toBeNull();
  });
});
