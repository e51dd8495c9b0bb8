import { reportCrash } from 'src/device/crashReports';
import { hasRecordsOf, noteAccount } from 'src/stores/accountRecord';
import {
  currentSession,
  eraseSavedSession,
  holdSession,
} from 'src/stores/session';
import { endSessionOnServer } from './leaving';

/**
 * An iPhone's keychain outlives the app and MMKV does not, so a session with no
 * record in MMKV is an earlier install's. Only the session goes: receipts,
 * waiting tokens and unsent reports stay.
 */
export async function endSessionOfEarlierInstall() {
  const session = currentSession();
  if (!session || hasRecordsOf(session.user.id)) return;
  holdSession(null);
  endSessionOnServer(session.token);
  // Noted any sooner, a session that failed to erase would open at the next launch.
  await eraseSavedSession().then(
    () => noteAccount(session.user.id),
    reportCrash,
  );
}
