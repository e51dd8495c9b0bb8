import { LANGUAGES } from '@smart-gas-meter/domain/wire/account';
import { twoLines } from '../common/cells';
import { Facts } from '../common/Facts';
import { api, dataOf } from '../networking/api';
import type { Plan, Supply } from '../networking/records';
import { count, day, inWords, money, tomorrow } from '../utils/format';
import { rateOn } from '../utils/rates';
import { act, WHY } from './act';
import { sameTenant } from './sameTenant';

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

export function changeDetails(supply: Supply) {
  const { customerName: name, mobile, address, language } = supply;
  const before: Record<string, string> = { name, mobile, address, language };
  /** Only these are sent, so a colleague's change to another detail stays. */
  const changesIn = ({ note, ...typed }: Record<string, string>) =>
    Object.entries(typed).filter(([detail, value]) => value !== before[detail]);
  const callWith = (typed: Record<string, string>) => ({
    params: { path: supply },
    body: {
      ...Object.fromEntries(changesIn(typed)),
      meterId: supply.meterId,
      note: typed.note,
    },
  });
  return act({
    title: 'Change details',
    call: 'PATCH /backoffice/consumers/{consumerNumber}',
    intro:
      "For a new customer, record a move instead: they must not see this one's history.",
    fields: {
      name: { label: 'Name', initial: name },
      mobile: { label: 'Mobile', type: 'tel', initial: mobile },
      address: { label: 'Address', initial: address, optional: true },
      language: {
        label: 'Language of messages',
        initial: language,
        choices: Object.fromEntries(
          LANGUAGES.map(code => [code, languageNames.of(code) ?? code]),
        ),
      },
      note: WHY,
    },
    check: sameTenant(supply),
    async effect(typed) {
      if (changesIn(typed).length === 0)
        throw new Error('Nothing has been changed.');
      const { linksEnded } = await dataOf(
        api.POST(
          '/backoffice/consumers/{consumerNumber}/preview',
          callWith(typed),
        ),
      );
      const changes = changesIn(typed).map(([detail, value]) => [
        inWords(detail),
        twoLines(value || 'None', `was ${before[detail] || 'none'}`),
      ]);
      return (
        <>
          <Facts of={Object.fromEntries(changes)} />
          {linksEnded > 0 && (
            <p>
              {count(linksEnded, 'app account')} linked by the old mobile will
              no longer see this meter.
            </p>
          )}
        </>
      );
    },
    confirm: 'Save',
    async run(typed) {
      await api.PATCH(
        '/backoffice/consumers/{consumerNumber}',
        callWith(typed),
      );
      return 'The details are changed.';
    },
  });
}

export const changePlan = (supply: Supply, plans: Plan[]) =>
  act({
    title: 'Change plan',
    call: 'POST /backoffice/consumers/{consumerNumber}/plan',
    fields: {
      plan: {
        label: 'Plan',
        initial: supply.plan.id,
        choices: Object.fromEntries(plans.map(({ id, name }) => [id, name])),
      },
      from: { label: 'From', type: 'date', initial: tomorrow() },
      note: WHY,
    },
    check: sameTenant(supply),
    async effect(body) {
      await api.POST('/backoffice/consumers/{consumerNumber}/plan/preview', {
        params: { path: supply },
        body,
      });
      const plan = plans.find(({ id }) => id === body.plan);
      const price = plan && rateOn(plan, body.from);
      return (
        <Facts
          of={{
            Now: twoLines(
              supply.plan.name,
              `${money(supply.plan.ratePerScm)} per SCM`,
            ),
            [`From ${day(body.from)}`]: twoLines(
              plan?.name,
              price && `${money(price.ratePerScm)} per SCM`,
            ),
          }}
        />
      );
    },
    confirm: 'Change the plan',
    async run(typed, requestId) {
      await api.POST('/backoffice/consumers/{consumerNumber}/plan', {
        params: { path: supply },
        body: { ...typed, requestId },
      });
      return `The plan changes on ${day(typed.from)}.`;
    },
  });
