import { fileURLToPath } from 'node:url';

export function getImportFixturePath(name) {
  return fileURLToPath(new URL(`../../server/test/imports/fixtures/${name}`, import.meta.url));
}

export async function chooseBoardMenuItem(page, itemName, menuName = 'More options') {
  await page.getByRole('button', { name: menuName }).click();
  await page.getByRole('dialog').getByRole('button', { name: itemName }).click();
}

/** @param {string|{name: string, mimeType: string, buffer: Buffer}} file */
export async function chooseImportFile(page, file, buttonName = 'Choose a file') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(file);
}

export function buildCsvFile(lines) {
  return { name: 'move-outs.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}
