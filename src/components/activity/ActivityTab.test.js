import {
  buildChecklistItem,
  buildCompletionArgs,
} from '@keyturn/domain/test/support/argumentBuilders';
import { act, screen } from '@testing-library/react-native';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderTurnDetail, waitForTransition } from '../../../dev/testing/renderApp';
import { fillField, pressButton, selectTab } from '../../../dev/testing/userActions';
import { navigationRef } from '../../navigation/navigationRef';
import { loadCommentDraft } from '../../services/turns/commentDraftStorage';

let team;
let turn;

beforeEach(() => {
  team = createTeam();
  turn = team.createTurn();
});

function renderActivity(member) {
  return renderTurnDetail(team, member, turn, 'activity');
}

async function restartOnActivity({ restartApp }) {
  await restartApp();
  await act(async () => navigationRef.navigate('TurnDetail', { turnId: turn.id, tab: 'activity' }));
  await waitForTransition();
}

it('shows the name, role, time, reason and note of a completion', async () => {
  const evidence = {
    id: 'evidence-1',
    type: 'reason',
    reasonCode: 'notAccessible',
    note: 'Cabinet is locked',
  };
  team.server.applyMutation(
    team.serviceManager,
    'completePunchItem',
    buildCompletionArgs(turn, 1, { evidence }),
  );

  await renderActivity(team.manager);

  expect(screen.root).toHaveTextContent(
    /Done: Check under sink for leaks\s*Marcus Bell · Service manager · \d+:\d\d [AP]M.*Not accessible\s*Cabinet is locked/,
  );
});

it('opens the report of a finished inspection', async () => {
  const result = buildChecklistItem();
  const inspectionArgs = { turnId: turn.id, inspectionId: 'inspection-1' };
  team.server.applyMutation(team.tech, 'startInspection', {
    id: 'inspection-1',
    turnId: turn.id,
    results: [result],
  });
  team.server.applyMutation(team.tech, 'passInspectionResults', {
    ...inspectionArgs,
    resultIds: [result.id],
  });
  team.server.applyMutation(team.tech, 'finishInspection', inspectionArgs);
  await renderActivity(team.manager);

  await pressButton(/^Final inspection finished/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Report', params: inspectionArgs });
});

describe('the comment box', () => {
  it('moves a comment into the feed without a connection', async () => {
    await renderActivity(team.tech);
    team.server.setOnline(false);

    await fillField('Add a comment', 'Subfloor is still wet');
    await pressButton('Send comment');

    expect(await screen.findByText('Subfloor is still wet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
  });

  it('cannot send a blank comment', async () => {
    await renderActivity(team.tech);

    await fillField('Add a comment', '   ');

    expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
  });

  it('names the limit and keeps a comment that is too long', async () => {
    await renderActivity(team.tech);
    const text = 'a'.repeat(2001);

    await fillField('Add a comment', text);
    await pressButton('Send comment');

    expect(await screen.findByText('Use 2000 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue(text);
  });

  it('keeps a draft while another tab is open', async () => {
    await renderActivity(team.tech);
    await fillField('Add a comment', 'Subfloor is');

    await selectTab('Punch');
    await selectTab('Activity');

    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Subfloor is');
  });

  it('keeps a draft across a restart', async () => {
    const app = await renderActivity(team.tech);
    await fillField('Add a comment', 'Subfloor is');

    await restartOnActivity(app);

    expect(await screen.findByDisplayValue('Subfloor is')).toBeOnTheScreen();
  });

  it('does not restore a comment that was sent', async () => {
    const app = await renderActivity(team.tech);
    await fillField('Add a comment', 'Subfloor is still wet');
    await pressButton('Send comment');
    await screen.findByDisplayValue('');

    await restartOnActivity(app);

    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
  });

  it('has its draft deleted on sign-out', async () => {
    const { services } = await renderActivity(team.tech);
    await fillField('Add a comment', 'Subfloor is');

    await act(() => services.sessionManager.signOut());

    expect(await loadCommentDraft(team.tech.id, turn.id)).toBeNull();
  });

  it('is absent for an RM', async () => {
    await renderActivity(team.regionalManager);

    expect(screen.getByText('Turn created with 2 punch items')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add a comment')).toBeNull();
  });
});
