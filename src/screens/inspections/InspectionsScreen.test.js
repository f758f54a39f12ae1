import { buildPropertyArgs, getRelativeDate } from '@keyturn/domain/test/support/argumentBuilders';
import { screen } from '@testing-library/react-native';
import { createInspectionScenario } from '../../../dev/testing/createInspectionScenario';
import { renderApp, waitForTransition } from '../../../dev/testing/renderApp';
import { listUnitTitles } from '../../../dev/testing/screenQueries';
import { fillField, pressButton, selectOption, selectTab } from '../../../dev/testing/userActions';

const TEMPLATE = [{ area: 'Kitchen', label: 'Oven' }];

async function renderTab(scenario, member = scenario.tech) {
  const app = await renderApp({ server: scenario.server, member });
  await selectTab('Inspections');
  await waitForTransition();
  return app;
}

describe('Inspections tab', () => {
  it('lists units that are due first and passed units last', async () => {
    const scenario = createInspectionScenario({
      turnFields: { unit: '1', readyDate: getRelativeDate(0) },
    });
    scenario.recordInspection([{ result: 'pass' }]);
    scenario.createTurn({ unit: '2', readyDate: getRelativeDate(1) });
    scenario.createTurn({ unit: '3', readyDate: getRelativeDate(0) });

    await renderTab(scenario);

    expect(listUnitTitles()).toEqual(['Unit 3', 'Unit 2', 'Unit 1']);
  });

  it('lists a unit with a draft ahead of an overdue one', async () => {
    const scenario = createInspectionScenario();
    scenario.recordInspection(TEMPLATE, { isDraft: true });
    scenario.createTurn({ unit: '1', readyDate: getRelativeDate(-1) });

    await renderTab(scenario);

    expect(listUnitTitles()).toEqual(['Unit 204', 'Unit 1']);
  });

  it.each(['2b', 'Unit 12B'])('finds unit 12B by the query "%s"', async (query) => {
    const scenario = createInspectionScenario();
    scenario.createTurn({ unit: '12B' });
    await renderTab(scenario);

    await pressButton('Search');
    await fillField('Search by unit', query);

    expect(listUnitTitles()).toEqual(['Unit 12B']);
  });

  it('filters by property', async () => {
    const scenario = createInspectionScenario();
    const property = scenario.server.applyMutation(
      scenario.manager,
      'createProperty',
      buildPropertyArgs({ name: 'Maple Row' }),
    );
    scenario.createTurn({ unit: '118', propertyId: property.id, techId: null });
    await renderTab(scenario, scenario.manager);

    await pressButton('Inspections, All properties');
    await selectOption('Maple Row');

    expect(listUnitTitles()).toEqual(['Unit 118']);
  });

  it("offers a tech no inspection of another tech's unit", async () => {
    const scenario = createInspectionScenario({ turnFields: { readyDate: getRelativeDate(0) } });
    const otherTech = scenario.server.addMember({
      role: 'Tech',
      propertyIds: [scenario.property.id],
    });

    await renderTab(scenario, otherTech);

    expect(screen.getByText('Due for inspection')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start inspection' })).toBeNull();
  });
});

describe("a turn's inspections", () => {
  it.each([
    ['Start inspection', 'final'],
    [/^Start move-out inspection/, 'moveOut'],
  ])('%s copies the template into a %s draft', async (buttonName, kind) => {
    const scenario = createInspectionScenario({ template: TEMPLATE });
    const { syncNow } = await renderTab(scenario);

    await pressButton(/^Inspections of Unit 204/);
    await pressButton(buttonName);
    await screen.findByRole('radio', { name: 'Pass: Oven' });
    await syncNow();

    expect(scenario.getTurnState().inspections).toMatchObject([{ kind, state: 'draft' }]);
  });

  it('tells a tech whom to ask when the template is empty', async () => {
    await renderTab(createInspectionScenario());

    await pressButton(/^Inspections of Unit 204/);
    await pressButton('Start inspection');

    expect(await screen.findByText(/Ask your service manager/)).toBeOnTheScreen();
  });

  it('offers a manager the editor when the template is empty', async () => {
    const scenario = createInspectionScenario();
    await renderTab(scenario, scenario.manager);

    await pressButton(/^Inspections of Unit 204/);
    await pressButton('Start inspection');

    expect(await screen.findByRole('button', { name: 'Add checklist items' })).toBeOnTheScreen();
  });

  it('offers a regional manager no new inspection', async () => {
    const scenario = createInspectionScenario({ template: TEMPLATE });
    await renderTab(scenario, scenario.regionalManager);

    await pressButton(/^Inspections of Unit 204/);
    await screen.findByText('No inspections yet');

    expect(screen.queryAllByRole('button', { name: /^Start/ })).toEqual([]);
  });
});
