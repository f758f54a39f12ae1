import { screen, waitFor } from '@testing-library/react-native';
import { createInspectionScenario } from '../../../dev/testing/createInspectionScenario';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

const PASSED_SINK = { label: 'Sink', result: 'pass' };
const FAILED_OVEN = { label: 'Oven', result: 'fail', note: 'Grease' };
const PAST_INSTANT = '2025-03-03T16:00:00.000Z';

async function renderReport(items) {
  const scenario = createInspectionScenario();
  const params = scenario.recordInspection(items, { createdAt: PAST_INSTANT });
  const app = await renderApp({
    server: scenario.server,
    member: scenario.tech,
    route: ['Report', params],
  });
  return { ...scenario, ...app, printer: app.adapters.printer };
}

it('shares a PDF under a descriptive file name', async () => {
  const { printer } = await renderReport([FAILED_OVEN]);

  await pressButton('Share as PDF');

  await waitFor(() =>
    expect(printer.sharePdf).toHaveBeenCalledWith(
      expect.stringContaining('Grease'),
      'Cedar-Court_Unit-204_Final-inspection_2025-03-03.pdf',
    ),
  );
});

it('prints, and says so, when a photo is missing', async () => {
  const { printer } = await renderReport([{ ...FAILED_OVEN, photoCount: 1 }]);

  await pressButton('Print');

  expect(
    await screen.findByText("1 photo wasn't available when this report was made."),
  ).toBeOnTheScreen();
  expect(printer.printHtml).toHaveBeenCalledWith(expect.stringContaining('Photo not available'));
});

it('inlines a photo that was taken offline', async () => {
  const { server, tech, recordInspection } = createInspectionScenario();
  const params = recordInspection([{ ...FAILED_OVEN, photoRequired: true }], { isDraft: true });
  const { adapters } = await renderApp({
    server,
    member: tech,
    route: ['Inspection', params],
  });
  adapters.printer.encodePhoto = async () => 'data:image/jpeg;base64,AAAA';
  server.setOnline(false);

  await pressButton('Take photo: Oven');
  await pressButton('Finish inspection');
  await pressButton('Print');

  await waitFor(() =>
    expect(adapters.printer.printHtml).toHaveBeenCalledWith(
      expect.stringContaining('src="data:image/jpeg;base64,AAAA"'),
    ),
  );
});

it('shows a failure to make the PDF', async () => {
  const { printer } = await renderReport([PASSED_SINK]);
  printer.sharePdf.mockRejectedValue(new Error('No space left on device'));

  await pressButton('Share as PDF');

  expect(await screen.findByText("Couldn't make the report. Please try again.")).toBeOnTheScreen();
});

it('re-checks only the failed items', async () => {
  await renderReport([FAILED_OVEN, PASSED_SINK]);

  await pressButton('Re-check failed items');

  expect(await screen.findByText('Failed last time: Grease')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Pass: Sink');
});

it('offers no re-check once a later inspection has finished', async () => {
  const { recordInspection, syncNow } = await renderReport([FAILED_OVEN]);

  recordInspection([FAILED_OVEN]);
  await syncNow();

  expect(screen.queryByRole('button', { name: 'Re-check failed items' })).toBeNull();
});

it('downloads the report of a turn that the phone holds as a summary', async () => {
  const { server, manager, regionalManager, turn, recordInspection } = createInspectionScenario({
    turnFields: { punchItems: [] },
  });
  const params = recordInspection([PASSED_SINK], { createdAt: PAST_INSTANT });
  server.applyMutation(
    manager,
    'setTurnPhase',
    { turnId: turn.id, fromPhase: 'inspection', toPhase: 'ready' },
    PAST_INSTANT,
  );
  server.handleRoute('GET /sync', ({ memberId, query }) => {
    const page = server.workspace.pullChanges(memberId, query.since);
    const turns = query.since ? [] : [{ ...page.changes.turns[0], isSummary: true }];
    return { ...page, changes: { ...server.workspace.getWorkspaceState(), turns } };
  });

  await renderApp({ server, member: regionalManager, route: ['Report', params] });

  expect(await screen.findByText('Passed inspection')).toBeOnTheScreen();
  expect(server.requests.map(({ route }) => route)).toContain('GET /turns/:id');
});
