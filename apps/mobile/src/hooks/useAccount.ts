import type { SettingsChange } from '@smart-gas-meter/domain/wire/account';
import { create } from 'zustand';
import {
  changeSettings,
  fetchSettings,
  fetchUser,
  revokeSession,
} from 'src/networking/account';
import { cachedResource } from './cachedResource';
import { linkedMeters } from './useMeters';
import { signOut } from './useSession';

export const accountUser = cachedResource('user', fetchUser);

export const accountSettings = cachedResource('settings', fetchSettings);

/** True from a sign-in until Meters has seen whether there is a meter to show. */
export const useJustSignedIn = create(() => false);

export async function saveSettings(change: SettingsChange) {
  accountSettings().put(await changeSettings(change));
  // A meter's status follows the threshold.
  void linkedMeters().refresh();
}

/** Leaving never waits for the server: with no connection, the erased session lapses there unused. */
export function leaveAccount() {
  revokeSession().catch(() => undefined);
  return signOut();
}
