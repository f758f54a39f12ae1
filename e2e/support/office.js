import { fileURLToPath } from 'node:url';
import { chooseFiles } from './userActions.js';

export function getImportFixturePath(name) {
  return fileURLToPath(new URL(`../../server/test/imports/fixtures/${name}`, import.meta.url));
}

export async function chooseBoardMenuItem(page, itemName, menuName = 'More options') {
  await page.getByRole('button', { name: menuName }).click();
  await page.getByRole('dialog').getByRole('button', { name: itemName }).click();
}

/** @param {string|{name: string, mimeType: string, buffer: Buffer}} file */
export function chooseImportFile(page, file, buttonName = 'Choose a file') {
  return chooseFiles(page, buttonName, file);
}

export function buildCsvFile(lines) {
  return { name: 'move-outs.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}
