import type { SettingsChange } from '@smart-gas-meter/domain/wire/account';
import {
  changeSettings,
  fetchOfferedMeters,
  fetchSettings,
  fetchUser,
} from 'src/networking';
import { cachedResource } from 'src/stores/cachedResource';
import { accountApi } from './api';
import { linkedMeters } from './linkedMeters';

export const accountUser = cachedResource('user', () => fetchUser(accountApi));

export const accountSettings = cachedResource('settings', () =>
  fetchSettings(accountApi),
);

export async function saveSettings(change: SettingsChange) {
  accountSettings().put(await changeSettings(accountApi, change));
  // A meter's status follows the threshold.
  void linkedMeters().refresh();
}

export const offeredMeters = cachedResource('offeredMeters', () =>
  fetchOfferedMeters(accountApi),
);
