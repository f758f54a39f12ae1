import { buildChecklistItem } from '@keyturn/domain/test/support/argumentBuilders';
import { screen } from '@testing-library/react-native';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  fillField,
  pressButton,
  pressControl,
  selectOption,
} from '../../../dev/testing/userActions';

let team;
beforeEach(() => {
  team = createTeam();
});

function renderProperties(member = team.manager) {
  return renderApp({ server: team.server, member, route: ['Properties'] });
}

function getNewestServerProperty() {
  return team.server.workspace.getWorkspaceState().properties.at(-1);
}

describe('the property list', () => {
  it('shows the unit count and active turn count of each property', async () => {
    team.createTurn();

    await renderProperties();

    expect(
      screen.getByRole('button', { name: 'Cedar Court, 120 units · 1 active turn' }),
    ).toBeOnTheScreen();
  });

  it('offers no add button to a service manager', async () => {
    await renderProperties(team.serviceManager);

    expect(screen.queryByRole('button', { name: 'Add a property' })).toBeNull();
  });
});

describe('a new property', () => {
  async function fillNewProperty(unitCount = '64') {
    await pressButton('Add a property');
    await fillField('Property name', 'Maple Row');
    await fillField('Number of units', unitCount);
  }

  it("is saved with the device's time zone", async () => {
    const { syncNow } = await renderProperties();

    await fillNewProperty();
    await pressButton('Add property');
    await syncNow();

    expect(getNewestServerProperty()).toMatchObject({
      name: 'Maple Row',
      unitCount: 64,
      timeZone: 'America/Chicago',
    });
  });

  it('gets the starter templates by default', async () => {
    await renderProperties();

    await fillNewProperty();
    await pressButton('Add property');

    expect(await screen.findByLabelText('Punch list, 40 items · 5 need a photo')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Inspection checklist, 25 items · 2 need a photo'),
    ).toBeOnTheScreen();
  });

  it("can copy another property's templates", async () => {
    team.server.applyMutation(
      team.manager,
      'createTemplateItem',
      buildChecklistItem({ propertyId: team.property.id, kind: 'punch', photoRequired: true }),
    );
    await renderProperties();

    await fillNewProperty();
    await pressButton('Checklists: Starter checklists');
    await selectOption(/^Copy from Cedar Court/);
    await pressButton('Add property');

    expect(await screen.findByLabelText('Punch list, 1 item · 1 needs a photo')).toBeOnTheScreen();
  });

  it.each([
    ['', 'This is required.'],
    ['12.5', 'Enter a whole number.'],
    ['many', 'Enter a whole number.'],
    ['100001', 'Enter 100000 or less.'],
  ])('refuses the unit count %j', async (unitCount, expectedMessage) => {
    await renderProperties();

    await fillNewProperty(unitCount);
    await pressButton('Add property');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('an existing property', () => {
  it('can opt out of stalls for future bookings', async () => {
    const { syncNow } = await renderProperties(team.serviceManager);
    await pressButton(/^Cedar Court/);

    await pressButton('Edit property');
    await pressControl('switch');
    await pressButton('Save');
    await syncNow();

    expect(getNewestServerProperty().skipsStallForFutureBookings).toBe(true);
  });

  it('takes its time zone from a list of names', async () => {
    const { syncNow } = await renderProperties();
    await pressButton(/^Cedar Court/);

    await pressButton('Edit property');
    await pressButton('Time zone: Central Time');
    await selectOption('Pacific Time');
    await pressButton('Save');
    await syncNow();

    expect(getNewestServerProperty().timeZone).toBe('America/Los_Angeles');
  });

  it('is deleted after a confirmation', async () => {
    await renderProperties();
    await pressButton(/^Cedar Court/);

    await pressButton('Delete property');
    await pressButton('Delete property');

    expect(await screen.findByText('No properties yet')).toBeOnTheScreen();
  });

  it('says how many active turns block its deletion', async () => {
    ['204', '205'].forEach((unit) => team.createTurn({ unit }));
    await renderProperties();
    await pressButton(/^Cedar Court/);

    await pressButton('Delete property');

    expect(
      screen.getByText('It has 2 active turns. Finish or cancel them first.'),
    ).toBeOnTheScreen();
  });

  it('cannot be deleted by a service manager', async () => {
    await renderProperties(team.serviceManager);

    await pressButton(/^Cedar Court/);

    expect(screen.queryByRole('button', { name: 'Delete property' })).toBeNull();
  });
});
