import { reportCrash } from 'src/device/crashReports';
import { asFailure, deleteAccount, revokeSession } from 'src/networking';
import { secretRecord } from 'src/stores/secretRecord';
import { currentSession } from 'src/stores/session';
import {
  accountApi,
  askedToDelete,
  closeEndedSession,
  publicApi,
  requireSession,
} from './api';
import { signOut } from './signInAndOut';

/** The tokens of sessions that this phone has left, until the server has ended them. */
const leftSessions = secretRecord<string[]>('leftSessions');

async function endOnServer(token: string) {
  const isEnded = await revokeSession(publicApi, token).then(
    () => true,
    (error: unknown) => asFailure(error).code === 'NotSignedIn',
  );
  if (!isEnded) return;
  await leftSessions.update(tokens => {
    const rest = tokens?.filter(other => other !== token);
    return rest?.length ? rest : null;
  });
}

export async function endLeftSessions() {
  try {
    for (const token of (await leftSessions.read()) ?? [])
      await endOnServer(token);
  } catch (error) {
    reportCrash(error);
  }
}

/** Leaving never waits for the server. */
export function endSessionOnServer(token: string) {
  leftSessions
    .update(tokens => [...(tokens ?? []), token])
    .finally(() => endOnServer(token))
    .catch(reportCrash);
}

export async function leaveAccount() {
  const token = currentSession()?.token;
  if (!token) return;
  endSessionOnServer(token);
  await signOut();
}

export async function deleteOwnAccount() {
  const session = requireSession();
  askedToDelete.add(session);
  await deleteAccount(accountApi);
  await closeEndedSession(session);
}
