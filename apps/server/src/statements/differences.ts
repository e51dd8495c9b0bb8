import { MONEY_PER_HUNDREDTH, type Money } from '@smart-gas-meter/domain/money';
import { fixedChargeForDay, gasCost } from '@smart-gas-meter/domain/tariff';
import { addDays } from '../calendar';
import { pricesHeld } from '../meter-settings/held';
import { rateOn } from '../plans/rateBook';
import { fixedChargeBetween } from '../readings/pricing';
import type { Prices } from '../readings/spreading';
import type { BilledDay } from './billedUse';
import type { BalanceLine, LineCause } from './lines';
import { datesBetween } from './months';
import type { Installed } from './periods';
import type { Position } from './positions';
import { total } from './total';

/** A known reason for a meter's balance to differ from our pricing, and how far it can reach either way. */
export interface Allowance {
  cause: LineCause;
  least: Money;
  most: Money;
}

/** Each inner list holds the amounts that one day or event can have come to. */
export const allowanceOf = (cause: LineCause, ways: Money[][]): Allowance => ({
  cause,
  least: total(ways, amounts => Math.min(0, ...amounts)),
  most: total(ways, amounts => Math.max(0, ...amounts)),
});

/** Gas between two readings that are not far apart can still touch days this far off. */
const NEARBY_DAYS = 2;

/** What the prices that a meter held can account for, between two of its balances. */
export function priceAllowances(
  { book, calendar }: Prices,
  { device, terms }: Installed,
  [from, to]: [number, number],
  billed: BilledDay[],
): Allowance[] {
  const dateOf = (at: number) => calendar.dateOf(new Date(at));
  const firstTerms = device.stays[0]?.terms ?? terms;
  const atOpening = rateOn(book, firstTerms, dateOf(device.openedAt));
  const useOn = new Map(billed.map(day => [day.date, day]));
  const days = datesBetween(dateOf(from), dateOf(to)).map(date => {
    const start = calendar.startOf(date).getTime();
    const end = calendar.startOf(addDays(date, 1)).getTime();
    const changes = device.held.filter(({ at }) => at >= start && at < end);
    return {
      date,
      litres: useOn.get(date)?.litres ?? 0,
      plan: rateOn(book, terms, date),
      held: [start - 1, ...changes.map(({ at }) => at)].map(at =>
        pricesHeld(device.held, at, date, atOpening),
      ),
    };
  });
  const ratesHeldOn = (some: typeof days) => [
    ...new Set(some.flatMap(({ held }) => held.map(({ rate }) => rate))),
  ];
  const savedAt = (rates: number[], { litres, plan }: (typeof days)[number]) =>
    rates.map(rate => gasCost(litres, plan.rate - rate));
  const everyRate = ratesHeldOn(days);
  return [
    allowanceOf(
      'LatePrice',
      days.flatMap(day => [
        savedAt(ratesHeldOn([day]), day),
        day.held.map(
          ({ fixedMonthly }) =>
            fixedChargeForDay(day.plan.fixedMonthly, day.date) -
            fixedChargeForDay(fixedMonthly, day.date),
        ),
      ]),
    ),
    allowanceOf(
      'PriceChange',
      days.map((day, place) => {
        const nearby = days.slice(
          Math.max(0, place - NEARBY_DAYS),
          place + NEARBY_DAYS + 1,
        );
        const isEstimate = useOn.get(day.date)?.estimated;
        return savedAt(isEstimate ? everyRate : ratesHeldOn(nearby), day);
      }),
    ),
  ];
}

/** We cannot know what a meter charged while it stood unheard, before it was this customer's. */
export function unheardAllowance(
  prices: Prices,
  one: Installed,
  { signedAt, signedLitres, litres, chargedThrough }: Position,
): Allowance {
  const [after, through] = [new Date(signedAt), one.startedAt];
  const chargeOn = (stays: Installed['device']['stays']) =>
    fixedChargeBetween(
      prices,
      stays,
      prices.calendar.dateOf(after),
      prices.calendar.dateOf(through),
    );
  const { rate } = rateOn(prices.book, one.terms, chargedThrough);
  const gas =
    litres === null ? 0 : gasCost(litres - (signedLitres ?? litres), rate);
  return allowanceOf('FirstBalance', [
    [gas, -gas],
    [chargeOn(one.device.stays), -chargeOn([{ ...one, from: 0 }])],
  ]);
}

/** Gives a difference to each cause in turn, as far as it reaches. Half a hundredth is rounding. */
export function explain(
  difference: Money,
  allowances: () => Allowance[],
): BalanceLine[] {
  if (Math.abs(difference) <= MONEY_PER_HUNDREDTH / 2) return [];
  let left = difference;
  const lines = allowances().map(({ cause, least, most }) => {
    const amount = Math.min(most, Math.max(least, left));
    left -= amount;
    return { cause, amount };
  });
  return [...lines, { cause: 'Unexplained', amount: left }];
}
