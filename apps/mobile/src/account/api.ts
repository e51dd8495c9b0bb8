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
import { signOut } from './signInAndOut';

export function requireSession() {
  const session = currentSession();
  if (!session) throw new CallFailure('refused', 'NotSignedIn', 401);
  return session;
}

async function sendSignedIn<Reply>(request: AxiosRequestConfig) {
  const session = requireSession();
  const headers = { ...request.headers, ...sessionHeaders(session) };
  try {
    return await sendRequest<Reply>({ ...request, headers }, noteServerTime);
  } catch (error) {
    // Only the server's own word ends a session, and only the one that asked.
    if (
      asFailure(error).code === 'NotSignedIn' &&
      currentSession() === session
    ) {
      flashMessage(t('common.failure.signedOut'), 'notice');
      await signOut();
    }
    throw error;
  }
}

/** Carries no session, and no refusal here signs anyone out. Rejects with a CallFailure. */
export const publicApi = createApi('public', request =>
  sendRequest(request, noteServerTime),
);

/** Carries the session. Rejects with a CallFailure. */
export const accountApi = createApi('account', sendSignedIn);
