/** @param {string|RegExp} name A string must equal the whole accessible name. */
export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** @param {string|RegExp} name A string may be any part of the accessible name. */
export function selectOption(page, name) {
  return page.getByRole('radio', { name }).click();
}

/** @param {string|RegExp} name A string may be any part of the accessible name. */
export function selectTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Fills the fields of the top screen or sheet. @param {Record<string, string>} textsByLabel */
export async function fillFields(page, textsByLabel) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

/** Presses the part of the backdrop that the open sheet leaves uncovered. */
export function closeSheet(page) {
  return page.getByRole('button', { name: /^(Close|Cerrar)$/ }).click({ position: { x: 8, y: 8 } });
}

/** Presses a button that opens a file picker, and selects `files`: Playwright paths or payloads. */
export async function chooseFiles(page, buttonName, files) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(files);
}
