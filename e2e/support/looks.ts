import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';

const AXE = readFileSync(
  createRequire(import.meta.url).resolve('axe-core/axe.min.js'),
  'utf8',
);
const FRAME_WAIT_MS = 2_000;

/** A theme changes colours only, so the second is held only to the rules about colour. */
const RULES_BY_THEME = {
  light: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  dark: ['color-contrast', 'link-in-text-block'],
};

/** Waits for fonts, and for text to stop moving and fading. What has no text may pulse for ever. */
const settle = page =>
  page.evaluate(async () => {
    const STILL_FRAMES = 4;
    const MOST_FRAMES = 300;
    const pose = () =>
      [...document.body.querySelectorAll('*')]
        .filter(element => element.textContent)
        .map(element => {
          const { x, y, width } = element.getBoundingClientRect();
          const { opacity, color, backgroundColor } = getComputedStyle(element);
          const place = [x, y, width].map(Math.round);
          return [place, opacity, color, backgroundColor];
        })
        .join();
    await document.fonts.ready;
    let last;
    for (let frame = 0, still = 0; frame < MOST_FRAMES; frame++) {
      await new Promise(requestAnimationFrame);
      const now = pose();
      still = now === last ? still + 1 : 0;
      if (still === STILL_FRAMES) return;
      last = now;
    }
  });

async function addAxe(frame) {
  if (await frame.evaluate(() => 'axe' in window)) return;
  await frame.evaluate(
    `${AXE}; axe.configure({ allowedOrigins: ['<unsafe_all_origins>'] })`,
  );
}

/** A frame whose page is held back never answers, and one that is closing refuses. */
const addAxeIfShown = frame =>
  Promise.race([addAxe(frame).catch(() => {}), sleep(FRAME_WAIT_MS)]);

async function accessibilityFaults(page, runOnly) {
  const main = page.mainFrame();
  const inner = page.frames().filter(frame => frame !== main && frame.url());
  await Promise.all([addAxe(main), ...inner.map(addAxeIfShown)]);
  return page.evaluate(
    async options => {
      const { violations } = await window.axe.run(options);
      return violations.flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html, failureSummary }) =>
            `${id}: ${failureSummary} ${html.slice(0, 300)}`,
        ),
      );
    },
    { runOnly, resultTypes: ['violations'], preload: false },
  );
}

/** Rejects if a file is missing, which a browser hides by drawing in another font. */
export const poppinsWeights = page =>
  page.evaluate(() =>
    Promise.all(
      [...document.fonts]
        .filter(({ family }) => family === 'Poppins')
        .map(async font => (await font.load()).weight),
    ),
  );

/** Holds the page to WCAG AA in both themes. With SCREENSHOT_DIR set, it also saves their pictures there. */
export async function inspectLooks(page, name) {
  for (const [theme, rules] of Object.entries(RULES_BY_THEME)) {
    await page.emulateMedia({ colorScheme: theme });
    await settle(page);
    const folder = process.env.SCREENSHOT_DIR;
    if (folder)
      await page.screenshot({ path: join(folder, `${name}-${theme}.png`) });
    expect
      .soft(await accessibilityFaults(page, rules), `${name}, ${theme}`)
      .toEqual([]);
  }
}
