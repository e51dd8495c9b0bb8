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

export const SERIAL_END_DIGITS = 4;

/** How a customer names a meter. The refusal `SerialNeeded` asks for `serialEnd`. */
export interface MeterQuery {
  consumerNumber: string;
  serialEnd?: string;
}

/** The last digits of a serial, typed alone or as the whole of it; null if it is neither. */
export function readSerialEnd(typed: string): string | null {
  const digits = ungroupedDigits(typed);
  return /^\d+$/.test(digits) && digits.length >= SERIAL_END_DIGITS
    ? digits.slice(-SERIAL_END_DIGITS)
    : null;
}
