/** How a token holds an amount: each exponent's range starts where the last one ended. */
export interface TokenAmount {
  negative: boolean;
  exponent: number;
  mantissa: number;
}

const MANTISSA_STEPS = 16_384n;

const stepOf = (exponent: number) => 10n ** BigInt(exponent);
const rangeStart = (exponent: number) =>
  (MANTISSA_STEPS * (stepOf(exponent) - 1n)) / 9n;
const rangeEnd = (exponent: number) =>
  rangeStart(exponent) + (MANTISSA_STEPS - 1n) * stepOf(exponent);

export function unitsOf({ negative, exponent, mantissa }: TokenAmount): bigint {
  const magnitude = rangeStart(exponent) + BigInt(mantissa) * stepOf(exponent);
  return negative ? -magnitude : magnitude;
}

function creditOfAtLeast(units: bigint): TokenAmount {
  let exponent = 0;
  while (rangeEnd(exponent) < units) exponent++;
  const step = stepOf(exponent);
  // In the gap below a range this gives 0, the start of that range.
  const steps = (units - rangeStart(exponent) + step - 1n) / step;
  return { negative: false, exponent, mantissa: Number(steps) };
}

function debitOfAtMost(magnitude: bigint): TokenAmount {
  let exponent = 0;
  while (rangeStart(exponent + 1) <= magnitude) exponent++;
  const steps = (magnitude - rangeStart(exponent)) / stepOf(exponent);
  return { negative: true, exponent, mantissa: Number(steps) };
}

/** The nearest amount that a token can hold, rounded in the customer's favour. */
export const tokenAmountFor = (units: bigint): TokenAmount =>
  units < 0n ? debitOfAtMost(-units) : creditOfAtLeast(units);
