import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const THEMES = ['light', 'dark'];
const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** Long enough for a screen's entrance, whose half-faded text would fail a contrast check. */
const ENTRANCE_MS = 700;

async function accessibilityFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_AA)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) =>
        `${id}: ${failureSummary} ${html.slice(0, 300)}`,
    ),
  );
}

/** Holds the page to WCAG AA in both themes. With SCREENSHOT_DIR set, it also saves their pictures there. */
export async function inspectLooks(page, name) {
  await page.waitForTimeout(ENTRANCE_MS);
  for (const theme of THEMES) {
    await page.emulateMedia({ colorScheme: theme });
    await page.evaluate(
      'new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done)))',
    );
    const folder = process.env.SCREENSHOT_DIR;
    if (folder)
      await page.screenshot({ path: join(folder, `${name}-${theme}.png`) });
    expect
      .soft(await accessibilityFaults(page), `${name}, ${theme}`)
      .toEqual([]);
  }
}
