import {
  asksToRetry,
  provesDelivery,
} from '@smart-gas-meter/domain/meterFrames';
import type { CreditToken } from '@smart-gas-meter/domain/wire/tokens';
import type { Carried } from 'src/sync/carried';
import type { MeterAnswer, SyncFailure, SyncStep } from 'src/sync/meterLink';
import { toBase64 } from 'src/utils/base64';

/** One press of Start, from before it to its end. */
export interface SyncRun {
  stage: 'ready' | 'running' | 'ended';
  step: SyncStep;
  /** Null until the phone has had its last look for new ones. */
  tokens: CreditToken[] | null;
  answers: MeterAnswer[];
  failure: SyncFailure | null;
}

export const NOT_STARTED: SyncRun = {
  stage: 'ready',
  step: { name: 'Preparing' },
  tokens: null,
  answers: [],
  failure: null,
};

type Fate = 'added' | 'alreadyThere' | 'refused' | 'waiting';

export interface TokenFate {
  token: CreditToken;
  fate: Fate;
  answer?: MeterAnswer;
}

function fateOf(answer?: MeterAnswer): Fate {
  if (!answer || asksToRetry(answer.report.outcome)) return 'waiting';
  if (!provesDelivery(answer.report.outcome)) return 'refused';
  return answer.report.outcome === 'Applied' || answer.resent
    ? 'added'
    : 'alreadyThere';
}

export const tokenFates = ({ tokens, answers }: SyncRun): TokenFate[] =>
  (tokens ?? []).map(token => {
    const answer = answers.find(heard => heard.token === token.token);
    return { token, answer, fate: fateOf(answer) };
  });

export const tokensThatWere = (fate: Fate, run: SyncRun) =>
  tokenFates(run)
    .filter(found => found.fate === fate)
    .map(found => found.token);

/** What the server made of the meter's last answer. The outbox drops one that it rejects. */
export function serverVerdict({ answers }: SyncRun, { reports }: Carried) {
  const last = answers[answers.length - 1];
  if (!last) return null;
  const report = toBase64(last.reportBytes);
  const heard = reports.find(({ exchange }) => exchange.report === report);
  if (!heard) return 'rejected';
  return heard.confirmed ? 'confirmed' : 'unsent';
}
