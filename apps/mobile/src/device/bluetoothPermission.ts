import { PermissionsAndroid, Platform } from 'react-native';
import { SyncFailure } from './syncFailure';

const ANDROID_12 = 31;

/** Up to Android 11, a scan counts as locating the phone. */
const scanNeedsLocation = () =>
  Platform.OS === 'android' && Platform.Version < ANDROID_12;

export const permissionRefusal = () =>
  new SyncFailure(scanNeedsLocation() ? 'LocationDenied' : 'BluetoothDenied');

function androidPermissions() {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_SCAN, BLUETOOTH_CONNECT } =
    PermissionsAndroid.PERMISSIONS;
  return scanNeedsLocation()
    ? [ACCESS_FINE_LOCATION]
    : [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
}

/** Android's radio state never shows a refusal, so this is asked apart. */
export async function checkAndroidPermissions() {
  const granted = await Promise.all(
    androidPermissions().map(name => PermissionsAndroid.check(name)),
  );
  if (!granted.every(Boolean)) throw permissionRefusal();
}

/** "Never ask again" also comes from a dismissed prompt, so every try asks afresh. */
export async function askAndroidPermissions() {
  await PermissionsAndroid.requestMultiple(androidPermissions());
  await checkAndroidPermissions();
}
