import { Facts } from '../common/Facts';
import { api, because } from '../networking/api';
import type { Plan } from '../networking/records';
import { day, dayAt, money, tomorrow } from '../utils/format';
import { rateOn } from '../utils/rates';
import { act, WHY } from './act';
import { decimalField, decimalOf } from './figures';

const priceFields = (from: string, last?: Plan['rates'][number]) => ({
  ratePerScm: {
    ...decimalField('Rate for one SCM'),
    initial: last?.ratePerScm,
  },
  fixedMonthly: {
    ...decimalField('Fixed charge for a month'),
    initial: last?.fixedMonthly,
  },
  validFrom: { label: 'From', type: 'date' as const, initial: from },
  why: WHY,
});

const priceOf = (typed: Plan['rates'][number]) => ({
  validFrom: typed.validFrom,
  ratePerScm: decimalOf(typed.ratePerScm),
  fixedMonthly: decimalOf(typed.fixedMonthly),
});

const priceWords = ({ ratePerScm, fixedMonthly }: Plan['rates'][number]) =>
  `${money(ratePerScm)} per SCM, ${money(fixedMonthly)} a month`;

export const changePrice = (plan: Plan) =>
  act({
    title: `Change the price of ${plan.name}`,
    call: 'POST /backoffice/plans',
    fields: priceFields(tomorrow(), plan.rates.at(-1)),
    effect(typed) {
      const before = rateOn(plan, typed.validFrom);
      return (
        <>
          <Facts
            of={{
              'In place of': before && priceWords(before),
              [`From ${day(typed.validFrom)}`]: priceWords(priceOf(typed)),
            }}
          />
          <p>Every meter on this plan is sent the new price.</p>
        </>
      );
    },
    confirm: 'Change the price',
    async run(typed) {
      await api.POST('/backoffice/plans', {
        body: { id: plan.id, rates: [priceOf(typed)] },
        headers: because(typed.why),
      });
      return `The new price starts on ${day(typed.validFrom)}.`;
    },
  });

const termFields = (plan?: Plan) => ({
  name: { label: 'Name', initial: plan?.name },
  lowBalanceDefault: {
    ...decimalField('Warn below a balance of'),
    initial: plan?.lowBalanceDefault,
  },
  taxPercent: {
    ...decimalField('Tax in the price, per cent'),
    initial: plan?.taxPercent,
  },
});

const termsOf = (
  typed: Record<keyof ReturnType<typeof termFields>, string>,
) => ({
  name: typed.name,
  lowBalanceDefault: decimalOf(typed.lowBalanceDefault),
  taxPercent: decimalOf(typed.taxPercent),
});

export const changeTerms = (plan: Plan) =>
  act({
    title: `Change the terms of ${plan.name}`,
    call: 'POST /backoffice/plans',
    fields: { ...termFields(plan), why: WHY },
    effect(typed) {
      const { name, lowBalanceDefault, taxPercent } = termsOf(typed);
      return `${name} warns below ${money(lowBalanceDefault)}. Its prices include ${Number(taxPercent)}% tax from today. A plan's first tax also covers earlier days that have no invoice yet. Prices and issued invoices stay as they are.`;
    },
    confirm: 'Change the terms',
    async run(typed) {
      await api.POST('/backoffice/plans', {
        body: { id: plan.id, ...termsOf(typed), rates: [] },
        headers: because(typed.why),
      });
      return 'The terms are changed.';
    },
  });

export const addPlan = (plans: Plan[]) =>
  act({
    title: 'Add a plan',
    call: 'POST /backoffice/plans',
    fields: {
      ...termFields(),
      id: {
        label: 'Short name for files',
        hint: 'Such as home-prepaid.',
        problem: typed =>
          plans.some(({ id }) => id === typed)
            ? 'Another plan has this.'
            : undefined,
      },
      ...priceFields(dayAt()),
    },
    effect: typed =>
      `${typed.name} costs ${priceWords(priceOf(typed))}. No supply is on it until you put one there.`,
    confirm: 'Add the plan',
    async run(typed) {
      await api.POST('/backoffice/plans', {
        body: { id: typed.id, ...termsOf(typed), rates: [priceOf(typed)] },
        headers: because(typed.why),
      });
      return `${typed.name} is added.`;
    },
  });
