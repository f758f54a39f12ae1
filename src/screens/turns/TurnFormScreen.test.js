import {
  buildChecklistItem,
  buildPropertyArgs,
  getRelativeDate,
} from '@keyturn/domain/test/support/argumentBuilders';
import { screen } from '@testing-library/react-native';
import { createMemoryServer } from '../../../dev/memoryServer/createMemoryServer';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton, selectOption } from '../../../dev/testing/userActions';

let team;
beforeEach(() => {
  team = createTeam();
});

function renderForm(params) {
  return renderApp({ server: team.server, member: team.manager, route: ['TurnForm', params] });
}

function listServerTurns() {
  return team.server.workspace.listTurnStates().map(({ turn }) => turn);
}

describe('New Turn', () => {
  it('opens a single new turn with the items of the punch template', async () => {
    team.server.applyMutation(
      team.manager,
      'createTemplateItem',
      buildChecklistItem({ propertyId: team.property.id, kind: 'punch', label: 'Rekey' }),
    );
    await renderForm();

    await fillField('Units', '204');
    await pressButton('Start turn');

    expect(await screen.findByRole('checkbox', { name: 'Rekey' })).toBeOnTheScreen();
  });

  it('shows several pasted units on the Board while offline', async () => {
    await renderForm();
    team.server.setOnline(false);

    await fillField('Units', '101\n102\n103\n');
    await pressButton('Start 3 turns');

    expect(await screen.findByText('3 turns started')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Unit 10\d/ })).toHaveLength(3);
  });

  it('requires a unit', async () => {
    await renderForm();

    await fillField('Units', ' , ');
    await pressButton('Start turn');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  it('requires a choice between several properties', async () => {
    team.server.applyMutation(
      team.manager,
      'createProperty',
      buildPropertyArgs({ name: 'Maple Row' }),
    );
    await renderForm();

    await fillField('Units', '204');
    await pressButton('Start turn');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  it('saves none of the units when one has an active turn', async () => {
    team.createTurn({ unit: '12B' });
    const { syncNow } = await renderForm();

    await fillField('Units', '12a, 12b');
    await pressButton('Start 2 turns');
    await syncNow();

    expect(screen.getByText(/^Already on the Board: 12b\./)).toBeOnTheScreen();
    expect(listServerTurns()).toMatchObject([{ unit: '12B' }]);
  });

  it('accepts a unit whose earlier turn is closed', async () => {
    team.server.applyMutation(team.manager, 'cancelTurn', { turnId: team.createTurn().id });
    await renderForm();

    await fillField('Units', '204');
    await pressButton('Start turn');

    expect(await screen.findByRole('heading', { name: 'Unit 204' })).toBeOnTheScreen();
  });

  it("sets the ready date to the move-out plus the property's turn days", async () => {
    team.server.applyMutation(
      team.manager,
      'createProperty',
      buildPropertyArgs({ name: 'Maple Row', defaultTurnDays: 9 }),
    );
    const { syncNow } = await renderForm({ propertyId: team.property.id });

    await selectOption('Move-out: +3 days');
    await pressButton('Property: Cedar Court');
    await selectOption('Maple Row');
    await fillField('Units', '204');
    await pressButton('Start turn');
    await syncNow();

    expect(listServerTurns()).toMatchObject([{ readyDate: getRelativeDate(12) }]);
  });

  it('keeps an edited ready date when the move-out changes', async () => {
    await renderForm();

    await selectOption('Ready date: +10 days');
    await selectOption('Move-out: +7 days');

    expect(screen.getByRole('radio', { name: 'Ready date: +3 days' })).toBeChecked();
  });

  it('refuses a ready date before the move-out', async () => {
    await renderForm();

    await selectOption('Ready date: +3 days');
    await selectOption('Move-out: +7 days');
    await pressButton('Start turn');

    expect(
      await screen.findByText("The ready date can't be before the move-out."),
    ).toBeOnTheScreen();
  });

  it('asks for a property when the workspace has none', async () => {
    const server = createMemoryServer();

    await renderApp({ server, member: server.addMember({ role: 'PM' }), route: ['TurnForm'] });

    expect(screen.getByRole('heading', { name: 'Add a property first' })).toBeOnTheScreen();
  });
});

describe('Edit Turn', () => {
  it('requires a reason for a new ready date', async () => {
    await renderForm({ turnId: team.createTurn().id });

    await selectOption('Ready date: +10 days');
    await pressButton('Save');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  it('logs the reason for a new ready date', async () => {
    const turnId = team.createTurn().id;
    const { syncNow } = await renderForm({ turnId });

    await selectOption('Ready date: +10 days');
    await fillField('Reason for the new date', 'Subfloor is wet');
    await pressButton('Save');
    await syncNow();

    expect(team.server.workspace.getTurnState(turnId).activityEntries.at(-1)).toMatchObject({
      type: 'dateChanged',
      payload: { toDate: getRelativeDate(8), reason: 'Subfloor is wet' },
    });
  });

  it('keeps a field that another member changed while the form was open', async () => {
    const turnId = team.createTurn().id;
    const { syncNow } = await renderForm({ turnId });
    team.server.applyMutation(team.serviceManager, 'updateTurn', {
      turnId,
      fields: { unit: '205' },
    });
    await syncNow();

    await fillField('Access note', 'Lockbox 4417');
    await pressButton('Save');
    await syncNow();

    expect(listServerTurns()).toMatchObject([{ unit: '205', accessNote: 'Lockbox 4417' }]);
  });

  it('refuses the unit of another active turn', async () => {
    team.createTurn({ unit: '205' });
    await renderForm({ turnId: team.createTurn().id });

    await fillField('Unit', '205');
    await pressButton('Save');

    expect(await screen.findByText(/^Already on the Board: 205\./)).toBeOnTheScreen();
  });

  it('saves an edit of a turn that is already a duplicate', async () => {
    team.createTurn();
    await renderForm({ turnId: team.createTurn().id });

    await fillField('Access note', 'Lockbox 4417');
    await pressButton('Save');

    expect(await screen.findByText('Changes saved')).toBeOnTheScreen();
  });

  it('keeps the typed text when the turn was closed meanwhile', async () => {
    const turnId = team.createTurn().id;
    const { syncNow } = await renderForm({ turnId });
    await fillField('Access note', 'Lockbox 4417');
    team.server.applyMutation(team.manager, 'cancelTurn', { turnId });
    await syncNow();

    await pressButton('Save');

    expect(await screen.findByText('This turn is already ready or cancelled.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Access note')).toHaveDisplayValue('Lockbox 4417');
  });

  it('asks before it discards an edit', async () => {
    await renderForm({ turnId: team.createTurn().id });

    await fillField('Access note', 'Lockbox 4417');
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
