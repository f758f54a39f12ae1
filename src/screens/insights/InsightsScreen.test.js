import { screen } from '@testing-library/react-native';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp } from '../../../dev/testing/renderApp';
import { addFinishedTurn } from '../../../dev/testing/turnFixtures';
import { pressButton, selectOption } from '../../../dev/testing/userActions';

/** Opens Insights on a regional manager's phone that holds only summaries and is offline. */
async function renderInsights() {
  const team = createTeam();
  const vendorId = team.vendor.id;
  addFinishedTurn(team, { unit: '101', daysAgo: 2, dayCount: 5, vendorId });
  addFinishedTurn(team, { unit: '102', daysAgo: 40, dayCount: 8, daysLate: 2, vendorId });
  const app = await renderApp({
    server: team.server,
    member: team.regionalManager,
    route: ['Insights'],
  });
  team.server.setOnline(false);
  await app.syncNow();
  return app;
}

it.each([
  ['Median days to ready: 6.5', /^Unit 102.*8 days$/],
  ['Ready on time: 50%', /^Unit 102.*2 days late$/],
  ['Days to ready, by week', /^Unit 101.*5 days$/],
  ['Cedar Court, 6.5 days · 50% on time', /^Unit 101.*5 days$/],
  ['Brightline Painting, Late on 1 of 2 jobs', /^Unit 102.*2 days late$/],
])('opens the turns behind "%s"', async (figureName, expectedRowName) => {
  await renderInsights();

  await pressButton(figureName);

  expect(await screen.findByRole('button', { name: expectedRowName })).toBeOnTheScreen();
});

it('recomputes the figures for a shorter period', async () => {
  await renderInsights();

  await pressButton('Period and property');
  await selectOption('Last 30 days');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Ready on time: 100%' })).toBeOnTheScreen();
});

it('explains a period without ready turns', async () => {
  const { server, manager } = createTeam();

  await renderApp({ server, member: manager, route: ['Insights'] });

  expect(screen.getByText('No units became ready in this period')).toBeOnTheScreen();
});
