import { MONEY_PER_WHOLE, type Money } from './money';
import { plainDigits } from './typedText';

export const AMOUNT_LIMITS = { least: 100, most: 10_000 } as const;
export const AMOUNT_PRESETS = [200, 500, 1000] as const;

export type AmountProblem =
  'Empty' | 'NotANumber' | 'NotWhole' | 'BelowMinimum' | 'AboveMaximum';

export type AmountReading =
  { ok: true; amount: number } | { ok: false; problem: AmountProblem };

export function amountProblem(amount: number): AmountProblem | null {
  if (!Number.isInteger(amount)) return 'NotWhole';
  if (amount < AMOUNT_LIMITS.least) return 'BelowMinimum';
  return amount > AMOUNT_LIMITS.most ? 'AboveMaximum' : null;
}

const CURRENCY_MARK =
  /^(?:[₹₨$€£]|(?:rs|रु|रू)\.?|inr)|(?:[₹₨$€£]|(?:rs|रु|रू)\.?|inr|rupees|रुपये|रुपए|\/-)$/gi;
/** Commas must group thousands or lakhs: "100,50" may be a decimal, so it is not read. */
const GROUPED_NUMBER = /^(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/;

const bareNumber = (typed: string) =>
  plainDigits(typed).replace(/\s/g, '').replace(CURRENCY_MARK, '');

/** The plain form of a figure such as "−₹1,250.50"; null if it is not one. */
export function readTypedDecimal(typed: string): string | null {
  const unsigned = typed.replace(/^\s*[-−]/, '');
  const [, whole, fraction] = GROUPED_NUMBER.exec(bareNumber(unsigned)) ?? [];
  if (whole === undefined) return null;
  const sign = unsigned === typed ? '' : '-';
  return sign + whole.replace(/,/g, '') + (fraction ? `.${fraction}` : '');
}

/** Reads a whole amount of any size as typed or pasted: "1,000", "₹500", "Rs. 500/-". */
export function readWholeAmount(typed: string): AmountReading {
  const text = bareNumber(typed);
  if (!text) return { ok: false, problem: 'Empty' };
  if (/^\d+,\d{1,2}$/.test(text)) return { ok: false, problem: 'NotWhole' };
  const [, whole, fraction = ''] = GROUPED_NUMBER.exec(text) ?? [];
  if (whole === undefined) return { ok: false, problem: 'NotANumber' };
  if (/[1-9]/.test(fraction)) return { ok: false, problem: 'NotWhole' };
  const amount = Math.min(
    Number(whole.replace(/,/g, '')),
    Number.MAX_SAFE_INTEGER,
  );
  return { ok: true, amount };
}

/** The same, held to a recharge's limits. */
export function readAmount(typed: string): AmountReading {
  const reading = readWholeAmount(typed);
  const problem = reading.ok && amountProblem(reading.amount);
  return problem ? { ok: false, problem } : reading;
}

/** The least allowed top-up that lifts a balance above zero; it may exceed one payment's limit. */
export const leastAmountToRestore = (balance: Money): number =>
  Math.max(AMOUNT_LIMITS.least, Math.floor(-balance / MONEY_PER_WHOLE) + 1);
