import { totalCredit } from '@smart-gas-meter/domain/creditEvidence';
import {
  asksToRetry,
  provesDelivery,
} from '@smart-gas-meter/domain/meterFrames';
import { moneyOf, roundCredit } from '@smart-gas-meter/domain/money';
import type { SyncFailure } from 'src/device/syncFailure';
import type { HeldToken } from 'src/stores/syncData';
import type { Verdicts } from 'src/stores/verdicts';
import type { MeterAnswer, SyncStep } from 'src/sync/meterLink';
import { toBase64 } from 'src/utils/base64';

/** One press of Start, from before it to its end. */
export interface SyncRun {
  stage: 'ready' | 'running' | 'ended';
  step: SyncStep;
  /** Null until the phone has collected them. */
  tokens: HeldToken[] | null;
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

type Delivery = 'added' | 'alreadyThere' | 'refused' | 'waiting';

export interface TokenDelivery {
  token: HeldToken;
  delivery: Delivery;
  answer?: MeterAnswer;
}

function deliveryOf(
  token: HeldToken,
  answer?: MeterAnswer,
  before?: MeterAnswer,
): Delivery {
  if (!answer || asksToRetry(answer.report.outcome)) return 'waiting';
  const { outcome, creditTotal } = answer.report;
  if (!provesDelivery(outcome)) return 'refused';
  // "Used" is also the answer after a broken link. Only the lifetime total says whether this sync added it.
  const gained = creditTotal - (before?.report.creditTotal ?? creditTotal);
  return outcome === 'Applied' || gained >= moneyOf(token.credited)
    ? 'added'
    : 'alreadyThere';
}

export const tokenDeliveries = ({
  tokens,
  answers,
}: SyncRun): TokenDelivery[] =>
  (tokens ?? []).map(token => {
    const at = answers.findIndex(heard => heard.token === token.token);
    const answer = answers[at];
    return {
      token,
      answer,
      delivery: deliveryOf(token, answer, answers[at - 1]),
    };
  });

export const tokensThatWere = (delivery: Delivery, run: SyncRun) =>
  tokenDeliveries(run)
    .filter(found => found.delivery === delivery)
    .map(found => found.token);

/** The run without the answers that the server rejected, and the server's word on the whole. */
export function judgedRun(run: SyncRun, verdicts: Verdicts) {
  const verdictOn = (answer: MeterAnswer) =>
    verdicts[toBase64(answer.reportBytes)];
  const answers = run.answers.filter(heard => verdictOn(heard) !== 'Rejected');
  const uploaded = answers.every(verdictOn) ? 'confirmed' : 'unsent';
  const verdict = answers.length < run.answers.length ? 'rejected' : uploaded;
  return { run: { ...run, answers }, verdict } as const;
}

/** Every answer carries the register. */
export const lastReport = ({ answers }: SyncRun) =>
  answers[answers.length - 1]?.report;

export const creditAdded = (run: SyncRun) =>
  roundCredit(
    totalCredit(tokensThatWere('added', run)),
    lastReport(run)?.balance ?? 0,
  );

/** A failure after the last token's answer spoils nothing. */
export const problemOf = (run: SyncRun) =>
  run.tokens && tokensThatWere('waiting', run).length === 0
    ? undefined
    : run.failure?.problem;

/** The register is read a second time only once the meter has signed for its settings. */
export function settingsTaken({ answers }: SyncRun) {
  const [before, after] = answers
    .filter(({ token }) => token === null)
    .map(({ report }) => report);
  if (!before || !after) return null;
  const isCorrected =
    after.balance !== before.balance &&
    after.litres === before.litres &&
    after.creditTotal === before.creditTotal;
  return isCorrected ? 'corrected' : 'pricesSet';
}
