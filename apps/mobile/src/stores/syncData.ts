import type { HeardReport } from '@smart-gas-meter/domain/creditEvidence';
import type { Report } from '@smart-gas-meter/domain/meterFrames';
import { DAY_MS } from '@smart-gas-meter/domain/time';
import type { CreditView } from '@smart-gas-meter/domain/wire/creditView';
import type { SettingsAndLog } from '@smart-gas-meter/domain/wire/management';
import type {
  SignedExchange,
  TokenToDeliver,
} from '@smart-gas-meter/domain/wire/tokens';

/** A phone that was only beside the meter is not told the reference. */
export type HeldToken = TokenToDeliver & { paymentReference?: string };

export interface SavedReport extends HeardReport {
  exchange: SignedExchange;
  report: Report;
}

/** What the phone holds for one meter: tokens to take to it, and its reports to take back. */
export interface MeterData {
  meterId: string;
  /** It is linked to the signed-in account, and so goes at sign-out. */
  ofAccount: boolean;
  /** The newest that came with a lookup, a receipt or a sync. */
  view: CreditView | null;
  /** Those that the server has not seen arrive. */
  tokens: HeldToken[];
  /** Oldest first. Those not yet confirmed are the outbox. */
  reports: SavedReport[];
  settingsAndLog?: SettingsAndLog;
  /** Entries of the meter's log that are yet to be sent. The meter keeps them too, so losing them loses nothing. */
  log?: SignedExchange[];
}

export type SyncData = MeterData[];

export const dataOf = (syncData: SyncData, meterId: string): MeterData =>
  syncData.find(data => data.meterId === meterId) ?? {
    meterId,
    ofAccount: false,
    view: null,
    tokens: [],
    reports: [],
  };

export const withData = (syncData: SyncData, changed: MeterData): SyncData =>
  syncData.some(({ meterId }) => meterId === changed.meterId)
    ? syncData.map(data => (data.meterId === changed.meterId ? changed : data))
    : [...syncData, changed];

export const unsentReports = ({ reports }: MeterData) =>
  reports.filter(heard => !heard.confirmed);

/**
 * Takes the server's whole list. A token that came while it was answering may be newer
 * than the list, and one whose answer is unsent says how much that answer was about.
 */
export function withWaitingTokens(
  data: MeterData,
  waiting: HeldToken[],
  whenAsked: MeterData,
): MeterData {
  const among = (tokens: HeldToken[], { id }: HeldToken) =>
    tokens.find(token => token.id === id);
  return {
    ...data,
    tokens: [
      ...waiting.map(token => ({ ...among(data.tokens, token), ...token })),
      ...data.tokens.filter(
        held =>
          !among(waiting, held) &&
          (!among(whenAsked.tokens, held) ||
            unsentReports(data).some(({ token }) => token === held.token)),
      ),
    ],
  };
}

/** Its credit has passed to a token for the new device. */
const isForReplacedDevice = (token: HeldToken, view: CreditView | null) =>
  view !== null && token.serial !== view.serial && token.issuedAt < view.asOf;

/** A confirmed report stays for a day, since a cached list or receipt may be behind it. */
export const tidied = (syncData: SyncData, now: Date): SyncData =>
  syncData
    .map(data => ({
      ...data,
      tokens: data.tokens.filter(
        token => !isForReplacedDevice(token, data.view),
      ),
      reports: data.reports.filter(
        heard =>
          !heard.confirmed ||
          now.getTime() - Date.parse(heard.at) < DAY_MS ||
          data.tokens.some(({ token }) => token === heard.token),
      ),
    }))
    .filter(
      data =>
        data.view ||
        data.tokens.length + data.reports.length > 0 ||
        data.log?.length ||
        (data.ofAccount && data.settingsAndLog),
    );
