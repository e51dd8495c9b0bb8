import type { Page, RefusalBody } from '@smart-gas-meter/domain/wire/common';
import { REASON_HEADER } from '@smart-gas-meter/domain/wire/staff';
import { CommandError } from '../commandError';

const REPLY_TIMEOUT_MS = 300_000;

let reason = '';

/** Goes with every later call, for the action log. */
export function giveReason(why: string): void {
  reason = why;
}

function connection() {
  const { SERVER_URL, PORT, BACKOFFICE_KEY } = process.env;
  const server = SERVER_URL || `http://127.0.0.1:${PORT || 3000}`;
  if (!/^https?:\/\//.test(server) || !URL.canParse(server)) {
    throw new CommandError(
      'SERVER_URL must be an address such as https://gas.example.',
    );
  }
  if (!BACKOFFICE_KEY)
    throw new CommandError("Set BACKOFFICE_KEY to the server's key.");
  return { server: server.replace(/\/+$/, ''), key: BACKOFFICE_KEY };
}

/** Calls the API at SERVER_URL. A refusal ends the command with the server's own words. */
export async function backOfficeResponse(
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE',
  path: string,
  body?: unknown,
): Promise<Response> {
  const { server, key } = connection();
  const response = await fetch(server + path, {
    method,
    headers: {
      'authorization': `Bearer ${key}`,
      'content-type': 'application/json',
      [REASON_HEADER]: encodeURIComponent(reason),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(REPLY_TIMEOUT_MS),
  }).catch(() => {
    throw new CommandError(
      `No answer from ${server}. Check SERVER_URL, and that the server is running.`,
    );
  });
  if (response.ok) return response;
  const refusal = (await response
    .json()
    .catch(() => null)) as RefusalBody | null;
  throw new CommandError(
    printable(refusal?.message ?? `The server answered ${response.status}.`),
  );
}

export async function callBackOffice<Reply>(
  ...call: Parameters<typeof backOfficeResponse>
): Promise<Reply> {
  const response = await backOfficeResponse(...call);
  return (response.status === 204 ? undefined : await response.json()) as Reply;
}

/** Up to `most` items of a paged list. */
export async function listFromBackOffice<Item>(
  path: string,
  query: Record<string, string | undefined> = {},
  most = Infinity,
): Promise<Item[]> {
  const search = new URLSearchParams({ limit: String(Math.min(most, 200)) });
  for (const [name, value] of Object.entries(query))
    if (value !== undefined) search.set(name, value);
  const items: Item[] = [];
  for (;;) {
    const page = await callBackOffice<Page<Item>>('GET', `${path}?${search}`);
    items.push(...page.items);
    if (!page.nextCursor || items.length >= most) return items.slice(0, most);
    search.set('cursor', page.nextCursor);
  }
}

/** People's text must not move the cursor or reorder the line. */
export const printable = (text: string) =>
  text.replace(/[\p{Cc}\u2028-\u202e\u2066-\u2069]+/gu, ' ');

type Cell = string | number | boolean | null | undefined;

/** Aligned columns, headed by the first row's keys. */
export function printTable(rows: Record<string, Cell>[], whenEmpty: string) {
  const [first] = rows;
  if (!first) return console.log(whenEmpty);
  const headings = Object.keys(first);
  const lines = [
    headings,
    ...rows.map(row => headings.map(key => printable(String(row[key] ?? '')))),
  ];
  const widths = headings.map((_, column) =>
    lines.reduce((most, line) => Math.max(most, line[column]?.length ?? 0), 0),
  );
  for (const line of lines) {
    const cells = line.map((cell, column) => cell.padEnd(widths[column] ?? 0));
    console.log(cells.join('  ').trimEnd());
  }
}

const escaped = (character: string) =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** JSON.stringify escapes only some of the characters that steer a terminal. */
export const printJson = (value: unknown) =>
  console.log(
    JSON.stringify(value, null, 2).replace(
      /[\u007f-\u009f\u2028-\u202e\u2066-\u2069]/g,
      escaped,
    ),
  );
