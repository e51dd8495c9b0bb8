import {
  asksToRetry,
  provesDelivery,
  type Report,
} from '@smart-gas-meter/domain/meterFrames';
import { moneyOf } from '@smart-gas-meter/domain/money';
import { DAY_MS } from '@smart-gas-meter/domain/time';
import type { Instant } from '@smart-gas-meter/domain/wire/common';
import type {
  CreditToken,
  SignedExchange,
} from '@smart-gas-meter/domain/wire/tokens';

/** A meter, and by what right this phone carries things for it. */
export interface Errand {
  meterId: string;
  /** A guest's key to their one token; null for the signed-in account. */
  guestPaymentId: string | null;
}

export interface HeldToken extends Errand {
  creditToken: CreditToken;
}

export interface HeardReport extends Errand {
  /** The digits that it answers; null for a reading of the register. */
  token: string | null;
  exchange: SignedExchange;
  report: Report;
  at: Instant;
  /** False while it waits in the outbox. */
  confirmed: boolean;
}

/** What the phone carries: tokens to the meter, and the meter's reports back. */
export interface Carried {
  tokens: HeldToken[];
  /** Oldest first. */
  reports: HeardReport[];
}

export const NOTHING_CARRIED: Carried = { tokens: [], reports: [] };

export const isOfErrand = (errand: Errand) => (item: Errand) =>
  item.meterId === errand.meterId &&
  item.guestPaymentId === errand.guestPaymentId;

/** What one sync is about. A guest's covers only the receipts that are on this phone. */
export interface SyncScope {
  meterId: string;
  guest: boolean;
}

export const heldIn = ({ tokens }: Carried, { meterId, guest }: SyncScope) =>
  tokens.filter(
    held =>
      held.meterId === meterId && (held.guestPaymentId !== null) === guest,
  );

export const without = (
  { tokens, reports }: Carried,
  unwanted: (item: Errand) => boolean,
): Carried => ({
  tokens: tokens.filter(held => !unwanted(held)),
  reports: reports.filter(heard => !unwanted(heard)),
});

/** Every token that the server has not yet confirmed, oldest first. */
export const issuedTokens = (carried: Carried, scope: SyncScope) =>
  heldIn(carried, scope)
    .map(held => held.creditToken)
    .filter(token => token.state === 'Issued')
    .sort((a, b) => a.tid - b.tid);

export const latestReport = ({ reports }: Carried, meterId: string) =>
  reports.filter(heard => heard.meterId === meterId).pop();

/** What the meter told this phone of a token, leaving out any "try later". */
export const finalAnswers = (
  { reports }: Carried,
  { meterId, token }: CreditToken,
) =>
  reports.filter(
    heard =>
      heard.meterId === meterId &&
      heard.token === token &&
      !asksToRetry(heard.report.outcome),
  );

export const proofOfDelivery = (carried: Carried, token: CreditToken) =>
  finalAnswers(carried, token).find(({ report }) =>
    provesDelivery(report.outcome),
  );

/** The tokens to offer: as far as this phone knows, the meter has neither taken nor refused them. */
export const undeliveredTokens = (carried: Carried, scope: SyncScope) =>
  issuedTokens(carried, scope).filter(
    token => finalAnswers(carried, token).length === 0,
  );

/** A confirmed report stays for a day, since a cached balance or receipt may be behind it. */
export function tidied(carried: Carried, now: Date): Carried {
  const stillTells = (heard: HeardReport) =>
    !heard.confirmed ||
    now.getTime() - Date.parse(heard.at) < DAY_MS ||
    carried.tokens.some(held => held.creditToken.token === heard.token);
  return { ...carried, reports: carried.reports.filter(stillTells) };
}

export const totalCredit = (tokens: CreditToken[]) =>
  tokens.reduce((sum, token) => sum + moneyOf(token.credited), 0);
