import type { Command, Report } from '@smart-gas-meter/domain/meterFrames';
import type { Money } from '@smart-gas-meter/domain/money';
import type { TokenFailure } from './tables';

export type Channel = 'network' | 'bluetooth';

/** A command and the answer to it, whose signature has been checked. */
export interface MeterAnswer {
  deviceId: string;
  serial: string;
  channel: Channel;
  command: Command;
  report: Report;
}

export type Judgement =
  | { kind: 'Delivered'; answer: MeterAnswer }
  | { kind: 'Failed'; failure: TokenFailure };

interface Expectation {
  credited: Money;
  creditTotalBefore: Money;
}

function judgeAnswer(
  token: Expectation,
  answer: MeterAnswer,
): Judgement | null {
  const { outcome, creditTotal } = answer.report;
  switch (outcome) {
    case 'Applied':
      return { kind: 'Delivered', answer };
    case 'Used':
      // "Used" speaks of a TID, and a restored backup can hand one out twice. If
      // the meter has gained too little since the payment began, it was not ours.
      return creditTotal >= token.creditTotalBefore + token.credited
        ? { kind: 'Delivered', answer }
        : { kind: 'Failed', failure: 'TidTaken' };
    case 'Read':
    case 'Overflow':
    case 'LockedOut':
      return null;
    default:
      return { kind: 'Failed', failure: outcome };
  }
}

/** What a meter's answers say of one undelivered token. Its earliest proof of delivery beats any refusal. */
export function judgeToken(
  token: Expectation,
  answers: MeterAnswer[],
): Judgement | null {
  const judgements = answers
    .toSorted((a, b) => a.report.counter - b.report.counter)
    .flatMap(answer => judgeAnswer(token, answer) ?? []);
  return (
    judgements.find(({ kind }) => kind === 'Delivered') ??
    judgements.at(-1) ??
    null
  );
}
