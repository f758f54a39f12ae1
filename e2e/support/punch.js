import { pickPhotos } from './inspections.js';
import { expect } from './test.js';
import { pressButton } from './userActions.js';

export function getPunchItem(page, label) {
  return page.getByRole('checkbox', { name: label });
}

/** Completes a photo-required item with one camera photo. */
export async function completeWithPhoto(page, label) {
  await getPunchItem(page, label).click();
  await pickPhotos(page, 'Take photo', [1]);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await pressButton(page, 'Mark done');
  await expect(getPunchItem(page, label)).toBeChecked();
}
