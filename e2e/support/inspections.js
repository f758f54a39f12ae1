import {
  buildInspection,
  buildTemplateMutations,
} from '@keyturn/domain/test/support/inspectionBuilders.js';
import { createNoisyPhoto } from './createNoisyPhoto.js';
import { expect } from './test.js';
import { chooseFiles, pressButton } from './userActions.js';

async function applyMutations(client, mutations) {
  const results = await client.pushMutations(mutations);
  expect(results.filter(({ status }) => status !== 'applied')).toEqual([]);
}

export function createInspectionTemplate(team, items) {
  return applyMutations(team.manager, buildTemplateMutations(team.property.id, items));
}

/** Records an inspection through the API and uploads its photos, which `page` draws. See `buildInspection`. */
export async function recordInspection({ client, page, turnId, items, ...options }) {
  const { mutations, photos } = buildInspection(turnId, items, options);
  await applyMutations(client, mutations);
  for (const [index, { id }] of photos.entries()) {
    const { buffer, name } = await createNoisyPhoto(page, index + 1);
    await client.request.post(`/evidence/${id}/photo`).attach('photo', buffer, name).expect(200);
  }
}

export function selectResult(page, result, label) {
  return page.getByRole('radio', { name: `${result}: ${label}` }).click();
}

export function openInspectionsTab(page) {
  return page.getByRole('tab', { name: 'Inspections' }).click();
}

/** Presses a button that opens the camera or the library, and hands it a photo for each of `numbers`. */
export async function pickPhotos(page, buttonName, numbers, longEdge) {
  const files = await Promise.all(
    numbers.map((number) => createNoisyPhoto(page, number, longEdge)),
  );
  await chooseFiles(page, buttonName, files);
}

/** Scrolls a virtualized list down until it renders `locator`, and brings that into view. */
export async function scrollDownTo(page, locator) {
  await page.mouse.move(8, 400);
  await expect(async () => {
    if ((await locator.count()) === 0) await page.mouse.wheel(0, 300);
    await expect(locator).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await locator.scrollIntoViewIfNeeded();
}

/** Shares the open report, and returns the page in which the browser's printer stand-in shows it. */
export async function shareReport(page) {
  const [reportPage] = await Promise.all([
    page.waitForEvent('popup', { timeout: 90_000 }),
    pressButton(page, 'Share as PDF'),
  ]);
  await reportPage.waitForURL(/^blob:/);
  return reportPage;
}
