import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import {
  SERVER_TIME_HEADER,
  type RefusalBody,
} from '@smart-gas-meter/domain/wire/common';
import {
  REASON_HEADER,
  UNATTENDED_HEADER,
} from '@smart-gas-meter/domain/wire/staff';
import createClient, { type MethodResponse } from 'openapi-fetch';
import createHooks from 'openapi-react-query';
import { isAttended } from '../utils/attendance';
import { supplier } from '../utils/format';
import { session, sessionLapsed } from '../utils/kept';
import type { paths } from './openapi';

/** The server's own words, or ours if it gave none. A status of 0 means no answer. */
export class CallFailed extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }

  get isRefusal() {
    return this.status >= 400 && this.status < 500;
  }
}

const noAnswer = (status = 0) =>
  new CallFailed(
    status,
    'NoAnswer',
    'The server did not answer. Check the connection, and try again.',
  );

const REPLY_WITHIN_MS = MINUTE_MS;
const READS_ALL_THE_BOOKS = /\/backoffice\/(audit|exports|settlements)/;

async function send(request: Request): Promise<Response> {
  const token = session.get();
  if (token) request.headers.set('authorization', `Bearer ${token}`);
  // Only reads poll. A long upload goes on with nobody at the page.
  if (request.method === 'GET' && !isAttended())
    request.headers.set(UNATTENDED_HEADER, 'yes');
  const signal = READS_ALL_THE_BOOKS.test(request.url)
    ? request.signal
    : AbortSignal.any([request.signal, AbortSignal.timeout(REPLY_WITHIN_MS)]);
  const response = await fetch(request, { signal }).catch(() => {
    throw noAnswer();
  });
  const serverTime = response.headers.get(SERVER_TIME_HEADER);
  if (serverTime) supplier.clockAheadMs = Date.parse(serverTime) - Date.now();
  if (response.ok) return response;

  const body = (await response.json().catch(() => null)) as RefusalBody | null;
  if (!body?.code) throw noAnswer(response.status);
  if (body.code === 'NotBackOffice' && token === session.get()) {
    sessionLapsed.set('yes');
    session.set(null);
  }
  throw new CallFailed(response.status, body.code, body.message);
}

export const api = createClient<paths>({ fetch: send });

export const { useQuery: useApi } = createHooks(api);

/** A call that fails has thrown by then, so the data is there. */
export const dataOf = async <Data>(call: Promise<{ data?: Data }>) =>
  (await call).data as Data;

export const fetchFile = async (path: string) =>
  (await send(new Request(path))).blob().catch(() => {
    throw new Error('The file was cut short, so it was not kept. Try again.');
  });

/** For the action log, on a call whose body takes no note. */
export const because = (why: string) => ({
  [REASON_HEADER]: encodeURIComponent(why),
});

type PathsWith<Method extends string> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object>
    ? Path
    : never;
}[keyof paths];

export type Call =
  | `GET ${PathsWith<'get'>}`
  | `POST ${PathsWith<'post'>}`
  | `PATCH ${PathsWith<'patch'>}`
  | `DELETE ${PathsWith<'delete'>}`;

export type Reply<Path extends PathsWith<'get'>> = MethodResponse<
  typeof api,
  'get',
  Path
>;
