import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { SignedIn } from '@smart-gas-meter/domain/wire/account';
import { SERVER_TIME_HEADER } from '@smart-gas-meter/domain/wire/common';
import axios, {
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
} from 'axios';
import { buildSettings } from 'src/config/buildSettings';
import { asFailure } from './failure';

export const http = axios.create({
  baseURL: buildSettings.serverUrl,
  timeout: 15 * SECOND_MS,
  // A path that came from a reply must never take the session to another host.
  allowAbsoluteUrls: false,
});

export const sessionHeaders = ({ token }: Pick<SignedIn, 'token'>) => ({
  Authorization: `Bearer ${token}`,
});

/** Rejects with a CallFailure. Even a refusal tells the server's time. */
export async function sendRequest<Reply>(
  request: AxiosRequestConfig,
  onServerTime: (instant: string) => void,
): Promise<Reply> {
  function readClock(reply?: AxiosResponse) {
    const instant: unknown = reply?.headers[SERVER_TIME_HEADER];
    if (typeof instant === 'string') onServerTime(instant);
  }
  try {
    const reply = await http.request<Reply>(request);
    readClock(reply);
    return reply.data;
  } catch (error) {
    if (isAxiosError(error)) readClock(error.response);
    throw asFailure(error);
  }
}

/** What each endpoint is called through. `access` lets the compiler refuse the wrong one. */
export function createApi<Access extends 'public' | 'account'>(
  access: Access,
  transport: <Reply>(request: AxiosRequestConfig) => Promise<Reply>,
) {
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
    access,
    get: withoutBody('get'),
    delete: withoutBody('delete'),
    post: withBody('post'),
    patch: withBody('patch'),
  };
}

export type PublicApi = ReturnType<typeof createApi<'public'>>;
export type AccountApi = ReturnType<typeof createApi<'account'>>;
