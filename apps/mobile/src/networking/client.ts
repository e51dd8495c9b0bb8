import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { SERVER_TIME_HEADER } from '@smart-gas-meter/domain/wire/common';
import axios, {
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
} from 'axios';
import { buildSettings } from 'src/config/buildSettings';
import { noteServerTime } from 'src/hooks/useClock';
import { currentSession, signOut } from 'src/hooks/useSession';
import { t } from 'src/i18n';
import { showToast } from 'src/utils/toast';
import { asFailure, CallFailure } from './failure';

export const http = axios.create({
  baseURL: buildSettings.serverUrl,
  timeout: 15 * SECOND_MS,
  // A path that came from a reply must never take the session to another host.
  allowAbsoluteUrls: false,
});

function readClock(reply?: AxiosResponse) {
  const instant: unknown = reply?.headers[SERVER_TIME_HEADER];
  if (typeof instant === 'string') noteServerTime(instant);
}

async function send<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  try {
    const reply = await http.request<Reply>(request);
    readClock(reply);
    return reply.data;
  } catch (error) {
    if (isAxiosError(error)) readClock(error.response);
    throw asFailure(error);
  }
}

/** For what fetches outside axios, such as a download or an image. */
export function sessionHeaders() {
  const session = currentSession();
  if (!session) throw new CallFailure('refused', 'NotSignedIn', 401);
  return { Authorization: `Bearer ${session.token}` };
}

async function sendSignedIn<Reply>(request: AxiosRequestConfig) {
  const session = currentSession();
  const headers = { ...request.headers, ...sessionHeaders() };
  try {
    return await send<Reply>({ ...request, headers });
  } catch (error) {
    // Only the server's own word ends a session, and only the one that asked.
    if (
      asFailure(error).code === 'NotSignedIn' &&
      currentSession() === session
    ) {
      showToast(t('common.failure.signedOut'), 'notice');
      await signOut();
    }
    throw error;
  }
}

function verbs(transport: typeof send) {
  const withBody =
    (method: string) =>
    <Reply = void>(
      url: string,
      data: unknown = {},
      options?: AxiosRequestConfig,
    ) =>
      transport<Reply>({ ...options, method, url, data });
  const withoutBody =
    (method: string) =>
    <Reply = void>(url: string, options?: AxiosRequestConfig) =>
      transport<Reply>({ ...options, method, url });
  return {
    get: withoutBody('get'),
    delete: withoutBody('delete'),
    post: withBody('post'),
    patch: withBody('patch'),
  };
}

/** Carries no session, and no refusal here signs anyone out. Rejects with a CallFailure. */
export const publicApi = verbs(send);

/** Carries the session. Rejects with a CallFailure. */
export const accountApi = verbs(sendSignedIn);
