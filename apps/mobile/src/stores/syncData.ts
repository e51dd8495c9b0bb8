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
export interface SyncAccess {
  meterId: string;
  /** A guest's key to their one token; null for the signed-in account. */
  guestPaymentId: string | null;
}

export interface HeldToken extends SyncAccess {
  creditToken: CreditToken;
}

export interface SavedReport extends SyncAccess {
  /** The digits that it answers; null for a reading of the register. */
  token: string | null;
  exchange: SignedExchange;
  report: Report;
  at: Instant;
  /** False while it waits in the outbox. */
  confirmed: boolean;
}

/** What the phone carries: tokens to the meter, and the meter's reports back. */
export interface SyncData {
  tokens: HeldToken[];
  /** Oldest first. */
  reports: SavedReport[];
}

export const NO_SYNC_DATA: SyncData = { tokens: [], reports: [] };

export const hasSameAccess = (access: SyncAccess) => (item: SyncAccess) =>
  item.meterId === access.meterId &&
  item.guestPaymentId === access.guestPaymentId;

/** What one sync is about. A guest's covers only the receipts that are on this phone. */
export interface SyncScope {
  meterId: string;
  guest: boolean;
}

export const heldIn = ({ tokens }: SyncData, { meterId, guest }: SyncScope) =>
  tokens.filter(
    held =>
      held.meterId === meterId && (held.guestPaymentId !== null) === guest,
  );

export const without = (
  { tokens, reports }: SyncData,
  unwanted: (item: SyncAccess) => boolean,
): SyncData => ({
  tokens: tokens.filter(held => !unwanted(held)),
  reports: reports.filter(heard => !unwanted(heard)),
});

/** Every token that the server has not yet confirmed, oldest first. */
export const issuedTokens = (syncData: SyncData, scope: SyncScope) =>
  heldIn(syncData, scope)
    .map(held => held.creditToken)
    .filter(token => token.state === 'Issued')
    .sort((a, b) => a.tid - b.tid);

export const latestReport = ({ reports }: SyncData, meterId: string) =>
  reports.filter(heard => heard.meterId === meterId).pop();

/** What the meter told this phone of a token, leaving out any "try later". */
export const finalAnswers = (
  { reports }: SyncData,
  { meterId, token }: CreditToken,
) =>
  reports.filter(
    heard =>
      heard.meterId === meterId &&
      heard.token === token &&
      !asksToRetry(heard.report.outcome),
  );

export const proofOfDelivery = (syncData: SyncData, token: CreditToken) =>
  finalAnswers(syncData, token).find(({ report }) =>
    provesDelivery(report.outcome),
  );

/** The tokens to offer: as far as this phone knows, the meter has neither taken nor refused them. */
export const undeliveredTokens = (syncData: SyncData, scope: SyncScope) =>
  issuedTokens(syncData, scope).filter(
    token => finalAnswers(syncData, token).length === 0,
  );

/** A confirmed report stays for a day, since a cached balance or receipt may be behind it. */
export function withoutOldReports(syncData: SyncData, now: Date): SyncData {
  const stillTells = (heard: SavedReport) =>
    !heard.confirmed ||
    now.getTime() - Date.parse(heard.at) < DAY_MS ||
    syncData.tokens.some(held => held.creditToken.token === heard.token);
  return { ...syncData, reports: syncData.reports.filter(stillTells) };
}

export const totalCredit = (tokens: CreditToken[]) =>
  tokens.reduce((sum, token) => sum + moneyOf(token.credited), 0);
