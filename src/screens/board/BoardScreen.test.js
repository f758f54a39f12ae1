import { HOUR_MS } from '@keyturn/domain';
import {
  buildAssignmentArgs,
  buildCompletionArgs,
  buildPropertyArgs,
  getRelativeDate,
} from '@keyturn/domain/test/support/argumentBuilders';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createMemoryServer } from '../../../dev/memoryServer/createMemoryServer';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp } from '../../../dev/testing/renderApp';
import { listUnitTitles } from '../../../dev/testing/screenQueries';
import {
  fillField,
  pressButton,
  pressCheckbox,
  selectOption,
} from '../../../dev/testing/userActions';

let team;
beforeEach(() => {
  team = createTeam();
});

function renderBoard(member = team.manager) {
  return renderApp({ server: team.server, member });
}

describe('a Board card', () => {
  function assignPainter(fields, createdAt) {
    const args = buildAssignmentArgs({
      turnId: team.createTurn().id,
      vendorId: team.vendor.id,
      ...fields,
    });
    team.server.applyMutation(team.manager, 'assignVendor', args, createdAt);
  }

  it('names the unit, property, phase, days left, tech and progress', async () => {
    team.server.applyMutation(
      team.tech,
      'completePunchItem',
      buildCompletionArgs(team.createTurn(), 0),
    );

    await renderBoard();

    expect(screen.getByRole('button', { name: /^Unit 204/ })).toHaveAccessibleName(
      'Unit 204, Cedar Court, In progress, 5 days left, Luis Ortega, 1 of 2 items done',
    );
  });

  it.each([
    ['2 days overdue', { readyDate: getRelativeDate(-2) }],
    ['Due today', { readyDate: getRelativeDate(0) }],
    ['Move-in at risk', { moveInDate: getRelativeDate(5) }],
    ['Occupied until', { moveOutDate: getRelativeDate(1) }],
    ['Unassigned', { techId: null }],
  ])('reads "%s" when that applies', async (expectedText, fields) => {
    team.createTurn(fields);

    await renderBoard();

    expect(screen.getByRole('button', { name: /^Unit 204/ })).toHaveAccessibleName(
      new RegExp(expectedText),
    );
  });

  it('tags a vendor with no update for 49 hours as stalled', async () => {
    assignPainter({}, new Date(Date.now() - 49 * HOUR_MS).toISOString());

    await renderBoard();

    expect(screen.getByText('Paint stalled')).toBeOnTheScreen();
  });

  it('tags a vendor who is due today', async () => {
    assignPainter({ scheduledDate: getRelativeDate(0) });

    await renderBoard();

    expect(screen.getByText('Paint today')).toBeOnTheScreen();
  });

  it('tags a pending extension request', async () => {
    team.server.applyMutation(team.tech, 'requestExtension', {
      id: 'request',
      turnId: team.createTurn().id,
      proposedDate: getRelativeDate(9),
      reason: 'Parts are late',
    });

    await renderBoard();

    expect(screen.getByText('Extension pending')).toBeOnTheScreen();
  });

  it('tags both active turns of one unit as duplicates', async () => {
    ['204', '204', '205'].forEach((unit) => team.createTurn({ unit }));

    await renderBoard();

    expect(screen.getAllByText('Duplicate unit')).toHaveLength(2);
  });

  it('is rendered only near the viewport in a list of 600', async () => {
    for (let unit = 1; unit <= 600; unit += 1) team.createTurn({ unit: String(unit) });

    await renderBoard();

    expect(screen.getByRole('radio', { name: 'All 600' })).toBeOnTheScreen();
    expect(listUnitTitles().length).toBeLessThan(100);
  });
});

describe('the Board filters', () => {
  beforeEach(() => {
    const { id: propertyId } = team.server.applyMutation(
      team.manager,
      'createProperty',
      buildPropertyArgs({ name: 'Maple Row' }),
    );
    team.createTurn({ unit: '101', techId: null, readyDate: getRelativeDate(0) });
    team.createTurn({ unit: '305', techId: null, propertyId });
    team.server.applyMutation(
      team.tech,
      'completePunchItem',
      buildCompletionArgs(team.createTurn({ unit: '204' }), 0),
    );
  });

  it('show the turns of the selected urgency tile', async () => {
    await renderBoard();

    await pressCheckbox('On track: 2');

    expect(listUnitTitles().sort()).toEqual(['Unit 204', 'Unit 305']);
  });

  it('show the turns of the selected phase', async () => {
    await renderBoard();

    await selectOption('In progress');

    expect(listUnitTitles()).toEqual(['Unit 204']);
  });

  it('show the turns of the selected property', async () => {
    await renderBoard();

    await pressButton('Board, All properties');
    await selectOption('Maple Row');

    expect(listUnitTitles()).toEqual(['Unit 305']);
  });

  it('start on the own turns of a tech', async () => {
    await renderBoard(team.tech);

    expect(listUnitTitles()).toEqual(['Unit 204']);
  });

  it('do not limit a search', async () => {
    await renderBoard(team.tech);

    await pressButton('Search');
    await fillField('Search by unit', 'unit 10');

    expect(listUnitTitles()).toEqual(['Unit 101']);
  });

  it('can be cleared from the no-match state', async () => {
    await renderBoard();
    await selectOption('Inspection');

    await pressButton('Show all turns');

    expect(listUnitTitles()).toHaveLength(3);
  });

  it('apply to the make-ready sheet', async () => {
    const { adapters } = await renderBoard();
    await selectOption('In progress');

    await pressButton('More options');
    await pressButton(/^Print make-ready sheet/);

    const [[html]] = adapters.printer.printHtml.mock.calls;
    expect(html).toContain('Cedar Court');
    expect(html).not.toContain('Maple Row');
  });
});

describe('the Board controls', () => {
  beforeEach(() => {
    team.createTurn();
  });

  it('offer a new turn to a service manager', async () => {
    await renderBoard(team.serviceManager);

    expect(screen.getByRole('button', { name: 'New turn' })).toBeOnTheScreen();
  });

  it.each(['tech', 'regionalManager'])('offer no new turn to a %s', async (memberName) => {
    await renderBoard(team[memberName]);

    expect(screen.queryByRole('button', { name: 'New turn' })).toBeNull();
  });

  it('offer no new turn in a read-only workspace', async () => {
    team.server.updateWorkspace({ subscriptionState: 'lapsed' });

    await renderBoard();

    expect(screen.queryByRole('button', { name: 'New turn' })).toBeNull();
  });

  if (Platform.OS === 'android') {
    it('close the search on the hardware back button', async () => {
      await renderBoard();
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      await pressButton('Search');
      const [, pressBackButton] = addEventListener.mock.lastCall;

      await act(async () => pressBackButton());

      expect(screen.queryByLabelText('Search by unit')).toBeNull();
    });
  }

  it('give a tech the schedule in place of the menu', async () => {
    await renderBoard(team.tech);

    expect(screen.getByRole('button', { name: 'Schedule' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'More options' })).toBeNull();
  });

  it('give a regional manager a menu without Import', async () => {
    await renderBoard(team.regionalManager);

    await pressButton('More options');

    expect(screen.getByRole('button', { name: 'Insights' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });
});

describe('the Board before the first turn', () => {
  it.each([
    ['PM', 'Add your first property'],
    ['SM', 'No properties yet'],
  ])('without a property shows the %s "%s"', async (role, expectedText) => {
    const server = createMemoryServer();

    await renderApp({ server, member: server.addMember({ role }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['manager', 'Start your first turn'],
    ['serviceManager', 'Review the checklists'],
    ['tech', 'No active turns'],
  ])('with a property shows the %s "%s"', async (memberName, expectedText) => {
    await renderBoard(team[memberName]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
