import type { SignedIn } from '@smart-gas-meter/domain/wire/account';
import type { AxiosRequestConfig } from 'axios';
import { t } from 'src/i18n';
import {
  asFailure,
  CallFailure,
  createApi,
  sendRequest,
  sessionHeaders,
} from 'src/networking';
import { noteServerTime } from 'src/stores/serverClock';
import { currentSession } from 'src/stores/session';
import { flashMessage } from 'src/utils/toast';
import { lapseSession, signOut } from './signInAndOut';

export const notSignedIn = () => new CallFailure('refused', 'NotSignedIn', 401);

export function requireSession() {
  const session = currentSession();
  if (!session) throw notSignedIn();
  return session;
}

/** If one of these sessions is found to have ended, its deletion went through and only the reply was lost. */
export const askedToDelete = new WeakSet<SignedIn>();

export function closeEndedSession(session: SignedIn) {
  if (askedToDelete.has(session)) {
    flashMessage(t('accounts.settings.deleted'));
    return signOut();
  }
  flashMessage(t('common.failure.signedOut'), 'notice');
  return lapseSession();
}

async function sendSignedIn<Reply>(request: AxiosRequestConfig) {
  const session = requireSession();
  const headers = { ...request.headers, ...sessionHeaders(session) };
  const reply = sendRequest<Reply>({ ...request, headers }, noteServerTime);
  const failure = await reply.then(() => null, asFailure);
  // A reply that outlived its session must not reach whoever has the phone now.
  if (currentSession() !== session) throw notSignedIn();
  // Only the server's own word ends a session.
  if (failure?.code === 'NotSignedIn') await closeEndedSession(session);
  return reply;
}

/** Carries no session, and no refusal here signs anyone out. Rejects with a CallFailure. */
export const publicApi = createApi('public', request =>
  sendRequest(request, noteServerTime),
);

/** Carries the session. Rejects with a CallFailure. */
export const accountApi = createApi('account', sendSignedIn);
