import { DAY_MS } from '@keyturn/domain';
import {
  buildAssignmentArgs,
  buildChecklistItem,
  buildCompletionArgs,
  buildPhotoEvidence,
  buildTurnArgs,
  getRelativeDate,
} from '@keyturn/domain/test/support/argumentBuilders.js';
import { addMember } from '../../server/test/support/workspaces.js';
import { captureScreen } from '../support/captureScreen.js';
import { createNoisyPhoto } from '../support/createNoisyPhoto.js';
import { pickPhotos, recordInspection } from '../support/inspections.js';
import { completeWithPhoto, getPunchItem } from '../support/punch.js';
import { expect, test } from '../support/test.js';
import { chooseFiles, closeSheet, pressButton } from '../support/userActions.js';

const CORRUPT_PHOTO = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };

const ITEMS = [
  { label: 'Clean oven and drip pans', photoRequired: true },
  { label: 'Run the disposal' },
  { label: 'Check under sink for leaks', photoRequired: true },
  { label: 'Tighten cabinet hinges' },
  { area: 'Hallway', label: 'Check attic hatch', photoRequired: true },
  {
    area: 'Hallway',
    label: 'Replace the smoke and CO alarm batteries and write the date on each cover',
    photoRequired: true,
  },
];

/** Creates the turn two days ago, so that it precedes the rest of its activity. */
async function createTurn({ manager, property, tech }, overrides) {
  const punchItems = ITEMS.map((item, order) => buildChecklistItem({ ...item, order }));
  const args = buildTurnArgs({
    propertyId: property.id,
    techId: tech.member.id,
    punchItems,
    ...overrides,
  });
  const createdAt = new Date(Date.now() - 2 * DAY_MS).toISOString();
  await manager.pushMutations([{ type: 'createTurn', args, createdAt }]);
  return args;
}

async function recordYesterday({ serviceManager, vendor }, turnId) {
  const createdAt = new Date(Date.now() - DAY_MS).toISOString();
  const assignment = buildAssignmentArgs({
    turnId,
    vendorId: vendor.id,
    scheduledDate: getRelativeDate(1),
  });
  const edit = {
    turnId,
    fields: { readyDate: getRelativeDate(6) },
    reason: 'Subfloor under the dishwasher is still wet.',
  };
  await serviceManager.pushMutations([
    { type: 'assignVendor', args: assignment, createdAt },
    { type: 'updateTurn', args: edit, createdAt },
  ]);
}

/** Completes the oven with two uploaded photos, which `page` draws, and the hatch with a reason. */
async function recordWork({ tech }, turn, page) {
  const reason = { id: `${turn.id}-reason`, type: 'reason', reasonCode: 'notAccessible' };
  await tech.applyMutation('completePunchItem', buildCompletionArgs(turn, 4, { evidence: reason }));
  for (const [index, note] of ['Replaced both front drip pans.', ''].entries()) {
    const evidence = buildPhotoEvidence({ note });
    const { buffer, name } = await createNoisyPhoto(page, index + 2);
    await tech.applyMutation('completePunchItem', buildCompletionArgs(turn, 0, { evidence }));
    await tech.request
      .post(`/evidence/${evidence.id}/photo`)
      .attach('photo', buffer, name)
      .expect(200);
  }
}

test('the punch list and Evidence sheet of a tech', async ({ team, openDevice }) => {
  const turn = await createTurn(team, { accessNote: 'Lockbox 4471' });
  const page = await openDevice(team.tech);
  await recordWork(team, turn, page);
  await pressButton(page, /^Unit 204/);
  await expect(page.getByRole('button', { name: 'Open photo', exact: true })).toBeVisible();
  await captureScreen(page, 'punch/list');

  await getPunchItem(page, 'Check under sink').click();
  await captureScreen(page, 'punch/evidence');
  await page.getByLabel('Preset reason').selectOption('Other');
  await pressButton(page, 'Mark done');
  await captureScreen(page, 'punch/evidence-error');
  await chooseFiles(page, 'Choose from library', CORRUPT_PHOTO);
  await expect(page.getByText(/^Those photos couldn't be opened/)).toBeVisible();
  await captureScreen(page, 'punch/evidence-failure');
  await pickPhotos(page, 'Choose from library', [4, 5]);
  await expect(page.getByRole('button', { name: 'Remove photo 2' })).toBeVisible();
  await captureScreen(page, 'punch/evidence-photos');

  await page.context().setOffline(true);
  await pressButton(page, 'Mark done');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'punch/offline');
  await pressButton(page, 'Add punch item');
  await captureScreen(page, 'punch/add-item');
});

test('the item sheet, photo viewer and activity of a manager', async ({ team, openDevice }) => {
  const turn = await createTurn(team);
  const page = await openDevice(team.serviceManager);
  await recordYesterday(team, turn.id);
  await recordWork(team, turn, page);
  await pressButton(page, /^Unit 204/);
  await expect(page.getByRole('button', { name: 'Open photo', exact: true })).toBeVisible();
  await captureScreen(page, 'punch/manager');

  await getPunchItem(page, 'Clean oven').click();
  await captureScreen(page, 'punch/item');
  await page.getByRole('button', { name: 'Open photo' }).first().click();
  const photo = page.getByAltText('Full-size photo').first();
  await expect(photo).toBeVisible();
  await captureScreen(page, 'photos/viewer');
  await page.mouse.dblclick(195, 400, { delay: 40 });
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(390);
  await pressButton(page, 'Close');
  await pressButton(page, 'Remove from this unit');
  await captureScreen(page, 'punch/remove');
  await pressButton(page, 'Cancel');

  await page.getByRole('tab', { name: 'Activity' }).click();
  await captureScreen(page, 'activity/feed');
});

test('rework items and activity in Spanish', async ({ team, openDevice }) => {
  const turn = await team.createTurn({ punchItems: [] });
  const page = await openDevice(team.tech, { locale: 'es-US' });
  await pressButton(page, /^Unidad 204/);
  await captureScreen(page, 'punch/empty-es');

  const failure = {
    area: 'Baño',
    label: 'El sellador de la tina está limpio',
    photoRequired: true,
    result: 'fail',
    note: 'Hay una grieta en la pared del fondo.',
    photoCount: 2,
  };
  await recordInspection({ client: team.serviceManager, page, turnId: turn.id, items: [failure] });
  await expect(page.getByRole('button', { name: 'Abrir foto', exact: true })).toHaveCount(2);
  await captureScreen(page, 'punch/rework-es');
  await getPunchItem(page, failure.label).click();
  await captureScreen(page, 'punch/evidence-es');
  await closeSheet(page);
  await page.getByRole('tab', { name: 'Actividad' }).click();
  await captureScreen(page, 'activity/feed-es');
});

test('locked punch lists', async ({ server, team, openDevice }) => {
  const turn = await createTurn(team);
  await team.tech.applyMutation(
    'completePunchItem',
    buildCompletionArgs(turn, 0, { evidence: buildPhotoEvidence() }),
  );
  const otherTech = await addMember(server, team.manager, {
    role: 'Tech',
    propertyIds: [team.property.id],
  });
  const page = await openDevice(otherTech);
  await page.getByLabel(/^Mine/).click();
  await pressButton(page, /^Unit 204/);
  await captureScreen(page, 'punch/other-tech');

  await team.manager.applyMutation('cancelTurn', { turnId: turn.id });
  await team.manager.request
    .post(`/dev/workspaces/${otherTech.member.workspaceId}/subscription?state=lapsed`)
    .expect(204);
  await expect(page.getByRole('button', { name: /^Read-only/ })).toBeVisible();
  await captureScreen(page, 'punch/cancelled-read-only');

  await pressButton(page, 'Open photo, Upload pending');
  await captureScreen(page, 'photos/upload-pending');
});

test('pending changes', async ({ team, openDevice }) => {
  const turn = await createTurn(team);
  const page = await openDevice(team.tech);
  await page.route('**/evidence/*/photo', (route) => route.fulfill({ status: 413 }));
  await pressButton(page, /^Unit 204/);
  await page.context().setOffline(true);
  await completeWithPhoto(page, 'Clean oven');
  await pressButton(page, 'Add punch item');
  await page.getByRole('textbox', { name: 'Item' }).fill('Patch the closet wall');
  await page.getByRole('textbox', { name: 'Area' }).fill('Bedroom');
  await pressButton(page, 'Add item');
  await page.getByRole('tab', { name: 'Activity' }).click();
  await page.getByLabel('Add a comment').fill('Subfloor under the dishwasher is still wet.');
  await pressButton(page, 'Send comment');
  await pressButton(page, 'Offline – 3 changes pending');
  await captureScreen(page, 'pending/queued');

  await team.manager.applyMutation('cancelTurn', { turnId: turn.id });
  await page.context().setOffline(false);
  await expect(page.getByText("2 changes weren't accepted")).toBeVisible();
  await captureScreen(page, 'pending/rejected');

  await pressButton(page, 'Discard all');
  await captureScreen(page, 'pending/discard');
  await pressButton(page, 'Discard all');
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await captureScreen(page, 'pending/empty');

  await pressButton(page, 'Back');
  await captureScreen(page, 'activity/discarded-photo');
  await pressButton(page, 'Open photo, Photo was never uploaded');
  await captureScreen(page, 'photos/discarded');
});
