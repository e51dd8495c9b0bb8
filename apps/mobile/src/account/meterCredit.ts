import {
  creditPosition,
  type CreditPosition,
} from '@smart-gas-meter/domain/creditPosition';
import { moneyOf } from '@smart-gas-meter/domain/money';
import type { CreditView } from '@smart-gas-meter/domain/wire/creditView';
import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { isAnswered } from 'src/stores/receipt';
import { heldReceipts } from 'src/stores/receiptStore';
import { dataOf, type HeldToken, type SavedReport } from 'src/stores/syncData';
import { heldSyncData } from 'src/stores/syncDataStore';
import { joinLists } from 'src/utils/recordFormat';
import { heldMeter } from './linkedMeters';

/** A meter's credit position, with the tokens and reports behind it. */
export interface MeterCredit extends CreditPosition {
  /** Oldest first. */
  tokens: HeldToken[];
  reports: SavedReport[];
}

/** Where a meter's money is, by all that this phone knows. Null if it has never heard of the meter. */
export function meterCredit(meterId: string, view: CreditView): MeterCredit;
export function meterCredit(
  meterId: string,
  view?: CreditView | null,
): MeterCredit | null;
export function meterCredit(meterId: string, view?: CreditView | null) {
  const linked = heldMeter(meterId);
  const { reports, ...data } = dataOf(heldSyncData(), meterId);
  const receipts = heldReceipts().filter(
    ({ request }) => request.meterId === meterId,
  );
  const payments = receipts
    .filter(isAnswered)
    .filter(({ lapsed }) => !lapsed)
    .map(({ payment }) => payment);
  const [first, ...others] = [
    linked,
    data.view,
    ...[...receipts, ...payments].map(({ meter }) => meter),
    view,
  ].flatMap(known => known ?? []);
  if (!first) return null;
  const tokens = joinLists<HeldToken>(
    data.tokens,
    payments.flatMap(({ creditToken }) => creditToken ?? []),
    ({ id }) => id,
  ).sort((a, b) => a.tid - b.tid);
  const position = creditPosition({
    views: [first, ...others],
    tokens,
    reports,
    payments,
    lowBalanceThreshold: linked && moneyOf(linked.lowBalanceThreshold),
  });
  return { ...position, tokens, reports };
}

export const hasWaitingCredit = (meter: Meter) =>
  meterCredit(meter.id, meter).waiting > 0;

/** The tokens to offer for a sync or the keypad. */
export const waitingTokensOf = (credit: MeterCredit | null) =>
  credit?.tokens.filter(({ id }) => credit.places[id] === 'Waiting') ?? [];
