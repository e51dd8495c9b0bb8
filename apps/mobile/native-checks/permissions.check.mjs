import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import {
  androidManifests,
  iosSources,
  privacyManifests,
} from './libraries.mjs';
import {
  ANDROID_MAIN,
  elementsOf,
  infoPlist,
  IOS_APP,
  readPlist,
} from './projectFiles.mjs';
import { APP, readText, sortedSet } from './tools.mjs';

/** Apple refuses an upload that links one of these without its text, even if it is never called. */
const PURPOSE_STRINGS = {
  // The Bluetooth library reaches CoreBluetooth through that adapter's pod.
  NSBluetoothAlwaysUsageDescription: /CBCentralManager|MultiplatformBleAdapter/,
  NSCalendarsUsageDescription: /EKEventStore/,
  NSCameraUsageDescription: /AVCaptureDevice/,
  NSContactsUsageDescription: /CNContactStore/,
  NSFaceIDUsageDescription: /\bLAContext/,
  NSHealthShareUsageDescription: /HKHealthStore/,
  NSLocationAlwaysAndWhenInUseUsageDescription: /requestAlwaysAuthorization/,
  NSLocationWhenInUseUsageDescription: /CLLocationManager/,
  NSMicrophoneUsageDescription:
    /AVMediaTypeAudio|for: \.audio|RecordPermission/,
  NSMotionUsageDescription:
    /CM(MotionActivityManager|Pedometer|Altimeter|SensorRecorder)/,
  NSPhotoLibraryAddUsageDescription:
    /ToSavedPhotosAlbum|PHAsset(Change|Creation)Request/,
  NSPhotoLibraryUsageDescription: /PHPhotoLibrary|PHAsset/,
  NSSpeechRecognitionUsageDescription: /SFSpeechRecognizer/,
  NSUserTrackingUsageDescription: /ATTrackingManager/,
};

const REQUIRED_REASON_APIS = {
  NSPrivacyAccessedAPICategoryActiveKeyboards: /activeInputModes/,
  NSPrivacyAccessedAPICategoryDiskSpace:
    /NSFileSystem(Free)?Size|[vV]olume(Available|Total)Capacity|statv?fs\(/,
  NSPrivacyAccessedAPICategoryFileTimestamp:
    /NSFileCreationDate|ModificationDate|\b[fl]?stat\(|getattrlist/,
  NSPrivacyAccessedAPICategorySystemBootTime: /systemUptime|mach_absolute_time/,
  NSPrivacyAccessedAPICategoryUserDefaults: /UserDefaults/,
};

/** Apple lets only a library give these: "I wrap this call for the app". */
const LIBRARY_ONLY_REASONS = /0A2A\.1|C56D\.1/;

/** What the app's own code would say if it came to need a permission. */
const USES = {
  ACCESS_NOTIFICATION_POLICY: /bypassDnd/,
  ACCESS_WIFI_STATE: /isWifiEnabled|\bb?ssid\b/,
  FOREGROUND_SERVICE: /ForegroundService/,
  RECEIVE_BOOT_COMPLETED: /createTriggerNotification/,
  SCHEDULE_EXACT_ALARM: /createTriggerNotification/,
  USE_BIOMETRIC:
    /ACCESS_CONTROL|getSupportedBiometryType|isPasscodeAuthAvailable/,
  VIBRATE: /\bVibration\b|vibrationPattern/,
  WRITE_EXTERNAL_STORAGE:
    /(Download|ExternalStorage)DirectoryPath|saveToPhotos/,
};

const sources = iosSources();
const libraryPrivacy = privacyManifests();
const appPrivacy = readPlist(IOS_APP, 'PrivacyInfo.xcprivacy');

const neededBySources = table =>
  Object.keys(table)
    .filter(key => sources.some(({ code }) => table[key].test(code)))
    .sort();

const missingFrom = (held, wanted) =>
  sortedSet(wanted).filter(item => !held.includes(item));

const permissionsOf = manifest =>
  ['uses-permission', 'uses-permission-sdk-23'].flatMap(tag =>
    elementsOf(manifest, tag).map(element => {
      const name = element
        .getAttribute('android:name')
        .replace('android.permission.', '');
      const isRemoved = element.getAttribute('tools:node') === 'remove';
      return { name, isRemoved, entry: `${tag} ${name}` };
    }),
  );

const appPermissions = permissionsOf(
  readText(ANDROID_MAIN, 'AndroidManifest.xml'),
);

test('iOS has the purpose strings that the libraries need, and no other', () => {
  assert.deepEqual(
    Object.keys(infoPlist)
      .filter(key => key.endsWith('UsageDescription') && infoPlist[key])
      .sort(),
    neededBySources(PURPOSE_STRINGS),
  );
});

test('the privacy manifest names each required-reason API that is linked', () => {
  assert.deepEqual(
    appPrivacy.NSPrivacyAccessedAPITypes.map(
      api => api.NSPrivacyAccessedAPIType,
    ).sort(),
    neededBySources(REQUIRED_REASON_APIS),
  );
});

test("the privacy manifest has the libraries' reasons and data, and none tracks", () => {
  const claimsOf = manifest => [
    ...(manifest.NSPrivacyAccessedAPITypes ?? []).flatMap(api =>
      api.NSPrivacyAccessedAPITypeReasons.map(
        reason => `${api.NSPrivacyAccessedAPIType} ${reason}`,
      ),
    ),
    ...(manifest.NSPrivacyCollectedDataTypes ?? []).map(
      data => data.NSPrivacyCollectedDataType,
    ),
  ];
  const wanted = libraryPrivacy
    .flatMap(claimsOf)
    .filter(claim => !LIBRARY_ONLY_REASONS.test(claim));
  assert.ok(wanted.includes('NSPrivacyAccessedAPICategoryDiskSpace E174.1'));
  assert.deepEqual(missingFrom(claimsOf(appPrivacy), wanted), []);
  assert.ok(
    ![appPrivacy, ...libraryPrivacy].some(one => one.NSPrivacyTracking),
  );
});

test('Android keeps or removes each permission that a library merges in', () => {
  const merged = androidManifests()
    .flatMap(permissionsOf)
    .map(({ entry }) => entry);
  assert.ok(merged.includes('uses-permission SCHEDULE_EXACT_ALARM'));
  assert.deepEqual(
    missingFrom(
      appPermissions.map(({ entry }) => entry),
      merged,
    ),
    [],
  );
});

test('Android keeps only the permissions that the manual explains', () => {
  const manual = readText('../../docs/phones.md');
  const unexplained = appPermissions.filter(
    ({ name, isRemoved }) => !isRemoved && !manual.includes(`\`${name}\``),
  );
  assert.deepEqual(unexplained, []);
});

test('the app uses nothing whose Android permission is removed', () => {
  const code = readdirSync(path.join(APP, 'src'), { recursive: true })
    .filter(file => /\.tsx?$/.test(file))
    .map(file => readText('src', file))
    .join('\n');
  assert.deepEqual(
    appPermissions.filter(
      ({ name, isRemoved }) => isRemoved && USES[name]?.test(code),
    ),
    [],
  );
});
