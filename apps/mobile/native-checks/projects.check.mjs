import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { iosSources } from './libraries.mjs';
import {
  ANDROID_MAIN,
  infoPlist,
  IOS_APP,
  xcodeProject,
} from './projectFiles.mjs';
import { APP, captures, readJson, readText, sortedSet } from './tools.mjs';

const manifest = readText(ANDROID_MAIN, 'AndroidManifest.xml');
const gradle = readText('android/app/build.gradle');
const appDelegate = readText(IOS_APP, 'AppDelegate.swift');
const sceneDelegate = readText(IOS_APP, 'SceneDelegate.swift');

test('both projects start the component that the app registers', () => {
  const name = `"${readJson('app.json').name}"`;
  const activity = readText(
    ANDROID_MAIN,
    'java/com/smartgasmeter/MainActivity.kt',
  );
  assert.ok(activity.includes(name));
  assert.ok(sceneDelegate.includes(name));
});

test('iOS makes its window from a scene, and takes links there', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
  assert.deepEqual(
    UISceneConfigurations.UIWindowSceneSessionRoleApplication.map(
      scene => scene.UISceneDelegateClassName,
    ),
    ['$(PRODUCT_MODULE_NAME).SceneDelegate'],
  );
  assert.ok(xcodeProject.includes('SceneDelegate.swift in Sources */,'));
  assert.match(sceneDelegate, /UIWindow\(windowScene:/);
  assert.match(sceneDelegate, /func scene\(.*openURLContexts/);
  assert.match(sceneDelegate, /func scene\(.*continue/);
  assert.doesNotMatch(appDelegate, /UIWindow\(|startReactNative/);
});

test("code that asks the app's delegate for the window gets the scene's", () => {
  const asking = iosSources().filter(({ code }) =>
    /delegate\W{1,4}window\b/i.test(code),
  );
  // Read a newcomer's code: the window is nil until the scene connects.
  assert.deepEqual(sortedSet(asking.map(({ library }) => library)), [
    'react-native',
    'react-native-reanimated',
  ]);
  assert.match(appDelegate, /var window: UIWindow\?/);
  assert.match(sceneDelegate, /app\.window = window.*startReactNative/s);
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
  assert.deepEqual(infoPlist.UIAppFonts.sort(), fonts.sort());
  for (const font of fonts) {
    assert.ok(xcodeProject.includes(`${font} in Resources */,`), font);
  }
});

test('both projects declare every payment app that the app may open', () => {
  const [list] = captures(
    readText('src/device/checkoutLinks.ts'),
    /PAYMENT_APP_SCHEMES = \[(.*?)\]/gs,
  );
  const schemes = [...captures(list, /'(\w+)'/g), 'tel'];
  assert.deepEqual(captures(manifest, /android:scheme="(\w+)"/g), schemes);
  assert.deepEqual(infoPlist.LSApplicationQueriesSchemes, schemes);
});

test('a release has no debug key, no backup and no cleartext', () => {
  assert.doesNotMatch(gradle, /signingConfigs\.debug|debug\.keystore/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /usesCleartextTraffic="\$\{usesCleartextTraffic\}"/);
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('no permission hides the app from a phone that lacks its hardware', () => {
  assert.deepEqual(
    captures(manifest, /"android\.hardware\.(\w+)" android:required="false"/g),
    ['bluetooth', 'bluetooth_le', 'location', 'camera'],
  );
});
