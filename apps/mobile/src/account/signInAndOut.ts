import type { SignedIn } from '@smart-gas-meter/domain/wire/account';
import { reportCrash } from 'src/device/crashReports';
import { eraseDownloads } from 'src/device/files';
import { notificationTray } from 'src/device/notifications';
import {
  eraseAccountRecords,
  hasRecordsOf,
  noteAccount,
} from 'src/stores/accountRecord';
import { erasePermissionHistory } from 'src/stores/bluetoothPermission';
import { forgetCachedResources } from 'src/stores/cachedResource';
import { forgetDrafts } from 'src/stores/complaintDrafts';
import { eraseAccountReceipts } from 'src/stores/receiptStore';
import {
  currentSession,
  eraseSavedSession,
  holdSession,
  saveSession,
} from 'src/stores/session';
import { forgetSignInCaller } from 'src/stores/signInCaller';
import { eraseAccountSyncData } from 'src/stores/syncDataStore';

/** All that must not outlive a session. One step's failure must not spare the others. */
const eraseAccountData = () =>
  Promise.all(
    [
      eraseSavedSession,
      eraseAccountRecords,
      forgetCachedResources,
      forgetDrafts,
      eraseAccountReceipts,
      eraseAccountSyncData,
      erasePermissionHistory,
      eraseDownloads,
      notificationTray.clear,
    ].map(async erase => {
      try {
        await erase();
      } catch (error) {
        reportCrash(error);
      }
    }),
  );

export async function startSession(session: SignedIn) {
  // A kill in mid sign-out, or a session that could not be read, leaves an
  // account's data behind. Only that same account may have it back.
  if (!hasRecordsOf(session.user.id)) await eraseAccountData();
  await saveSession(session);
  noteAccount(session.user.id);
  holdSession(session);
  forgetSignInCaller();
}

/** The one way out, for the button, a deleted account and an expired session alike. */
export async function signOut() {
  if (!currentSession()) return;
  holdSession(null);
  await eraseAccountData();
}
