import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import typescript from 'typescript';
import { fontsIn, librariesOf } from './licences.js';

const APP = fileURLToPath(new URL('../../apps/mobile/', import.meta.url));

/** Metro and Babel put these in a bundle, though no source imports them. */
const ADDED_BY_TOOLS = [
  '@babel/runtime/helpers/interopRequireDefault',
  '@react-native/js-polyfills/console.js',
  'metro-runtime/src/polyfills/require.js',
];
const NOT_IMPORTED_WHOLE = /^(@smart-gas-meter\/|@babel\/runtime$)/;

/** Inside `try`, esbuild passes over an optional library that is not installed. */
const requiring = names =>
  names
    .map(name => `try { require(${JSON.stringify(name)}) } catch {}`)
    .join('\n');

/** esbuild cannot parse React Native's Flow, and only the imports matter here. */
const importsOnly = {
  name: 'imports-only',
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.[cm]?[jt]sx?$/ }, ({ path }) => {
      const { importedFiles } = typescript.preProcessFile(
        readFileSync(path, 'utf8'),
        true,
        true,
      );
      return { contents: requiring(importedFiles.map(file => file.fileName)) };
    }),
};

async function filesReached(libraries, platform) {
  const { metafile } = await build({
    stdin: { contents: requiring(libraries), resolveDir: APP },
    absWorkingDir: APP,
    bundle: true,
    write: false,
    metafile: true,
    logLevel: 'error',
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
    resolveExtensions: ['.js', '.jsx', '.json', '.ts', '.tsx'].flatMap(ending =>
      [`.${platform}`, '.native', ''].map(kind => kind + ending),
    ),
    loader: { '.png': 'empty' },
    plugins: [importsOnly],
  });
  return Object.keys(metafile.inputs).map(file => APP + file);
}

/**
 * Follows imports from the app's dependencies as Metro would, in seconds where
 * Metro takes minutes. The release bundles' check holds the result against Metro's.
 */
export async function worksOnPhones() {
  const { dependencies } = JSON.parse(
    readFileSync(join(APP, 'package.json'), 'utf8'),
  );
  const libraries = Object.keys(dependencies)
    .filter(name => !NOT_IMPORTED_WHOLE.test(name))
    .concat(ADDED_BY_TOOLS);
  const files = await Promise.all(
    ['android', 'ios'].map(platform => filesReached(libraries, platform)),
  );
  return [
    ...librariesOf(files.flat().sort()),
    ...fontsIn(join(APP, 'src/assets/fonts')),
  ];
}
