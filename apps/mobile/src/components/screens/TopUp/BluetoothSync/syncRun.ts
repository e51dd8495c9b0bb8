import {
  asksToRetry,
  provesDelivery,
} from '@smart-gas-meter/domain/meterFrames';
import type { CreditToken } from '@smart-gas-meter/domain/wire/tokens';
import type { SyncFailure } from 'src/device/syncFailure';
import type { Verdicts } from 'src/stores/verdicts';
import type { MeterAnswer, SyncStep } from 'src/sync/meterLink';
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

type Delivery = 'added' | 'alreadyThere' | 'refused' | 'waiting';

export interface TokenDelivery {
  token: CreditToken;
  delivery: Delivery;
  answer?: MeterAnswer;
}

function deliveryOf(answer?: MeterAnswer): Delivery {
  if (!answer || asksToRetry(answer.report.outcome)) return 'waiting';
  if (!provesDelivery(answer.report.outcome)) return 'refused';
  return answer.report.outcome === 'Applied' || answer.resent
    ? 'added'
    : 'alreadyThere';
}

export const tokenDeliveries = ({
  tokens,
  answers,
}: SyncRun): TokenDelivery[] =>
  (tokens ?? []).map(token => {
    const answer = answers.find(heard => heard.token === token.token);
    return { token, answer, delivery: deliveryOf(answer) };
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

/** Every answer carries the register, so a failure after the last token's spoils nothing. */
export const problemOf = (run: SyncRun) =>
  run.answers.length > 0 && tokensThatWere('waiting', run).length === 0
    ? undefined
    : run.failure?.problem;
