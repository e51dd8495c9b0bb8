import type { StaffRole } from '@smart-gas-meter/domain/wire/staff';
import { Facts } from '../common/Facts';
import { api, because } from '../networking/api';
import type { Member, Plan } from '../networking/records';
import { day, dayAt, money, tomorrow } from '../utils/format';
import { act, WHY } from './act';
import { decimalField, decimalOf } from './figures';

const ROLES: Record<StaffRole, string> = {
  Agent: 'Agent: callers, complaints, moves and meters',
  Finance: 'Finance: also money and exports',
  Admin: 'Admin: also staff, plans and imports',
};

export const saveMember = (member?: Member) =>
  act({
    title: member ? `Change ${member.name}` : 'Add a member',
    call: 'POST /backoffice/staff',
    fields: {
      name: { label: 'Name', initial: member?.name },
      email: {
        label: 'E-mail address',
        type: 'email',
        initial: member?.email,
        problem: typed =>
          member && typed !== member.email
            ? 'For a new address, add a member and remove this one.'
            : undefined,
      },
      role: { label: 'Role', choices: ROLES, initial: member?.role },
      why: WHY,
    },
    effect: ({ name, email, role }) => (
      <Facts
        of={{
          'Name': name,
          'Codes go to': email,
          'Role': ROLES[role as StaffRole],
        }}
      />
    ),
    confirm: 'Save',
    async run({ name, email, role, why }) {
      await api.POST('/backoffice/staff', {
        body: { name, email, role: role as StaffRole },
        headers: because(why),
      });
      return `${name} can sign in as ${role}.`;
    },
  });

export const removeMember = ({ id, name, email }: Member) =>
  act({
    title: `Remove ${name}`,
    call: 'DELETE /backoffice/staff/{id}',
    fields: { why: WHY },
    effect: () =>
      `${email} is signed out at once, and cannot sign in again. What they did stays in the action log.`,
    confirm: 'Remove',
    async run({ why }) {
      await api.DELETE('/backoffice/staff/{id}', {
        params: { path: { id } },
        headers: because(why),
      });
      return `${name} is removed.`;
    },
  });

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

export const changePrice = ({ id, name, rates }: Plan) =>
  act({
    title: `Change the price of ${name}`,
    call: 'POST /backoffice/plans',
    fields: priceFields(tomorrow(), rates.at(-1)),
    effect(typed) {
      const before = rates.findLast(rate => rate.validFrom < typed.validFrom);
      return (
        <>
          <Facts
            of={{
              Before: before && priceWords(before),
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
        body: { id, rates: [priceOf(typed)] },
        headers: because(typed.why),
      });
      return `The new price starts on ${day(typed.validFrom)}.`;
    },
  });

export const addPlan = (plans: Plan[]) =>
  act({
    title: 'Add a plan',
    call: 'POST /backoffice/plans',
    fields: {
      name: { label: 'Name' },
      id: {
        label: 'Short name for files',
        hint: 'Such as home-prepaid.',
        problem: typed =>
          plans.some(({ id }) => id === typed)
            ? 'Another plan has this.'
            : undefined,
      },
      low: decimalField('Warn below a balance of'),
      tax: decimalField('Tax included in the price, per cent'),
      ...priceFields(dayAt()),
    },
    effect: typed =>
      `${typed.name} costs ${priceWords(priceOf(typed))}. No supply is on it until you put one there.`,
    confirm: 'Add the plan',
    async run({ id, name, low, tax, why, ...price }) {
      await api.POST('/backoffice/plans', {
        body: {
          id,
          name,
          lowBalanceDefault: decimalOf(low),
          taxPercent: decimalOf(tax),
          rates: [priceOf(price)],
        },
        headers: because(why),
      });
      return `${name} is added.`;
    },
  });
