/** An integer count of 0.00001 of the currency, the unit that meters hold. */
export type Money = number;
/** An integer count of 0.001 SCM. */
export type Litres = number;
/** Hundredths of the currency for one SCM, so that litres × rate is Money. */
export type Rate = number;

export const MONEY_PLACES = 5;
export const VOLUME_PLACES = 3;
export const RATE_PLACES = 2;
export const MONEY_PER_WHOLE = 100_000;
export const MONEY_PER_HUNDREDTH = 1_000;

const DECIMAL = /^(-?)(\d+)(?:\.(\d+))?$/;

/** Reads a plain decimal as a count of 10^-places; null if it is not exactly one. */
export function parseDecimal(text: string, places: number): number | null {
  const match = DECIMAL.exec(text);
  if (!match) return null;
  const [, sign, whole, fraction = ''] = match;
  if (/[1-9]/.test(fraction.slice(places))) return null;
  const count = Number(whole + fraction.slice(0, places).padEnd(places, '0'));
  if (!Number.isSafeInteger(count)) return null;
  return sign && count ? -count : count;
}

/** Writes a count of 10^-places exactly, dropping zeros beyond `leastPlaces`. */
export function decimalText(
  count: number,
  places: number,
  leastPlaces = places,
): string {
  const digits = String(Math.abs(count)).padStart(places + 1, '0');
  const point = digits.length - places;
  let end = digits.length;
  while (end > point + leastPlaces && digits[end - 1] === '0') end--;
  const fraction = end > point ? `.${digits.slice(point, end)}` : '';
  return `${count < 0 ? '-' : ''}${digits.slice(0, point)}${fraction}`;
}

function mustParse(text: string, places: number): number {
  const count = parseDecimal(text, places);
  if (count === null) {
    throw new RangeError(`Expected a decimal with at most ${places} places`);
  }
  return count;
}

export const moneyText = (money: Money) => decimalText(money, MONEY_PLACES, 2);
export const scmText = (litres: Litres) => decimalText(litres, VOLUME_PLACES);
export const rateText = (rate: Rate) => decimalText(rate, RATE_PLACES);

export const moneyOf = (text: string): Money => mustParse(text, MONEY_PLACES);
export const litresOf = (scm: string): Litres => mustParse(scm, VOLUME_PLACES);
export const rateOf = (text: string): Rate => mustParse(text, RATE_PLACES);

export const wholeMoney = (amount: number): Money => amount * MONEY_PER_WHOLE;

/** Integer division that rounds a half away from zero. */
export function divideRounded(dividend: number, divisor: number): number {
  const magnitude = Math.abs(dividend);
  const rest = magnitude % divisor;
  const quotient = (magnitude - rest) / divisor + (rest * 2 >= divisor ? 1 : 0);
  return dividend < 0 && quotient ? -quotient : quotient;
}

/** Money as people read it: rounded to hundredths, still in Money's unit. */
export const roundMoney = (money: Money): Money =>
  divideRounded(money, MONEY_PER_HUNDREDTH) * MONEY_PER_HUNDREDTH;

/** Credit as the step between the balances shown before and after it, so that the three add up. */
export const roundCredit = (credit: Money, balanceAfter: Money): Money =>
  roundMoney(balanceAfter) - roundMoney(balanceAfter - credit);
