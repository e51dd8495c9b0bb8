import { totalCredit } from '@smart-gas-meter/domain/creditEvidence';
import type { CreditPosition } from '@smart-gas-meter/domain/creditPosition';
import {
  asksToRetry,
  COMMAND_BYTES,
  provesDelivery,
} from '@smart-gas-meter/domain/meterFrames';
import { decodeReceipt, priceOn } from '@smart-gas-meter/domain/meterSettings';
import { moneyOf, roundCredit } from '@smart-gas-meter/domain/money';
import { gasCost } from '@smart-gas-meter/domain/tariff';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { SyncFailure } from 'src/device/syncFailure';
import type { HeldToken } from 'src/stores/syncData';
import type { Verdicts } from 'src/stores/verdicts';
import type { MeterAnswer, SyncStep } from 'src/sync/meterLink';
import { toBase64 } from 'src/utils/base64';
import { supplierMoment } from 'src/wording/dates';

/** One press of Start, from before it to its end. */
export interface SyncRun {
  stage: 'ready' | 'running' | 'ended';
  step: SyncStep;
  /** Null until the phone has collected them. */
  tokens: HeldToken[] | null;
  answers: MeterAnswer[];
  failure: SyncFailure | null;
  isReadingLog: boolean;
}

export const NOT_STARTED: SyncRun = {
  stage: 'ready',
  step: { name: 'Preparing' },
  tokens: null,
  answers: [],
  failure: null,
  isReadingLog: false,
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

export function problemOf(run: SyncRun, credit: CreditPosition | null) {
  if (run.tokens?.length === 0 && credit?.waiting)
    return credit.waitingElsewhere > 0 ? 'NotCollected' : 'JustCollected';
  // A failure after the last token's answer spoils nothing.
  return run.tokens && tokensThatWere('waiting', run).length === 0
    ? undefined
    : run.failure?.problem;
}

/** What the settings changed, if the meter took any in this sync. */
export function settingsChanges({ answers: [reading, taken] }: SyncRun) {
  const receipt =
    taken && decodeReceipt(taken.commandBytes.subarray(COMMAND_BYTES));
  if (!reading || !receipt) return null;
  const [was, now] = [reading.report, taken.report];
  const day = supplierMoment(new Date(now.meterTime * SECOND_MS));
  const { before, prices } = receipt;
  const { rate } = priceOn(prices, day.format('YYYY-MM-DD'), before);
  const unadjusted =
    was.balance +
    (now.creditTotal - was.creditTotal) -
    gasCost(now.litres - was.litres, before.rate);
  return {
    newRate: rate === before.rate ? null : rate,
    isAdjusted: now.balance !== unadjusted,
  };
}
