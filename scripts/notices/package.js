import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { compact, fontsIn, librariesOf } from './licences.js';

const BUILT = new URL('../../dist/.built/', import.meta.url);
const FONT_FOLDERS = [
  'apps/server/assets/fonts',
  'apps/mobile/src/assets/fonts',
];

const INTRODUCTION = `Third-party notices

This package holds copies of these libraries and fonts, grouped by the terms
that they share. Those that npm installs beside it carry their own licences.`;

/** Each build keeps its own list, since only the stale ones run again. */
export function recordBundledFiles(build, files) {
  mkdirSync(BUILT, { recursive: true });
  writeFileSync(
    new URL(`${build}.json`, BUILT),
    JSON.stringify(librariesOf(files)),
  );
}

/** The same, as a Vite plugin. */
export const recordLibraries = build => ({
  name: 'record-libraries',
  generateBundle: (_, bundle) =>
    recordBundledFiles(
      build,
      Object.values(bundle).flatMap(chunk => chunk.moduleIds ?? []),
    ),
});

export function writePackageNotices(builds) {
  const { works, terms } = compact([
    ...builds.flatMap(build =>
      JSON.parse(readFileSync(new URL(`${build}.json`, BUILT), 'utf8')),
    ),
    ...FONT_FOLDERS.flatMap(fontsIn),
  ]);
  const sections = terms.map((text, index) =>
    works
      .filter(work => work.terms === index)
      .map(({ name, licence, heading }) =>
        `* ${name} (${licence})\n${heading}`.trim(),
      )
      .concat(text)
      .join('\n\n'),
  );
  writeFileSync(
    'dist/THIRD-PARTY-NOTICES.txt',
    `${[INTRODUCTION, ...sections].join(`\n\n${'='.repeat(78)}\n\n`)}\n`,
  );
}
