import { getRelativeDate } from '@keyturn/domain/test/support/argumentBuilders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp } from '../../../dev/testing/renderApp';
import { assignVendor, flagStalls } from '../../../dev/testing/turnFixtures';
import { fillField, pressButton, selectOption } from '../../../dev/testing/userActions';

let team;
let turn;

beforeEach(() => {
  team = createTeam();
  turn = team.createTurn({ accessNote: 'Lockbox 4417', readyDate: '2099-03-02' });
});

const findButton = (name) => screen.findByRole('button', { name });
const applyAsManager = (type, args) => team.server.applyMutation(team.manager, type, args);

describe('the vendor directory', () => {
  const openDirectory = () =>
    renderApp({ server: team.server, member: team.serviceManager, route: ['Vendors'] });

  it('adds a vendor', async () => {
    await openDirectory();

    await pressButton('Add a vendor');
    await fillField('Company name', 'Metro Pest');
    await fillField('Phone (optional)', '312-555-0100');
    await pressButton('Trade: Choose');
    await selectOption('Pest');
    await pressButton('Save vendor');

    expect(await findButton('Metro Pest, 312-555-0100')).toBeOnTheScreen();
  });

  it.each([
    ['jobs@example.com', 'jobs@example.com'],
    ['jobs at example', 'Enter an e-mail address like name@example.com.'],
  ])('after saving the address "%s" shows "%s"', async (address, expectedText) => {
    await openDirectory();

    await pressButton(/^Brightline Painting/);
    await pressButton('Edit vendor');
    await fillField('E-mail (optional)', address);
    await pressButton('Save vendor');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("counts a vendor's open and stalled jobs", async () => {
    assignVendor(team, turn);
    assignVendor(team, turn, { ageHours: 49 });
    assignVendor(team, turn, { status: 'completed' });

    await openDirectory();

    expect(await findButton(/2 open jobs, 1 stalled$/)).toBeOnTheScreen();
  });

  it("opens the Schedule on a vendor's visits", async () => {
    assignVendor(team, turn, { scheduledDate: getRelativeDate(1) });
    await openDirectory();

    await pressButton(/^Brightline Painting/);
    await pressButton('See their schedule');

    expect(await screen.findByText(/^Unit 204/)).toHaveTextContent('Unit 204 · Paint');
  });

  it('removes a vendor after a confirmation', async () => {
    await openDirectory();

    await pressButton(/^Brightline Painting/);
    await pressButton('Remove from directory');
    await pressButton('Remove');

    expect(await screen.findByText('No vendors yet')).toBeOnTheScreen();
  });
});

describe("a Vendor's Board", () => {
  const openBoard = () => renderApp({ server: team.server, member: team.vendorMember });
  const listUnits = () => screen.getAllByText(/^Unit /).map(({ props }) => props.children);

  it('lists open jobs by date, with unscheduled ones last', async () => {
    assignVendor(team, turn);
    assignVendor(team, team.createTurn({ unit: '310' }), { scheduledDate: getRelativeDate(3) });
    assignVendor(team, team.createTurn({ unit: '412' }), { scheduledDate: getRelativeDate(1) });
    assignVendor(team, team.createTurn({ unit: '118' }), { status: 'completed' });

    await openBoard();

    expect(listUnits()).toEqual(['Unit 412', 'Unit 310', 'Unit 204']);
  });

  it('lists the job of a cancelled turn as finished', async () => {
    assignVendor(team, turn, { status: 'confirmed' });
    applyAsManager('cancelTurn', { turnId: turn.id });
    await openBoard();

    await selectOption('Finished 1');

    expect(await findButton(/^Unit 204.*Cancelled$/)).toBeOnTheScreen();
  });

  it('never calls the Vendor stalled', async () => {
    assignVendor(team, turn, { status: 'contacted', ageHours: 49 });
    flagStalls(team, turn);

    await openBoard();

    expect(screen.getByText('To confirm')).toBeOnTheScreen();
    expect(screen.queryByText(/stalled/i)).toBeNull();
  });
});

describe("a Vendor's job", () => {
  const openJob = () =>
    renderApp({
      server: team.server,
      member: team.vendorMember,
      route: ['VendorJob', { turnId: turn.id }],
    });

  it('shows the address, the access note and the scope', async () => {
    applyAsManager('updateProperty', {
      propertyId: team.property.id,
      fields: { address: '4100 N Cedar Ave' },
    });
    assignVendor(team, turn, { note: 'Two coats' });

    await openJob();

    expect(screen.getByText('4100 N Cedar Ave')).toBeOnTheScreen();
    expect(screen.getByText('Lockbox 4417')).toBeOnTheScreen();
    expect(screen.getByText('Two coats')).toBeOnTheScreen();
  });

  it('steps once for a double tap', async () => {
    assignVendor(team, turn);
    await openJob();
    const button = await findButton("I've seen this job");

    await act(async () => fireEvent.press(button));
    await act(async () => fireEvent.press(button));

    expect(await screen.findByText('To confirm')).toBeOnTheScreen();
  });

  it('confirms the visit', async () => {
    assignVendor(team, turn, { status: 'contacted' });
    await openJob();

    await pressButton("Confirm I'll be there");

    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  });

  it('completes the job after a confirmation', async () => {
    assignVendor(team, turn, { status: 'confirmed' });
    await openJob();

    await pressButton('Mark job done');
    await pressButton("Yes, it's done");

    await waitFor(() =>
      expect(team.server.workspace.getTurnState(turn.id).vendorAssignments).toMatchObject([
        { status: 'completed' },
      ]),
    );
  });

  it('shows a change of the ready date with its reason', async () => {
    assignVendor(team, turn);
    applyAsManager('updateTurn', {
      turnId: turn.id,
      fields: { readyDate: '2099-03-05' },
      reason: 'Wet subfloor',
    });

    await openJob();

    expect(screen.getByText('Ready date: Mar 2, 2099 → Mar 5, 2099')).toBeOnTheScreen();
    expect(screen.getByText('Wet subfloor')).toBeOnTheScreen();
  });

  it('shows a change of the visit date', async () => {
    const { id: assignmentId } = assignVendor(team, turn);
    applyAsManager('updateVendorAssignment', {
      turnId: turn.id,
      assignmentId,
      fields: { scheduledDate: '2099-03-01' },
    });

    await openJob();

    expect(screen.getByText('Your visit: No date → Mar 1, 2099')).toBeOnTheScreen();
  });

  it('switches between two jobs in one unit', async () => {
    assignVendor(team, turn, { scheduledDate: getRelativeDate(1) });
    assignVendor(team, turn, { trade: 'other', note: 'Patch the drywall' });
    await openJob();

    await selectOption('Other · No date');

    expect(screen.getByText('Patch the drywall')).toBeOnTheScreen();
  });

  it('says so when the job is removed while it is open', async () => {
    const { id: assignmentId } = assignVendor(team, turn);
    const { syncNow } = await openJob();

    applyAsManager('removeVendorAssignment', { turnId: turn.id, assignmentId });
    await syncNow();

    expect(screen.getByText('This is no longer available')).toBeOnTheScreen();
  });
});
