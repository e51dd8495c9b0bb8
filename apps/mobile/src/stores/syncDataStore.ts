import { createStore } from 'zustand';
import { reportCrash } from 'src/device/crashReports';
import { joinLists } from 'src/utils/recordFormat';
import { secretRecord } from './secretRecord';
import { serverNow } from './serverClock';
import {
  NO_SYNC_DATA,
  type SyncData,
  without,
  withoutOldReports,
} from './syncData';

const orNull = (syncData: SyncData) =>
  syncData.tokens.length + syncData.reports.length > 0 ? syncData : null;

const ofGuests = (syncData: SyncData) =>
  without(syncData, item => item.guestPaymentId === null);

/** Reports go in the keychain too: each repeats its token's digits. Phones already hold this key, so it cannot be renamed. */
const saved = secretRecord<SyncData>('carried', {
  join: (earlier, later) => ({
    tokens: joinLists(
      earlier.tokens,
      later.tokens,
      held => `${held.creditToken.id}/${held.guestPaymentId}`,
    ),
    reports: joinLists(
      earlier.reports,
      later.reports,
      ({ exchange }) => exchange.report,
    ),
  }),
  guestPart: syncData => orNull(ofGuests(syncData)),
});

export const syncDataStore = createStore<SyncData>(() => NO_SYNC_DATA);

type Change = (syncData: SyncData) => SyncData;

interface KeychainState {
  reading: Promise<boolean> | null;
  /** Made while it could not be read, and made again to what it turns out to hold. */
  missed: Change[];
  /** What it holds, as JSON; null if that is not known. */
  holds: string | null;
}

const keychain = createStore<KeychainState>(() => ({
  reading: null,
  missed: [],
  holds: null,
}));

async function readKeychain() {
  try {
    const stored = (await saved.read()) ?? NO_SYNC_DATA;
    const { missed } = keychain.getState();
    keychain.setState({ missed: [], holds: JSON.stringify(stored) });
    syncDataStore.setState(missed.reduce((all, change) => change(all), stored));
    return true;
  } catch (error) {
    reportCrash(error);
    keychain.setState({ reading: null });
    return false;
  }
}

/** False if the keychain could not be read; the next call tries again. */
export function restoreSyncData() {
  const reading = keychain.getState().reading ?? readKeychain();
  keychain.setState({ reading });
  return reading;
}

/**
 * Resolves once the change is saved. A keychain that fails does not stop a
 * sync: the next change, even an empty one, saves all that it has missed.
 */
export async function changeSyncData(change: Change) {
  const restored = await restoreSyncData();
  const before = syncDataStore.getState();
  const after = withoutOldReports(change(before), serverNow());
  const text = JSON.stringify(after);
  if (text !== JSON.stringify(before)) syncDataStore.setState(after);
  const { missed, holds } = keychain.getState();
  if (!restored) return keychain.setState({ missed: [...missed, change] });
  if (text === holds) return;
  keychain.setState({ holds: text });
  await saved.write(orNull(after)).catch(error => {
    reportCrash(error);
    keychain.setState({ holds: null });
  });
}

export const forgetGuestSync = (paymentId: string) =>
  changeSyncData(syncData =>
    without(syncData, item => item.guestPaymentId === paymentId),
  );

export const eraseAccountSyncData = () =>
  Promise.all([
    saved.eraseAccountPart().catch(reportCrash),
    changeSyncData(ofGuests),
  ]);
