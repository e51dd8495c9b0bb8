import type { SignedIn } from '@smart-gas-meter/domain/wire/account';
import { reportCrash } from 'src/device/crashReports';
import { eraseDownloads } from 'src/device/files';
import { notificationTray } from 'src/device/notifications';
import {
  eraseAccountRecords,
  hasRecordsOf,
  noteAccount,
  unsentRecordNames,
} from 'src/stores/accountRecord';
import { erasePermissionHistory } from 'src/stores/bluetoothPermission';
import { forgetCachedResources } from 'src/stores/cachedResource';
import {
  closeUnsent,
  leftUnsent,
  noteLeftUnsent,
} from 'src/stores/complaintDrafts';
import { eraseAccountReceipts } from 'src/stores/receiptStore';
import {
  currentSession,
  eraseSavedSession,
  holdSession,
  saveSession,
} from 'src/stores/session';
import { forgetSignInCaller } from 'src/stores/signInCaller';
import { eraseAccountSyncData } from 'src/stores/syncDataStore';
import { eraseStoredRecords } from 'src/utils/records';

/** All that must not outlive a session. One step's failure must not spare the others. */
const eraseAccountData = () =>
  Promise.all(
    [
      eraseSavedSession,
      eraseAccountRecords,
      forgetCachedResources,
      closeUnsent,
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
  leftUnsent.erase();
}

async function endSession() {
  holdSession(null);
  await eraseAccountData();
}

/** For the button and a deleted account, where the customer was warned of what is unsent. */
export async function signOut() {
  const session = currentSession();
  if (!session) return;
  eraseStoredRecords(unsentRecordNames(session.user.id));
  await endSession();
}

/** For a session that the server has ended. Unsent complaints wait for the same account. */
export function lapseSession() {
  noteLeftUnsent();
  return endSession();
}
