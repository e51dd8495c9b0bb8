import { PermissionsAndroid, Platform } from 'react-native';
import { createStore } from 'zustand';
import { currentSession, eraseAtSignOut } from 'src/hooks/useSession';
import { SyncFailure } from 'src/sync/meterLink';
import { storedRecord } from 'src/utils/records';

const ANDROID_12 = 31;

const askedBefore = storedRecord<true>('bluetoothAsked', 1);
const askedSinceLaunch = createStore(() => false);
eraseAtSignOut(askedBefore.erase);

/** Neither system tells "refused" from "never asked" without raising its prompt. */
export const wasPermissionAsked = () =>
  askedSinceLaunch.getState() || askedBefore.read() !== null;

/** A guest leaves nothing on the phone, so theirs lasts only for this launch. */
export function notePermissionAsked() {
  askedSinceLaunch.setState(true, true);
  if (currentSession()) askedBefore.write(true);
}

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
