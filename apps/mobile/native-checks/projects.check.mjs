import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { APP, readJson, readText } from './tools.mjs';

const MAIN = 'android/app/src/main';
const manifest = readText(MAIN, 'AndroidManifest.xml');
const gradle = readText('android/app/build.gradle');
const plist = readText('ios/SmartGasMeter/Info.plist');
const xcodeProject = readText('ios/SmartGasMeter.xcodeproj/project.pbxproj');

const captures = (text, pattern) =>
  Array.from(text.matchAll(pattern), match => match[1]);

const plistArray = key =>
  captures(
    plist.split(`<key>${key}</key>`)[1].split('</array>')[0],
    /<string>(.*?)<\/string>/g,
  );

test('both projects start the component that the app registers', () => {
  const name = `"${readJson('app.json').name}"`;
  const activity = readText(MAIN, 'java/com/smartgasmeter/MainActivity.kt');
  assert.ok(activity.includes(name));
  assert.ok(readText('ios/SmartGasMeter/AppDelegate.swift').includes(name));
});

test('both projects carry the version of package.json', () => {
  const { version } = readJson('package.json');
  assert.deepEqual(captures(gradle, /versionName "(.*)"/g), [version]);
  assert.deepEqual(captures(xcodeProject, /MARKETING_VERSION = (.*);/g), [
    version,
    version,
  ]);
});

test("Gradle's paths reach the hoisted packages", () => {
  const [nodeModules] = captures(gradle, /def nodeModules = file\("(.*)"\)/g);
  const paths = [
    ...captures(
      readText('android/settings.gradle'),
      /includeBuild\(.(.*?).\)/g,
    ),
    ...captures(gradle, /"\$nodeModules\/([^"%]+)/g).map(inside =>
      path.join('app', nodeModules, inside),
    ),
  ];
  assert.equal(paths.length, 6);
  assert.deepEqual(
    paths.filter(found => !existsSync(path.join(APP, 'android', found))),
    [],
  );
});

test('iOS bundles and lists every font', () => {
  const fonts = readdirSync(path.join(APP, 'src/assets/fonts')).filter(file =>
    file.endsWith('.ttf'),
  );
  assert.deepEqual(plistArray('UIAppFonts').sort(), fonts.sort());
  for (const font of fonts) {
    assert.ok(xcodeProject.includes(`${font} in Resources */,`), font);
  }
});

test('both projects declare every payment app that the app may open', () => {
  const [list] = captures(
    readText('src/topUp/checkoutLinks.ts'),
    /PAYMENT_APP_SCHEMES = \[(.*?)\]/gs,
  );
  const schemes = [...captures(list, /'(\w+)'/g), 'tel'];
  assert.deepEqual(captures(manifest, /android:scheme="(\w+)"/g), schemes);
  assert.deepEqual(plistArray('LSApplicationQueriesSchemes'), schemes);
});

test('a release has no debug key, no backup and no cleartext', () => {
  assert.doesNotMatch(gradle, /signingConfigs\.debug|debug\.keystore/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /usesCleartextTraffic="\$\{usesCleartextTraffic\}"/);
  assert.doesNotMatch(plist, /<key>NSAllows\w+<\/key>\s*<true\/>/);
});

test('no permission hides the app from a phone that lacks its hardware', () => {
  assert.deepEqual(
    captures(manifest, /"android\.hardware\.(\w+)" android:required="false"/g),
    ['bluetooth', 'bluetooth_le', 'location', 'camera'],
  );
});
