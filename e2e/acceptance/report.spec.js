import { extractImages, extractText, getDocumentProxy } from 'unpdf';
import {
  createInspectionTemplate,
  openInspectionsTab,
  pickPhotos,
  recordInspection,
  selectResult,
  shareReport,
} from '../support/inspections.js';
import { expect, test } from '../support/test.js';
import { pressButton } from '../support/userActions.js';

/** Just above the report's 900 pixels, because the browser resizes photos slowly, in JavaScript. */
const PHOTO_LONG_EDGE = 960;
const LONG_NOTE =
  'Water has lifted the finish along the back edge and the board beneath it is soft. Replace the panel, seal the joint and check the supply line again after a day. '.repeat(
    12,
  );

test('a report with 40 photos builds offline, with no split photo or blank page, under 8 MB', async ({
  team,
  openDevice,
}) => {
  test.slow();
  const labels = ['Sink cabinet', 'Countertops', 'Dishwasher', 'Flooring'];
  await createInspectionTemplate(
    team,
    labels.map((label) => ({ label })),
  );
  await team.createTurn({ punchItems: [] });
  const page = await openDevice(team.tech, { viewport: { width: 390, height: 2800 } });
  await openInspectionsTab(page);
  await pressButton(page, 'Start inspection');
  await page.context().setOffline(true);
  for (const [index, label] of labels.entries()) {
    await selectResult(page, 'Fail', label);
    await page.getByLabel(`Note: ${label}`, { exact: true }).fill(LONG_NOTE);
    const numbers = Array.from({ length: 10 }, (_value, offset) => 10 * index + offset + 1);
    await pickPhotos(page, `Choose from library: ${label}`, numbers, PHOTO_LONG_EDGE);
    await expect(page.getByRole('button', { name: 'Open photo' })).toHaveCount(10 * (index + 1), {
      timeout: 90_000,
    });
  }
  await selectResult(page, 'Pass', 'Flooring');
  await pressButton(page, 'Finish inspection');

  const reportPage = await shareReport(page);
  const bytes = await reportPage.pdf({
    format: 'Letter',
    path: test.info().outputPath('report.pdf'),
  });

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text: pageTexts } = await extractText(pdf);
  const pageImages = await Promise.all(
    pageTexts.map((_text, index) => extractImages(pdf, index + 1)),
  );
  const blankPages = pageTexts.filter(
    (text, index) => !/[a-z]/i.test(text) && pageImages[index].length === 0,
  );
  // A photo that is split is drawn on both pages, and would count twice.
  expect(pageImages.flat().length).toBe(40);
  await expect(reportPage.getByRole('img')).toHaveCount(40);
  expect(Math.max(...pageImages.flat().map(({ width }) => width))).toBe(900);
  expect(blankPages).toEqual([]);
  expect(bytes.length).toBeLessThan(8_000_000);
});

test("a manager's report holds the photos that a tech took at move-out and at the final inspection", async ({
  team,
  openDevice,
}) => {
  const turn = await team.createTurn();
  const page = await openDevice(team.manager);
  const inspection = { client: team.tech, page, turnId: turn.id };
  await recordInspection({
    ...inspection,
    kind: 'moveOut',
    items: [{ result: 'fail', photoCount: 1 }],
  });
  await recordInspection({ ...inspection, items: [{ result: 'pass', photoCount: 1 }] });
  await page.reload();
  await openInspectionsTab(page);
  await pressButton(page, /^Final inspection, Passed/);
  await expect(page.getByRole('button', { name: 'Open photo', exact: true })).toHaveCount(2);

  const reportPage = await shareReport(page);

  const getPhotoBox = (name) =>
    reportPage.getByRole('figure', { name }).getByRole('img').boundingBox();
  const moveOutBox = await getPhotoBox('At move-out');
  const finalBox = await getPhotoBox('At final inspection');
  expect(finalBox.y).toBe(moveOutBox.y);
  expect(finalBox.x).toBeGreaterThan(moveOutBox.x + moveOutBox.width);
});

test('markup in a label or a note stays text in the report', async ({ team, openDevice }) => {
  const label = '<script>document.body.remove()</script>';
  const note = `"><img src=x onerror=alert(1)> =1+1 '; -- 🚿`;
  const turn = await team.createTurn({ unit: '</title><b>4' });
  await recordInspection({
    client: team.tech,
    turnId: turn.id,
    items: [{ label, note, result: 'pass' }],
  });
  const page = await openDevice(team.manager);
  await openInspectionsTab(page);
  await pressButton(page, /^Final inspection/);

  const reportPage = await shareReport(page);

  await expect(reportPage.getByRole('heading', { level: 1 })).toHaveText('Unit </title><b>4');
  await expect(reportPage.getByText(label)).toBeVisible();
  await expect(reportPage.getByText(note)).toBeVisible();
  await expect(reportPage.locator('script, img')).toHaveCount(0);
});
