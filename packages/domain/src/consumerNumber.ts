import { ungroupedDigits } from './typedText';

export const CONSUMER_NUMBER_DIGITS = { least: 10, most: 12 } as const;

export type ConsumerNumberProblem =
  'Empty' | 'NotDigits' | 'TooShort' | 'TooLong';

export type ConsumerNumberReading =
  | { ok: true; consumerNumber: string }
  | { ok: false; problem: ConsumerNumberProblem };

export function readConsumerNumber(typed: string): ConsumerNumberReading {
  const digits = ungroupedDigits(typed);
  if (!digits) return { ok: false, problem: 'Empty' };
  if (!/^\d+$/.test(digits)) return { ok: false, problem: 'NotDigits' };
  if (digits.length < CONSUMER_NUMBER_DIGITS.least) {
    return { ok: false, problem: 'TooShort' };
  }
  if (digits.length > CONSUMER_NUMBER_DIGITS.most) {
    return { ok: false, problem: 'TooLong' };
  }
  return { ok: true, consumerNumber: digits };
}
