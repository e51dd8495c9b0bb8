import type { SettlementResult } from '@smart-gas-meter/domain/wire/settlements';
import type { RejectedRow } from '@smart-gas-meter/domain/wire/supplierData';
import {
  METERS_FILE,
  MOVES_FILE,
  REPLACEMENTS_FILE,
  STOCK_FILE,
  READINGS_FILE,
  SETTLEMENT_FILE,
} from '@smart-gas-meter/sheets/kinds';
import type { RowOf, SheetKind } from '@smart-gas-meter/sheets/sheetKind';
import { api, dataOf, type Call } from '../../networking/api';

interface Sending {
  /** New for each file. */
  id: string;
  rowsSent: number;
  headers: Record<string, string>;
}

export interface FileKind<Kind extends SheetKind = SheetKind> {
  name: string;
  about: string;
  call: Call;
  sheet: Kind;
  /** Any numbers in the reply are counts of rows, and are summed. */
  send(
    rows: RowOf<Kind>[],
    sending: Sending,
  ): Promise<{ data?: { rejected: RejectedRow[] } }>;
  /** Runs only if no row was refused. */
  compare?(sending: Sending): Promise<SettlementResult>;
}

const fileKind = <Kind extends SheetKind>(kind: FileKind<Kind>) =>
  kind as unknown as FileKind;

export const FILE_KINDS = [
  fileKind({
    name: 'Settlement',
    about:
      "The processor's file is held against our payments, both ways. A refund is a negative amount.",
    call: 'POST /backoffice/settlements/{id}/compare',
    sheet: SETTLEMENT_FILE,
    send: (rows, { id, rowsSent }) =>
      api.POST('/backoffice/settlements/{id}/rows', {
        params: { path: { id } },
        body: { first: rowsSent, rows },
      }),
    compare: ({ id, headers }) =>
      dataOf(
        api.POST('/backoffice/settlements/{id}/compare', {
          params: { path: { id } },
          body: {},
          headers,
        }),
      ),
  }),
  fileKind({
    name: 'Meters',
    about: "Registers meters, or updates their customers' details.",
    call: 'POST /backoffice/meters',
    sheet: METERS_FILE,
    send: (meters, { headers }) =>
      api.POST('/backoffice/meters', { body: { meters }, headers }),
  }),
  fileKind({
    name: 'Readings',
    about: 'Adds register readings, in any order.',
    call: 'POST /backoffice/readings',
    sheet: READINGS_FILE,
    send: (readings, { headers }) =>
      api.POST('/backoffice/readings', { body: { readings }, headers }),
  }),
  fileKind({
    name: 'Stock',
    about: 'Registers spare meters, ready to replace others.',
    call: 'POST /backoffice/stock',
    sheet: STOCK_FILE,
    send: (meters, { headers }) =>
      api.POST('/backoffice/stock', { body: { meters }, headers }),
  }),
  fileKind({
    name: 'Moves',
    about: 'Records a move for each row, at once and with no preview.',
    call: 'POST /backoffice/moves',
    sheet: MOVES_FILE,
    send: (rows, { headers }) =>
      api.POST('/backoffice/moves', { body: { rows }, headers }),
  }),
  fileKind({
    name: 'Replacements',
    about: 'Replaces a meter for each row, at once and with no preview.',
    call: 'POST /backoffice/replacements',
    sheet: REPLACEMENTS_FILE,
    send: (rows, { headers }) =>
      api.POST('/backoffice/replacements', { body: { rows }, headers }),
  }),
] as const;
