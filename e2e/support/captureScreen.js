import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'];
const MIN_TAP_SIZE = 56;
const LAYOUT_DELAY_MS = 250;

/** Runs in the page. Returns a description of each visible control that is too small or has no label. */
function listControlFaults(minSize) {
  const roleSelectors = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'].map(
    (role) => `[role=${role}]`,
  );
  return [
    ...document.querySelectorAll(
      [...roleSelectors, 'button', 'input', 'textarea', 'select'].join(),
    ),
  ]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter(
      (control) =>
        !control.ariaLabel || Math.min(control.offsetWidth, control.offsetHeight) < minSize,
    )
    .map(
      (control) =>
        `${control.ariaLabel ?? `unlabelled ${control.tagName}`}: ${control.offsetWidth} x ${control.offsetHeight}`,
    );
}

/**
 * Saves the current screen as `screenshots/<name>.<width>.<scheme>.png` at both sizes and in both
 * themes, and asserts that every control is labelled and at least 56 pt wide and high.
 */
export async function captureScreen(page, name) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${viewport.width}.${colorScheme}.png`,
      });
    }
    expect
      .soft(
        await page.evaluate(listControlFaults, MIN_TAP_SIZE),
        `Controls of ${name} at width ${viewport.width}`,
      )
      .toEqual([]);
  }
}
