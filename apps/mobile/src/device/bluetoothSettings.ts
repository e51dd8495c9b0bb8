import { Linking, Platform } from 'react-native';
import { openAppSettings } from './appSettings';
import { isDenial, type SyncProblem } from './syncFailure';

const ANDROID_PAGES: Partial<Record<SyncProblem, string>> = {
  RadioOff: 'android.settings.BLUETOOTH_SETTINGS',
  LocationOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** Opens the page of the phone's settings that mends a problem; null if there is none. */
export function settingsLinkFor(problem: SyncProblem) {
  if (isDenial(problem)) return openAppSettings;
  // iOS lets an app open no page but its own.
  const page = Platform.OS === 'android' && ANDROID_PAGES[problem];
  return page ? () => Linking.sendIntent(page) : null;
}
