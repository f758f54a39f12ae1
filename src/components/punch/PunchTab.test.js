import {
  buildChecklistItem,
  buildCompletionArgs,
  buildPhotoEvidence,
} from '@keyturn/domain/test/support/argumentBuilders';
import { buildInspection } from '@keyturn/domain/test/support/inspectionBuilders';
import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderTurnDetail, sendChanges } from '../../../dev/testing/renderApp';
import { fillField, pressButton, pressCheckbox } from '../../../dev/testing/userActions';
import { PunchRowLayout } from './PunchRowLayout';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

// Every item row renders this layout, so its calls count the renders of rows.
jest.mock('./PunchRowLayout', () => {
  const actualModule = jest.requireActual('./PunchRowLayout');
  return { ...actualModule, PunchRowLayout: jest.fn(actualModule.PunchRowLayout) };
});

let team;

beforeEach(() => {
  jest.clearAllMocks();
  team = createTeam();
});

function listServerItems(turn) {
  return team.server.workspace.getTurnState(turn.id).punchItems;
}

function createTurnWithDoneItem() {
  const turn = team.createTurn({ punchItems: [buildChecklistItem()] });
  team.server.applyMutation(team.tech, 'completePunchItem', buildCompletionArgs(turn, 0));
  return turn;
}

describe('the list', () => {
  it('counts the done items of each area', async () => {
    const turn = team.createTurn({
      punchItems: [
        buildChecklistItem(),
        buildChecklistItem({ area: 'Bathroom', label: 'Re-caulk the tub', order: 1 }),
        buildChecklistItem({ label: 'Tighten cabinet hinges', order: 2 }),
      ],
    });
    team.server.applyMutation(team.tech, 'completePunchItem', buildCompletionArgs(turn, 0));

    await renderTurnDetail(team, team.tech, turn);

    const headerTexts = screen
      .getAllByText(/^(Kitchen|Bathroom|\d of \d)$/)
      .map((text) => text.props.children);
    expect(headerTexts).toEqual(['Kitchen', '1 of 2', 'Bathroom', '0 of 1']);
  });

  it('shows the access note', async () => {
    await renderTurnDetail(team, team.tech, team.createTurn({ accessNote: 'Lockbox 4471' }));

    expect(screen.getByText('Access: Lockbox 4471')).toBeOnTheScreen();
  });

  it('names the next step when it is empty', async () => {
    await renderTurnDetail(team, team.tech, team.createTurn({ punchItems: [] }));

    expect(screen.getByText('Add what this unit needs with the Item button.')).toBeOnTheScreen();
  });

  it('shows the note and photo of the failed result on a rework item', async () => {
    const turn = team.createTurn({ punchItems: [] });
    const { mutations } = buildInspection(turn.id, [
      { result: 'fail', note: 'Gap along the wall', photoCount: 1 },
    ]);
    for (const { type, args } of mutations) team.server.applyMutation(team.manager, type, args);

    await renderTurnDetail(team, team.tech, turn);

    expect(screen.getByText('Failed inspection: Gap along the wall')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Open photo/ })).toBeOnTheScreen();
  });
});

describe('completing an item', () => {
  it('shows who and when, in the same position, without a connection', async () => {
    await renderTurnDetail(team, team.tech, team.createTurn());
    team.server.setOnline(false);

    await pressCheckbox('Run the disposal');

    const doneRow = await screen.findByRole('checkbox', { checked: true });
    expect(doneRow).toHaveAccessibleName(/^Run the disposal, Luis Ortega · \d+:\d\d [AP]M$/);
    expect(screen.getAllByRole('checkbox')[0]).toBeChecked();
  });

  it('does not open the details of the item on the second tap of a double tap', async () => {
    await renderTurnDetail(team, team.tech, team.createTurn());

    fireEvent.press(screen.getByText('Run the disposal'), { timeStamp: 1000 });
    fireEvent.press(await screen.findByRole('checkbox', { checked: true }), { timeStamp: 1200 });

    await screen.findByText('Run the disposal: done');
    expect(screen.queryByText('Add photos')).toBeNull();
  });

  it('gives a light haptic', async () => {
    await renderTurnDetail(team, team.tech, team.createTurn());

    await pressCheckbox('Run the disposal');

    await screen.findByText('Run the disposal: done');
    expect(impactAsync.mock.calls).toEqual([['light']]);
  });

  it('sends nothing after Undo', async () => {
    const turn = team.createTurn();
    const app = await renderTurnDetail(team, team.tech, turn);
    await pressCheckbox('Run the disposal');

    await pressButton('Undo');
    await sendChanges(app);

    expect(screen.getByRole('checkbox', { name: 'Run the disposal' })).not.toBeChecked();
    expect(listServerItems(turn)[0].done).toBe(false);
  });

  it('queues one mutation for a second tap during a slow save', async () => {
    const app = await renderTurnDetail(team, team.tech, team.createTurn());
    team.server.setOnline(false);
    const row = screen.getByRole('checkbox', { name: 'Run the disposal' });

    fireEvent.press(row, { timeStamp: 1000 });
    fireEvent.press(row, { timeStamp: 2000 });
    await sendChanges(app);

    expect(screen.getByText('Offline – 1 change pending')).toBeOnTheScreen();
  });

  it('re-renders no other item row, even when the server confirms it', async () => {
    const turn = team.createTurn({
      punchItems: [
        buildChecklistItem(),
        buildChecklistItem({ label: 'Clean the oven', order: 1 }),
        buildChecklistItem({ label: 'Tighten cabinet hinges', order: 2 }),
      ],
    });
    team.server.applyMutation(
      team.tech,
      'completePunchItem',
      buildCompletionArgs(turn, 1, { evidence: buildPhotoEvidence() }),
    );
    const app = await renderTurnDetail(team, team.serviceManager, turn);
    PunchRowLayout.mockClear();

    await pressCheckbox('Run the disposal');
    await sendChanges(app);

    const renderedLabels = new Set(PunchRowLayout.mock.calls.map(([{ item }]) => item.label));
    expect([...renderedLabels]).toEqual(['Run the disposal']);
    expect(listServerItems(turn)[0].done).toBe(true);
  });
});

describe('changing the list', () => {
  it('lets a Tech add an item', async () => {
    const turn = team.createTurn({ punchItems: [] });
    const app = await renderTurnDetail(team, team.tech, turn);

    await pressButton('Add punch item');
    await fillField('Item', 'Patch the closet wall');
    await fillField('Area', 'Bedroom');
    await pressButton('Add item');
    await screen.findByRole('checkbox', { name: 'Patch the closet wall' });
    await sendChanges(app);

    expect(listServerItems(turn)).toMatchObject([
      { area: 'Bedroom', label: 'Patch the closet wall' },
    ]);
  });

  it('lets an SM reopen a done item', async () => {
    await renderTurnDetail(team, team.serviceManager, createTurnWithDoneItem());

    await pressCheckbox(/Run the disposal/);
    await pressButton(/^Reopen/);

    expect(await screen.findByRole('checkbox', { checked: false })).toHaveAccessibleName(
      'Run the disposal',
    );
  });

  it('lets an SM remove an open item after a confirmation', async () => {
    await renderTurnDetail(
      team,
      team.serviceManager,
      team.createTurn({ punchItems: [buildChecklistItem()] }),
    );

    await pressButton('Options for Run the disposal');
    await pressButton('Remove from this unit');
    await pressButton('Remove');

    expect(await screen.findByText('No punch items')).toBeOnTheScreen();
  });

  it('offers a Tech neither Reopen nor Remove', async () => {
    await renderTurnDetail(team, team.tech, createTurnWithDoneItem());

    await pressCheckbox(/Run the disposal/);

    await screen.findByRole('button', { name: 'Add photos' });
    expect(screen.queryByRole('button', { name: /^(Reopen|Remove)/ })).toBeNull();
  });
});

describe('a locked list', () => {
  it('tells a Tech whose turn it is', async () => {
    const otherTech = team.server.addMember({ role: 'Tech', propertyIds: [team.property.id] });

    await renderTurnDetail(team, otherTech, team.createTurn());

    expect(screen.getByText(/^This unit is assigned to Luis Ortega\./)).toBeOnTheScreen();
  });

  it('says that a cancelled turn is closed', async () => {
    const turn = team.createTurn();
    team.server.applyMutation(team.manager, 'cancelTurn', { turnId: turn.id });

    await renderTurnDetail(team, team.manager, turn);

    expect(
      screen.getByText('This turn was cancelled, so its punch list is closed.'),
    ).toBeOnTheScreen();
  });

  it('shows an RM the details of a tapped item instead of completing it', async () => {
    await renderTurnDetail(team, team.regionalManager, team.createTurn());

    await pressCheckbox('Run the disposal');

    expect(await screen.findByText('Not done yet')).toBeOnTheScreen();
  });

  it('has no write controls in a read-only workspace', async () => {
    const turn = team.createTurn();
    team.server.updateWorkspace({ subscriptionState: 'lapsed' });

    await renderTurnDetail(team, team.manager, turn);

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
    expect(screen.queryByRole('button', { name: /^(Add punch item|Options for)/ })).toBeNull();
  });
});
