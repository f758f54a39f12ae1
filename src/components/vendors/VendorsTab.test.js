import { buildVendorArgs, getRelativeDate } from '@keyturn/domain/test/support/argumentBuilders';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderTurnDetail } from '../../../dev/testing/renderApp';
import { assignVendor, flagStalls } from '../../../dev/testing/turnFixtures';
import { fillField, pressButton, selectOption } from '../../../dev/testing/userActions';

let team;
let turn;

beforeEach(() => {
  team = createTeam();
  turn = team.createTurn();
});

function openVendorsTab(member = team.serviceManager) {
  return renderTurnDetail(team, member, turn, 'vendors');
}

const listAssignments = () => team.server.workspace.getTurnState(turn.id).vendorAssignments;

function addContactDetails() {
  const fields = { phone: '(312) 555-0142', contactEmail: 'jobs@example.com' };
  team.server.applyMutation(team.manager, 'updateVendor', { vendorId: team.vendor.id, fields });
}

describe('assigning', () => {
  it('assigns a vendor to a trade with a date and a scope', async () => {
    const { syncNow } = await openVendorsTab();

    await pressButton('Assign Paint');
    await pressButton('Vendor: Choose');
    await selectOption('Brightline Painting, Paint');
    await selectOption('Scheduled date: +3 days');
    await fillField('Scope of work', 'Two coats');
    await pressButton('Assign');
    await syncNow();

    expect(listAssignments()).toMatchObject([
      {
        vendorId: team.vendor.id,
        trade: 'paint',
        scheduledDate: getRelativeDate(3),
        note: 'Two coats',
      },
    ]);
  });

  it('requires a vendor', async () => {
    await openVendorsTab();

    await pressButton('Assign Paint');
    await pressButton('Assign');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  it('adds a vendor to the directory while assigning', async () => {
    await openVendorsTab();

    await pressButton('Assign Pest');
    await pressButton('Vendor: Choose');
    await pressButton('New vendor');
    await fillField('Company name', 'Metro Pest');
    await pressButton('Save vendor');
    await pressButton('Assign');

    expect(
      await screen.findByRole('button', { name: 'Metro Pest, Pest · No date yet, Not contacted' }),
    ).toBeOnTheScreen();
  });

  it("gives a second assignment the chosen vendor's trade", async () => {
    assignVendor(team, turn);
    const { syncNow } = await openVendorsTab();

    await pressButton('Assign a vendor');
    await pressButton('Vendor: Choose');
    await selectOption('Brightline Painting, Paint');
    await pressButton('Assign');
    await syncNow();

    expect(listAssignments()).toMatchObject([{ trade: 'paint' }, { trade: 'paint' }]);
  });

  it.each([
    [-3, /before the move-out/],
    [6, /after the ready date/],
  ])('warns about a visit %d days from today', async (dayCount, expectedWarning) => {
    assignVendor(team, turn, { scheduledDate: getRelativeDate(dayCount) });

    await openVendorsTab();

    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  });
});

describe('changing an assignment', () => {
  it('steps the status forward', async () => {
    assignVendor(team, turn);
    await openVendorsTab();

    await pressButton('Mark contacted, Brightline Painting');

    await waitFor(() => expect(listAssignments()).toMatchObject([{ status: 'contacted' }]));
  });

  it('undoes a step', async () => {
    assignVendor(team, turn);
    await openVendorsTab();

    await pressButton('Mark contacted, Brightline Painting');
    await pressButton('Undo');

    expect(await screen.findByText('Mark contacted')).toBeOnTheScreen();
  });

  it('steps the status back', async () => {
    assignVendor(team, turn, { status: 'completed' });
    await openVendorsTab();

    await pressButton(/^Brightline Painting/);
    await pressButton('Step back to “Confirmed”');

    expect(await screen.findByText('Mark completed')).toBeOnTheScreen();
  });

  it('keeps a date that another member set while the scope was being edited', async () => {
    const { id: assignmentId } = assignVendor(team, turn);
    const { syncNow } = await openVendorsTab();
    await pressButton(/^Brightline Painting/);
    await pressButton('Change date or scope');
    const fields = { scheduledDate: '2031-03-04' };
    team.server.applyMutation(team.manager, 'updateVendorAssignment', {
      turnId: turn.id,
      assignmentId,
      fields,
    });
    await syncNow();

    await fillField('Scope of work', 'Ceilings too');
    await pressButton('Save');
    await syncNow();

    expect(listAssignments()).toMatchObject([
      { scheduledDate: '2031-03-04', note: 'Ceilings too' },
    ]);
  });

  it('replaces a vendor and carries the scope over', async () => {
    assignVendor(team, turn, { status: 'confirmed', note: 'Two coats' });
    const { id: vendorId } = team.server.applyMutation(
      team.manager,
      'createVendor',
      buildVendorArgs({ name: 'Apex Paint' }),
    );
    const { syncNow } = await openVendorsTab();

    await pressButton(/^Brightline Painting/);
    await pressButton('Replace vendor');
    await pressButton('Vendor: Choose');
    await selectOption('Apex Paint, Paint');
    await pressButton('Replace');
    await syncNow();

    expect(listAssignments()).toMatchObject([
      { deleted: true },
      { vendorId, status: 'notContacted', note: 'Two coats', deleted: false },
    ]);
  });

  it('offers Assign again after the vendor is removed', async () => {
    assignVendor(team, turn);
    await openVendorsTab();

    await pressButton(/^Brightline Painting/);
    await pressButton('Remove from this unit');
    await pressButton('Remove');

    expect(await screen.findByRole('button', { name: 'Assign Paint' })).toBeOnTheScreen();
  });
});

describe('stalls', () => {
  it('shows a stall that only the device has evaluated', async () => {
    assignVendor(team, turn, { status: 'contacted', ageHours: 73 });

    await openVendorsTab();

    expect(screen.getByText('No update for 3 days')).toBeOnTheScreen();
  });

  it('shows a stall that only the server has flagged', async () => {
    assignVendor(team, turn, { status: 'contacted' });
    flagStalls(team, turn, 49);

    await openVendorsTab();

    expect(screen.getByText('No update for 2 days')).toBeOnTheScreen();
  });

  it('names the date that a confirmed vendor missed', async () => {
    assignVendor(team, turn, { status: 'confirmed', scheduledDate: '2024-01-12' });

    await openVendorsTab();

    expect(screen.getByText('Missed Jan 12, 2024')).toBeOnTheScreen();
  });

  it('shows no stall on a cancelled turn', async () => {
    assignVendor(team, turn, { status: 'contacted', ageHours: 73 });
    flagStalls(team, turn);
    team.server.applyMutation(team.manager, 'cancelTurn', { turnId: turn.id });

    await openVendorsTab();

    expect(screen.getByText('Brightline Painting')).toBeOnTheScreen();
    expect(screen.queryByText('Stalled')).toBeNull();
  });
});

describe('contacting', () => {
  it.each([
    ['Call', 'tel:3125550142'],
    ['Text', 'sms:3125550142'],
    ['E-mail', 'mailto:jobs@example.com'],
  ])('%s opens %s', async (method, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    addContactDetails();
    assignVendor(team, turn);
    await openVendorsTab(team.tech);

    await pressButton(`${method} Brightline Painting`);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  it("offers E-mail in a manager's menu when Call and Text fill the row", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true).mockClear();
    addContactDetails();
    assignVendor(team, turn);
    await openVendorsTab();

    await pressButton(/^Brightline Painting/);
    await pressButton('E-mail, jobs@example.com');

    expect(openUrl).toHaveBeenCalledWith('mailto:jobs@example.com');
  });

  it('shows the number when the device cannot call', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler for scheme tel'));
    addContactDetails();
    assignVendor(team, turn);
    await openVendorsTab();

    await pressButton('Call Brightline Painting');

    expect(await screen.findByText(/Reach them at \(312\) 555-0142/)).toBeOnTheScreen();
  });
});

describe('access', () => {
  const WRITE_CONTROL_PATTERN = /^(Assign|Mark contacted|Brightline)/;

  it('gives a Tech no control that changes an assignment', async () => {
    assignVendor(team, turn);

    await openVendorsTab(team.tech);

    expect(screen.getByText('Brightline Painting')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: WRITE_CONTROL_PATTERN })).toBeNull();
  });

  it('gives an SM no such control in a read-only workspace', async () => {
    assignVendor(team, turn);
    team.server.updateWorkspace({ subscriptionState: 'lapsed' });

    await openVendorsTab();

    expect(screen.getByText('Brightline Painting')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: WRITE_CONTROL_PATTERN })).toBeNull();
  });
});
