import { buildCompletionArgs } from '@keyturn/domain/test/support/argumentBuilders';
import { createInspectionScenario } from '../../../dev/testing/createInspectionScenario';
import { createI18n } from '../../i18n/createI18n';
import { buildReport, listReportPhotos } from './buildReport';
import { renderReportHtml } from './renderReportHtml';

const PASSED_ITEM = { area: 'Kitchen', label: 'Oven is clean', result: 'pass' };
const FAILED_ITEM = {
  area: 'Bathroom',
  label: 'Caulk is sealed',
  result: 'fail',
  note: 'Gap',
  photoCount: 2,
};
const LATE_EVENING_IN_CHICAGO = '2026-07-02T03:30:00.000Z';

function getReport(scenario, { inspectionId }, language = 'en') {
  const workspaceState = scenario.server.workspace.getWorkspaceState();
  return buildReport({
    turnState: scenario.getTurnState(),
    workspaceState,
    inspectionId,
    t: createI18n(language).t,
    language,
  });
}

function createReport(items, { language, turnFields } = {}) {
  const scenario = createInspectionScenario({ turnFields });
  return getReport(
    scenario,
    scenario.recordInspection(items, { createdAt: LATE_EVENING_IN_CHICAGO }),
    language,
  );
}

function renderHtml(report, dataUrisById = new Map()) {
  return renderReportHtml(report, { t: createI18n('en').t, dataUrisById });
}

describe('buildReport', () => {
  it("names the inspector and the time in the property's time zone", () => {
    const [inspector, finishedAt] = createReport([PASSED_ITEM]).facts;

    expect(inspector.value).toBe('Luis Ortega');
    expect(finishedAt.value).toMatch(/^Jul 1, 2026, 10:30\sPM CDT$/);
  });

  it('names the file after the property, unit, kind and local date', () => {
    expect(createReport([PASSED_ITEM]).fileName).toBe(
      'Cedar-Court_Unit-204_Final-inspection_2026-07-01.pdf',
    );
  });

  it('keeps path characters and accents out of the file name', () => {
    const report = createReport([PASSED_ITEM], { language: 'es', turnFields: { unit: '../2/B?' } });

    expect(report.fileName).toBe('Cedar-Court_Unidad-2-B_Inspeccion-final_2026-07-01.pdf');
  });

  it("uses the user's language", () => {
    expect(createReport([FAILED_ITEM], { language: 'es' })).toMatchObject({
      title: 'Informe de inspección final',
      outcome: { label: '1 punto con falla' },
    });
  });

  it("shows a failure's note and photos once, ahead of its area", () => {
    const { failures, areas } = createReport([PASSED_ITEM, FAILED_ITEM]);

    expect(failures).toMatchObject([
      { caption: 'Bathroom · On the punch list', note: 'Gap', photos: [{}, {}] },
    ]);
    expect(areas[1].items).toMatchObject([{ result: 'fail', note: '', photos: [] }]);
  });

  it('says who fixed a failure', () => {
    const scenario = createInspectionScenario({ turnFields: { punchItems: [] } });
    const params = scenario.recordInspection([FAILED_ITEM]);
    const [{ id: itemId, turnId }] = scenario.getTurnState().punchItems;
    scenario.server.applyMutation(scenario.serviceManager, 'completePunchItem', {
      turnId,
      itemId,
      reopenCount: 0,
    });

    expect(getReport(scenario, params).failures[0].caption).toContain('Fixed by Marcus Bell');
  });

  it('pairs an item with the move-out photos of the same area and label', () => {
    const scenario = createInspectionScenario();
    scenario.recordInspection([{ ...PASSED_ITEM, area: 'KITCHEN', photoCount: 2 }], {
      kind: 'moveOut',
    });
    const params = scenario.recordInspection([PASSED_ITEM, { ...PASSED_ITEM, area: 'Patio' }]);

    const { areas } = getReport(scenario, params);

    expect(areas.map(({ items }) => items[0].moveOutPhotos.length)).toEqual([2, 0]);
  });

  it('does not compare a move-out report with itself', () => {
    const scenario = createInspectionScenario();
    const params = scenario.recordInspection([FAILED_ITEM], { kind: 'moveOut' });

    expect(getReport(scenario, params).failures[0].moveOutPhotos).toEqual([]);
  });

  it('lists only the punch items that were closed with a reason', () => {
    const scenario = createInspectionScenario();
    const { server, tech, turn } = scenario;
    const evidence = {
      id: 'reason-1',
      type: 'reason',
      reasonCode: 'notAccessible',
      note: 'Locked',
    };
    server.applyMutation(tech, 'completePunchItem', buildCompletionArgs(turn, 0));
    server.applyMutation(tech, 'completePunchItem', buildCompletionArgs(turn, 1, { evidence }));

    const { exceptions } = getReport(scenario, scenario.recordInspection([PASSED_ITEM]));

    expect(exceptions).toMatchObject([
      { label: 'Check under sink for leaks', note: 'Not accessible: Locked' },
    ]);
  });
});

describe('renderReportHtml', () => {
  it('leads with the failures', () => {
    const page = renderHtml(createReport([PASSED_ITEM, FAILED_ITEM]));

    expect(page.match(/<h2>.*?<\/h2>/g)).toEqual([
      '<h2>Failed items</h2>',
      '<h2>All results by area</h2>',
    ]);
  });

  it('inlines an available photo and says where one is missing', () => {
    const report = createReport([FAILED_ITEM]);
    const [photo] = listReportPhotos(report);

    const page = renderHtml(report, new Map([[photo.id, 'data:image/jpeg;base64,AAAA']]));

    expect(page.match(/<img src="[^"]*"/g)).toEqual(['<img src="data:image/jpeg;base64,AAAA"']);
    expect(page.match(/Photo not available/g)).toHaveLength(1);
  });

  it("escapes users' text", () => {
    const text = '<script>';
    const page = renderHtml(
      createReport([{ area: text, label: text, note: text, result: 'fail' }], {
        turnFields: { unit: text },
      }),
    );

    expect(page).not.toContain('<script>');
    expect(page).toContain('&lt;script&gt;');
  });
});
