import { createStore } from 'zustand';
import { reportCrash } from 'src/device/crashReports';
import { heldReceipts, restoreReceipts } from './receiptStore';
import { secretRecord } from './secretRecord';
import { serverNow } from './serverClock';
import {
  dataOf,
  type MeterData,
  type SyncData,
  tidied,
  unsentReports,
} from './syncData';
import { SYNC_DATA_FORMAT } from './syncDataFormat';

const orNull = (syncData: SyncData) => (syncData.length > 0 ? syncData : null);

const hasGuestReceipt = ({ meterId }: MeterData) =>
  heldReceipts().some(
    ({ request, seen }) =>
      request.guest && request.meterId === meterId && !seen,
  );

/** Of a guest, nothing outlasts the receipt but proof that has yet to be sent. */
const isWorthSaving = (data: MeterData) =>
  data.ofAccount || hasGuestReceipt(data) || unsentReports(data).length > 0;

/** Proof outlives a sign-out, or the supplier would never hear that the credit arrived. */
function withoutAccount(data: MeterData): MeterData {
  if (!data.ofAccount) return data;
  if (!hasGuestReceipt(data))
    return { ...dataOf([], data.meterId), reports: unsentReports(data) };
  const tokens = data.tokens.map(({ paymentReference, ...token }) => token);
  return { ...data, ofAccount: false, tokens };
}

const ofGuests = (syncData: SyncData) =>
  syncData.map(withoutAccount).filter(isWorthSaving);

/** In the keychain, since even a report repeats its token's digits. Phones already hold this key, so it cannot be renamed. */
const saved = secretRecord<SyncData>('carried', {
  ...SYNC_DATA_FORMAT,
  // The receipts may not have been read yet, so what was a guest's is not judged here.
  guestPart: syncData =>
    orNull(
      syncData.flatMap(data => (data.ofAccount ? ofGuests([data]) : data)),
    ),
});

export const syncDataStore = createStore<{ syncData: SyncData }>(() => ({
  syncData: [],
}));

export const heldSyncData = () => syncDataStore.getState().syncData;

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
    // They say what is worth saving.
    await restoreReceipts();
    const stored = (await saved.read()) ?? [];
    const { missed } = keychain.getState();
    keychain.setState({ missed: [], holds: JSON.stringify(stored) });
    syncDataStore.setState({
      syncData: missed.reduce((all, change) => change(all), stored),
    });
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
  const before = heldSyncData();
  const after = tidied(change(before), serverNow());
  if (JSON.stringify(after) !== JSON.stringify(before))
    syncDataStore.setState({ syncData: after });
  const { missed, holds } = keychain.getState();
  if (!restored) return keychain.setState({ missed: [...missed, change] });
  const toSave = after.filter(isWorthSaving);
  const text = JSON.stringify(toSave);
  if (text === holds) return;
  keychain.setState({ holds: text });
  await saved.write(orNull(toSave)).catch(error => {
    reportCrash(error);
    keychain.setState({ holds: null });
  });
}

/** For after a receipt has changed, since receipts decide what is worth saving. */
export const saveSyncData = () => changeSyncData(syncData => syncData);

/** Forgets a meter, in memory too, unless something still needs it. */
export const releaseMeter = (meterId: string) =>
  changeSyncData(syncData =>
    syncData.filter(data => data.meterId !== meterId || isWorthSaving(data)),
  );

export const eraseAccountSyncData = () =>
  Promise.all([
    saved.eraseAccountPart().catch(reportCrash),
    changeSyncData(ofGuests),
  ]);
