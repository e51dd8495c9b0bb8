import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { packageFoldersOf } from '../../../scripts/notices/licences.js';
import {
  APP,
  packageFolder,
  PLATFORMS,
  reactNative,
  readJson,
  readText,
  ROOT,
  run,
  scratchFolder,
} from './tools.mjs';

const MOST_BYTECODE_MB = 7.5;

const SETTINGS = {
  APP_SERVER_URL: 'https://gas.example',
  APP_HELPLINE: '1800 555 0100',
};

/** All of our own code that a phone may carry. The prelude is Metro's. */
const PHONE_CODE =
  /^(apps\/mobile\/(src\/|App\.tsx$|index\.js$|app\.json$|__prelude__$)|packages\/domain\/src\/)/;
const NOT_FOR_PHONES =
  /\.web\.[jt]sx?$|\.test\.|standIn\b|[sS]imulated|node_modules\/(react-native-web|react-dom)\//;

const HERMESC = path.join(
  packageFolder('hermes-compiler'),
  'hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

const isStray = file =>
  NOT_FOR_PHONES.test(file) ||
  (/^(apps|packages|cli|e2e|testing)\//.test(file) &&
    !file.includes('node_modules/') &&
    !PHONE_CODE.test(file));

async function checkBundle(platform, check) {
  const folder = await scratchFolder(check);
  const bundle = path.join(folder, 'index.bundle');
  // Gradle and Xcode leave minifying to Hermes, and so does this.
  await reactNative(
    [
      ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
      ...['--dev', 'false', '--minify', 'false', '--bundle-output', bundle],
      ...['--sourcemap-output', `${bundle}.map`, '--assets-dest', folder],
    ],
    SETTINGS,
  );
  const code = readText(bundle);
  const files = readJson(`${bundle}.map`).sources.map(file =>
    path.relative(ROOT, path.resolve(APP, file)).replaceAll(path.sep, '/'),
  );

  await check.test('holds the real Bluetooth adapter and the settings', () => {
    assert.ok(files.includes('apps/mobile/src/device/radio.ts'));
    assert.ok(files.some(file => file.includes('/react-native-ble-plx/')));
    assert.ok(code.includes(SETTINGS.APP_SERVER_URL));
  });

  await check.test('holds no preview, sandbox or stand-in code', () => {
    assert.deepEqual(files.filter(isStray), []);
    assert.equal(code.match(/\/sandbox\/\w+|sandbox:phone/g), null);
  });

  await check.test('holds no library that the notices leave out', () => {
    const named = readJson('src/assets/notices.json').works.map(
      ({ name }) => name,
    );
    const unnamed = packageFoldersOf(files)
      .map(folder => readJson(ROOT, folder, 'package.json').name)
      .filter(name => !named.includes(name));
    assert.deepEqual(unnamed, []);
  });

  await check.test(`compiles to at most ${MOST_BYTECODE_MB} MB`, async () => {
    const bytecode = `${bundle}.hbc`;
    await run(HERMESC, [
      ...['-w', '-O', '-emit-binary', '-output-source-map'],
      ...['-out', bytecode, bundle],
    ]);
    const megabytes = statSync(bytecode).size / 1e6;
    check.diagnostic(`${platform} Hermes bytecode: ${megabytes.toFixed(2)} MB`);
    assert.ok(megabytes <= MOST_BYTECODE_MB, `${megabytes} MB`);
  });
}

describe('release bundles', { concurrency: true }, () => {
  for (const platform of PLATFORMS)
    test(`the ${platform} release bundle`, check =>
      checkBundle(platform, check));
});
