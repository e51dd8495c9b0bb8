import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import {
  APP,
  installed,
  nativePackages,
  PLATFORMS,
  reactNative,
  readJson,
  ROOT,
  scratchFolder,
} from './tools.mjs';

test('autolinking finds both projects and every native package', async () => {
  const { project, dependencies } = JSON.parse(await reactNative(['config']));
  assert.equal(project.android.packageName, 'com.smartgasmeter');
  assert.equal(project.ios.sourceDir, path.join(APP, 'ios'));
  assert.ok(nativePackages.includes('react-native-ble-plx'));
  for (const platform of PLATFORMS) {
    const unlinked = nativePackages.filter(
      name => !dependencies[name]?.platforms[platform],
    );
    assert.deepEqual(unlinked, [], `not linked on ${platform}`);
  }
});

test('each native package is installed once, where Gradle looks', () => {
  const places = Object.keys(readJson(ROOT, 'package-lock.json').packages);
  for (const name of [...nativePackages, 'react-native', 'react']) {
    const copies = places.filter(place =>
      place.endsWith(`node_modules/${name}`),
    );
    assert.deepEqual(copies, [`node_modules/${name}`]);
  }
});

for (const platform of PLATFORMS) {
  test(`codegen writes every package's ${platform} glue`, async check => {
    const folder = await scratchFolder(check);
    await reactNative([
      'codegen',
      '--platform',
      platform,
      '--outputPath',
      folder,
    ]);
    const written = readdirSync(folder, { recursive: true }).join('\n');
    const missing = nativePackages
      .map(name => readJson(installed(name, 'package.json')).codegenConfig)
      .filter(spec => spec && !spec.includesGeneratedCode)
      .filter(spec => !written.includes(spec.name));
    assert.deepEqual(missing, []);
  });
}
