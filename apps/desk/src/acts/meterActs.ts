import { api, because, dataOf } from '../networking/api';
import type { Supply } from '../networking/records';
import { money } from '../utils/format';
import { act, WHY } from './act';

export const acceptCredit = (serial: string, finding: string) =>
  act({
    title: `Accept the credit on meter ${serial}`,
    call: 'POST /backoffice/meters/{serial}/accept-credit',
    fields: { why: WHY },
    effect: () =>
      `${finding} The difference is entered in the ledger as the supplier's loss. The meter's balance does not change.`,
    confirm: 'Accept the credit',
    async run({ why }) {
      const { accepted } = await dataOf(
        api.POST('/backoffice/meters/{serial}/accept-credit', {
          params: { path: { serial } },
          body: {},
          headers: because(why),
        }),
      );
      return `${money(accepted)} is accepted.`;
    },
  });

const ACCEPTANCES = {
  counter:
    "The meter's reports count again from its new counter. Do this only if you know why it was reset: a copied meter looks the same.",
  settings:
    "The adjustments that only the meter remembers are entered in the ledger, and it is sent its plan's prices.",
};

export const acceptFromMeter = (
  what: keyof typeof ACCEPTANCES,
  serial: string,
) =>
  act({
    title: `Accept the ${what} of meter ${serial}`,
    call: `POST /backoffice/meters/{serial}/accept-${what}`,
    fields: { note: WHY },
    effect: () => ACCEPTANCES[what],
    confirm: `Accept the ${what}`,
    async run(body) {
      await api.POST(`/backoffice/meters/{serial}/accept-${what}`, {
        params: { path: { serial } },
        body,
      });
      return 'Accepted.';
    },
  });

export const removeLink = (
  { consumerNumber, meterId }: Supply,
  identifier: string,
) =>
  act({
    title: 'Unlink this account',
    call: 'POST /backoffice/links/{consumerNumber}/remove',
    fields: { why: WHY },
    effect: () =>
      `${identifier} no longer sees this meter in the app. The meter and its credit stay as they are.`,
    confirm: 'Unlink',
    async run({ why }) {
      await api.POST('/backoffice/links/{consumerNumber}/remove', {
        params: { path: { consumerNumber } },
        body: { identifier, meterId },
        headers: because(why),
      });
      return `${identifier} is unlinked.`;
    },
  });

export const explainInvoice = (number: string) =>
  act({
    title: `Explain invoice ${number}`,
    call: 'POST /backoffice/invoices/{number}/explain',
    fields: { note: { ...WHY, label: 'The cause' } },
    effect: () =>
      'The fault leaves the audit. The invoice and the balance stay as they are.',
    confirm: 'Record the cause',
    async run(body) {
      await api.POST('/backoffice/invoices/{number}/explain', {
        params: { path: { number } },
        body,
      });
      return 'The cause is recorded.';
    },
  });
