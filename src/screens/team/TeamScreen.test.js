import { buildPropertyArgs, buildVendorArgs } from '@keyturn/domain/test/support/argumentBuilders';
import { act, screen } from '@testing-library/react-native';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp } from '../../../dev/testing/renderApp';
import { listRequestBodies, stubRouteError } from '../../../dev/testing/stubRoutes';
import {
  fillFields,
  pressButton,
  pressCheckbox,
  selectOption,
} from '../../../dev/testing/userActions';

const INVITE = {
  id: 'invite-1',
  email: 'dana@example.com',
  role: 'Tech',
  status: 'pending',
  expiresAt: '2099-01-16T12:00:00.000Z',
};

let team, server;

const renderTeam = () => renderApp({ server, member: team.manager, route: ['Team'] });
const saveInvite = (fields) =>
  server.workspace.writeChanges({ invites: [{ ...INVITE, ...fields }] });
const getTechId = (turn) => server.workspace.getTurnState(turn.id).turn.techId;

async function chooseRole(name) {
  await pressButton(/^Role:/);
  await selectOption(name);
}

async function startInvite() {
  const app = await renderTeam();
  await pressButton('Invite a teammate');
  await fillFields({ 'E-mail': 'dana@example.com' });
  return app;
}

async function runRowCommand(rowName, commandName) {
  await renderTeam();
  await pressButton(rowName);
  await pressButton(commandName);
}

beforeEach(() => {
  team = createTeam();
  ({ server } = team);
  server.handleRoute('POST /invites', ({ body }) => saveInvite(body));
  server.handleRoute('POST /invites/:id/resend', () => saveInvite());
  server.handleRoute('DELETE /invites/:id', () => saveInvite({ status: 'revoked' }));
  server.handleRoute('PATCH /members/:id', ({ id, body }) => server.updateMember({ id }, body));
  server.handleRoute('DELETE /members/:id', ({ id }) =>
    server.updateMember({ id }, { active: false }),
  );
});

describe('member list', () => {
  it('counts the properties of a member who has more than two', async () => {
    const propertyIds = ['Maple Row', 'Elm Park', 'Oak Hill'].map(
      (name) =>
        server.applyMutation(team.manager, 'createProperty', buildPropertyArgs({ name })).id,
    );
    server.updateMember(team.tech, { propertyIds });

    await renderTeam();

    expect(screen.getByText('3 properties')).toBeOnTheScreen();
  });
});

describe('invites', () => {
  it('lists an invite after it is sent', async () => {
    await startInvite();

    await pressButton('Send invite');

    expect(
      await screen.findByRole('button', { name: /^dana@example.com, Tech · Expires/ }),
    ).toBeOnTheScreen();
  });

  it('sends no properties for a role that sees all of them', async () => {
    await startInvite();
    await chooseRole(/^Service manager/);

    await pressButton('Send invite');

    await screen.findByText('Invite sent to dana@example.com');
    expect(listRequestBodies(server, 'POST /invites')).toEqual([
      { email: 'dana@example.com', role: 'SM', propertyIds: [], vendorId: null },
    ]);
  });

  it('requires a property for a tech', async () => {
    await startInvite();
    await pressCheckbox('Cedar Court');

    await pressButton('Send invite');

    expect(await screen.findByText('Choose at least one property.')).toBeOnTheScreen();
  });

  it('requires a company for a vendor', async () => {
    await startInvite();
    await chooseRole(/^Vendor/);

    await pressButton('Send invite');

    expect(await screen.findByText('Choose their company, or add it.')).toBeOnTheScreen();
  });

  it('pushes a queued company before the invite that names it', async () => {
    const { services, syncNow } = await startInvite();
    server.setOnline(false);
    const action = { type: 'createVendor', args: buildVendorArgs({ name: 'Metro Pest' }) };
    await act(() => services.sessionManager.getSync().submitActions([action]));
    await syncNow();
    await chooseRole(/^Vendor/);
    await selectOption(/^Metro Pest/);
    server.setOnline(true);

    await pressButton('Send invite');

    await screen.findByText('Invite sent to dana@example.com');
    const postedRoutes = server.requests
      .map(({ route }) => route)
      .filter((route) => route.startsWith('POST'));
    expect(postedRoutes).toEqual(['POST /sync', 'POST /invites']);
  });

  it('keeps the form when the server is unreachable', async () => {
    await startInvite();
    server.setOnline(false);

    await pressButton('Send invite');

    expect(await screen.findByText("Can't reach server, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('dana@example.com');
  });

  it('renews an expired invite', async () => {
    saveInvite({ expiresAt: '2020-01-16T12:00:00.000Z' });

    await runRowCommand(/Tech · Expired/, /^Send again/);

    expect(await screen.findByText(/^Tech · Expires/)).toBeOnTheScreen();
  });

  it('drops a revoked invite from the list', async () => {
    saveInvite();
    await runRowCommand(/^dana@example.com/, 'Revoke invite');
    await screen.findByText('Revoke this invite?');

    await pressButton('Revoke invite');

    await screen.findByText('Luis Ortega');
    expect(screen.queryByText('dana@example.com')).toBeNull();
  });
});

describe('role and scope', () => {
  it("shows a tech's added property", async () => {
    server.applyMutation(team.manager, 'createProperty', buildPropertyArgs({ name: 'Maple Row' }));
    await runRowCommand(/^Luis Ortega/, 'Change role or access');
    await pressCheckbox('Maple Row');

    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Luis Ortega, Cedar Court and Maple Row' }),
    ).toBeOnTheScreen();
  });

  it('warns about the turns that a new role would unassign', async () => {
    team.createTurn();
    await runRowCommand(/^Luis Ortega/, 'Change role or access');

    await chooseRole(/^Service manager/);

    expect(await screen.findByText('1 active turn will be left without a tech.')).toBeOnTheScreen();
  });

  it('explains why the last property manager keeps that role', async () => {
    stubRouteError(server, 'PATCH /members/:id', { status: 409, code: 'last_manager' });
    await runRowCommand(/^Priya Shah/, 'Change role or access');
    await chooseRole(/^Service manager/);

    await pressButton('Save');

    expect(await screen.findByText(/^A workspace needs a property manager/)).toBeOnTheScreen();
  });

  it('closes Team for a property manager who gives up that role', async () => {
    await runRowCommand(/^Priya Shah/, 'Change role or access');
    await chooseRole(/^Service manager/);

    await pressButton('Save');

    expect(await screen.findByRole('tab', { name: 'Board' })).toBeOnTheScreen();
  });
});

describe('removal', () => {
  let otherTech, turn;

  beforeEach(() => {
    otherTech = server.addMember({
      role: 'Tech',
      name: 'Dana Wells',
      propertyIds: [team.property.id],
    });
    turn = team.createTurn();
  });

  it('gives the chosen tech only the turns at their properties', async () => {
    const property = server.applyMutation(
      team.manager,
      'createProperty',
      buildPropertyArgs({ name: 'Maple Row' }),
    );
    server.updateMember(team.tech, { propertyIds: [team.property.id, property.id] });
    const secondTurn = team.createTurn({ unit: '205' });
    const otherPropertyTurn = team.createTurn({ propertyId: property.id });
    await runRowCommand(/^Luis Ortega/, 'Remove from team');
    await selectOption(/^Dana Wells, Can take 2 of 3/);

    await pressButton('Remove');

    await screen.findByText('Luis Ortega was removed');
    expect([turn, secondTurn].map(getTechId)).toEqual([otherTech.id, otherTech.id]);
    expect(getTechId(otherPropertyTurn)).not.toBe(otherTech.id);
  });

  it('reassigns nothing when the removal fails', async () => {
    stubRouteError(server, 'DELETE /members/:id', { status: 500, code: 'internal_error' });
    await runRowCommand(/^Luis Ortega/, 'Remove from team');
    await selectOption('Dana Wells');

    await pressButton('Remove');

    await screen.findByText('The server had a problem. Please try again.');
    expect(getTechId(turn)).toBe(team.tech.id);
  });

  it('works in a lapsed workspace, which offers no invite', async () => {
    server.updateWorkspace({ subscriptionState: 'lapsed' });
    await runRowCommand(/^Luis Ortega/, 'Remove from team');

    await pressButton('Remove');

    await screen.findByText('Luis Ortega was removed');
    expect(screen.queryByText('Invite a teammate')).toBeNull();
  });
});

describe('a lapsed workspace', () => {
  it('can be handed over to a teammate', async () => {
    server.updateWorkspace({ subscriptionState: 'lapsed' });
    await runRowCommand(/^Luis Ortega/, 'Make property manager');

    await pressButton('Change role');

    await screen.findByText('Access updated for Luis Ortega');
    expect(listRequestBodies(server, 'PATCH /members/:id')).toMatchObject([{ role: 'PM' }]);
  });
});
