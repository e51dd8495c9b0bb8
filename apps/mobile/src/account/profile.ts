import type { SettingsChange } from '@smart-gas-meter/domain/wire/account';
import {
  changeSettings,
  fetchSettings,
  fetchUser,
  revokeSession,
} from 'src/networking';
import { cachedResource } from 'src/stores/cachedResource';
import { accountApi } from './api';
import { linkedMeters } from './linkedMeters';
import { signOut } from './signInAndOut';

export const accountUser = cachedResource('user', () => fetchUser(accountApi));

export const accountSettings = cachedResource('settings', () =>
  fetchSettings(accountApi),
);

export async function saveSettings(change: SettingsChange) {
  accountSettings().put(await changeSettings(accountApi, change));
  // A meter's status follows the threshold.
  void linkedMeters().refresh();
}

/** Leaving never waits for the server: with no connection, the erased session lapses there unused. */
export function leaveAccount() {
  revokeSession(accountApi).catch(() => undefined);
  return signOut();
}
