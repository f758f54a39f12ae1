import { createTurnState } from '@keyturn/domain';
import {
  buildAssignmentArgs,
  buildChecklistItem,
} from '@keyturn/domain/test/support/argumentBuilders';
import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/memoryServer/createMemoryServer';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderTurnDetail } from '../../../dev/testing/renderApp';
import { pressButton, selectOption } from '../../../dev/testing/userActions';

let team;
beforeEach(() => {
  team = createTeam();
});

function getServerTurn(turn) {
  return team.server.workspace.getTurnState(turn.id).turn;
}

function applyToTurn(turn, type, args) {
  return team.server.applyMutation(team.manager, type, { turnId: turn.id, ...args });
}

async function runCommand(name) {
  await pressButton('More options');
  await pressButton(name);
}

describe('Turn Detail', () => {
  it('moves the turn one phase forward', async () => {
    const turn = team.createTurn();
    const { syncNow } = await renderTurnDetail(team, team.serviceManager, turn);

    await pressButton('Start work');
    await syncNow();

    expect(getServerTurn(turn).phase).toBe('inProgress');
  });

  it('moves the turn only one phase on a double tap', async () => {
    const turn = team.createTurn();
    const { syncNow } = await renderTurnDetail(team, team.serviceManager, turn);

    fireEvent.press(screen.getByText('Start work'), { timeStamp: 1000 });
    fireEvent.press(await screen.findByText('Move to Punch'), { timeStamp: 1200 });
    await syncNow();

    expect(screen.getByRole('button', { name: 'Move to Punch' })).toBeOnTheScreen();
  });

  it('moves the turn one phase back', async () => {
    const turn = team.createTurn();
    applyToTurn(turn, 'setTurnPhase', { fromPhase: 'notStarted', toPhase: 'inProgress' });
    const { syncNow } = await renderTurnDetail(team, team.manager, turn);

    await runCommand('Step back to Not started');
    await syncNow();

    expect(getServerTurn(turn).phase).toBe('notStarted');
  });

  it('offers a tech the inspection in place of the phase control', async () => {
    await renderTurnDetail(team, team.tech, team.createTurn());

    expect(screen.getByRole('button', { name: /^Start inspection/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start work' })).toBeNull();
  });

  it('shows a regional manager the facts without any editing command', async () => {
    const turn = team.createTurn({ accessNote: 'Lockbox 4417' });
    await renderTurnDetail(team, team.regionalManager, turn);

    await pressButton('More options');

    expect(screen.getByText('Lockbox 4417')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Assign|Mark|Cancel/ })).toBeNull();
  });

  it('has no phase control in a read-only workspace', async () => {
    team.server.updateWorkspace({ subscriptionState: 'lapsed' });

    await renderTurnDetail(team, team.manager, team.createTurn());

    expect(screen.queryByRole('button', { name: 'Start work' })).toBeNull();
  });

  it('assigns a tech', async () => {
    const turn = team.createTurn({ techId: null });
    const { syncNow } = await renderTurnDetail(team, team.manager, turn);

    await runCommand('Assign a tech');
    await selectOption('Luis Ortega, No active turns');
    await syncNow();

    expect(getServerTurn(turn).techId).toBe(team.tech.id);
  });

  it('cancels the turn after a confirmation', async () => {
    const turn = team.createTurn();
    const { syncNow } = await renderTurnDetail(team, team.manager, turn);

    await runCommand('Cancel turn');
    await pressButton('Cancel turn');
    await syncNow();

    expect(getServerTurn(turn).phase).toBe('cancelled');
  });

  it('does not let a service manager cancel', async () => {
    await renderTurnDetail(team, team.serviceManager, team.createTurn());

    await pressButton('More options');

    expect(screen.queryByRole('button', { name: 'Cancel turn' })).toBeNull();
  });

  it('says so when the member loses access to the turn', async () => {
    const { syncNow } = await renderTurnDetail(team, team.tech, team.createTurn());

    team.server.updateMember(team.tech, { propertyIds: [] });
    await syncNow();

    expect(screen.getByText('This is no longer available')).toBeOnTheScreen();
  });
});

describe('the ready gate', () => {
  function startInspection(turn) {
    const results = [buildChecklistItem({ id: 'result', label: 'Tub caulk is sealed' })];
    applyToTurn(turn, 'startInspection', { id: 'inspection', results });
  }

  function finishInspection(turn, result) {
    startInspection(turn);
    applyToTurn(turn, 'updateInspectionResult', { resultId: 'result', fields: { result } });
    applyToTurn(turn, 'finishInspection', { inspectionId: 'inspection' });
  }

  it('counts the open punch items and names their area', async () => {
    await renderTurnDetail(team, team.manager, team.createTurn());

    await runCommand('Mark ready');

    expect(
      screen.getByRole('button', { name: '2 punch items are open, Kitchen' }),
    ).toBeOnTheScreen();
  });

  it('links an incomplete vendor to the Vendors tab', async () => {
    const turn = team.createTurn();
    applyToTurn(turn, 'assignVendor', buildAssignmentArgs({ vendorId: team.vendor.id }));
    await renderTurnDetail(team, team.manager, turn);

    await runCommand('Mark ready');
    await pressButton("Paint isn't completed, Brightline Painting · Not contacted");

    expect(screen.getByRole('tab', { name: 'Vendors' })).toBeSelected();
  });

  it('links a failed inspection item to its re-check', async () => {
    const turn = team.createTurn();
    finishInspection(turn, 'fail');
    await renderTurnDetail(team, team.manager, turn);

    await pressButton('Mark ready');
    await pressButton('1 inspection item failed, Tub caulk is sealed');

    expect(await screen.findByRole('button', { name: /^Re-check failed items/ })).toBeOnTheScreen();
  });

  it('links a draft inspection to its checklist', async () => {
    const turn = team.createTurn({ punchItems: [] });
    startInspection(turn);
    await renderTurnDetail(team, team.manager, turn);

    await pressButton('Mark ready');
    await pressButton('Go to the inspection');

    expect(await screen.findByText('Tub caulk is sealed')).toBeOnTheScreen();
  });

  it('asks before it closes a turn that has no final inspection', async () => {
    const turn = team.createTurn({ punchItems: [] });
    const { syncNow } = await renderTurnDetail(team, team.manager, turn);

    await runCommand('Mark ready');
    await syncNow();

    expect(screen.getByText('Ready without an inspection?')).toBeOnTheScreen();
    expect(getServerTurn(turn).phase).toBe('notStarted');
  });

  it('takes a turn through all remaining phases at once', async () => {
    const turn = team.createTurn({ punchItems: [] });
    const { syncNow } = await renderTurnDetail(team, team.manager, turn);

    await runCommand('Mark ready');
    await pressButton('Mark ready anyway');
    await syncNow();

    expect(getServerTurn(turn).phase).toBe('ready');
  });

  it('shows the success sheet at once after a passed inspection', async () => {
    const turn = team.createTurn({ punchItems: [] });
    finishInspection(turn, 'pass');
    await renderTurnDetail(team, team.manager, turn);

    await pressButton('Mark ready');

    expect(await screen.findByLabelText('Unit 204 is ready')).toHaveTextContent(/5 days early/);
  });
});

describe('a closed turn', () => {
  let turn;
  beforeEach(() => {
    turn = team.createTurn();
    applyToTurn(turn, 'cancelTurn');
  });

  it('is read-only', async () => {
    await renderTurnDetail(team, team.manager, turn);

    expect(screen.getByText('Read-only')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Start work|Move to|Mark ready/ })).toBeNull();
  });

  it('can be restored by the property manager', async () => {
    const { syncNow } = await renderTurnDetail(team, team.manager, turn);

    await runCommand('Restore turn');
    await pressButton('Restore turn');
    await syncNow();

    expect(getServerTurn(turn).phase).toBe('notStarted');
  });

  it('warns before a restore that duplicates an active turn', async () => {
    team.createTurn({ unit: turn.unit });
    await renderTurnDetail(team, team.manager, turn);

    await runCommand('Restore turn');

    expect(screen.getByText(/already has another active turn/)).toBeOnTheScreen();
  });

  describe('that was synced as a summary', () => {
    let isTurnAvailable;
    beforeEach(() => {
      const { handleRoute, workspace } = team.server;
      const { turn: summary, ...childRows } = createTurnState({
        ...getServerTurn(turn),
        isSummary: true,
      });
      handleRoute('GET /sync', ({ memberId }) => {
        const page = workspace.pullChanges(memberId);
        return { ...page, changes: { ...page.changes, ...childRows, turns: [summary] } };
      });
      handleRoute('GET /turns/:id', ({ memberId, id }) => {
        if (!isTurnAvailable) throw createErrorResponse(500, 'internal_error');
        return workspace.readTurn(memberId, id);
      });
    });

    it('loads its rows when it opens', async () => {
      isTurnAvailable = true;

      await renderTurnDetail(team, team.manager, turn);

      expect(await screen.findByText('Run the disposal')).toBeOnTheScreen();
    });

    it('loads its rows on a retry after a failure', async () => {
      isTurnAvailable = false;
      await renderTurnDetail(team, team.manager, turn);

      isTurnAvailable = true;
      await pressButton('Try again');

      expect(await screen.findByText('Run the disposal')).toBeOnTheScreen();
    });

    it('loads its rows when the connection returns', async () => {
      isTurnAvailable = false;
      const { syncNow } = await renderTurnDetail(team, team.manager, turn);
      team.server.setOnline(false);
      await syncNow();
      await screen.findByText(/It will load when you're back online/);

      isTurnAvailable = true;
      team.server.setOnline(true);
      await syncNow();

      expect(await screen.findByText('Run the disposal')).toBeOnTheScreen();
    });
  });
});
