import { CODE_LIFE_MINUTES } from '@smart-gas-meter/domain/wire/account';
import type { Templates } from '../../kinds';

const CODE_ADVICE = `It works for ${CODE_LIFE_MINUTES} minutes. We will never call to ask for it.`;

export const days = (count: number) =>
  count === 0
    ? 'under a day'
    : count === 1
      ? 'about 1 day'
      : `about ${count} days`;

export const templates: Templates = {
  SignInCode: ({ code, supplier }) => ({
    subject: `Your ${supplier} code`,
    text: `${code} is your ${supplier} code to sign in. ${CODE_ADVICE}`,
  }),
  LinkCode: ({ code, supplier, serial }) => ({
    subject: `Your ${supplier} code`,
    text: `${code} is your ${supplier} code to add your meter ending ${serial} to an account. ${CODE_ADVICE}`,
  }),
  DeleteAccountCode: ({ code, supplier }) => ({
    subject: `Your ${supplier} code`,
    text: `${code} is your ${supplier} code to delete your account. ${CODE_ADVICE}`,
  }),
  StaffCode: ({ code, supplier }) => ({
    subject: `Your ${supplier} staff code`,
    text: `${code} is your ${supplier} code to sign in as staff. ${CODE_ADVICE}`,
  }),

  TokenWaiting: ({ supplier, amount, serial, token, reference }) => ({
    subject: 'Your recharge is waiting',
    text: `${supplier}: ${amount} is paid but not yet on your meter ending ${serial}. Key in ${token} or sync in the app. Ref ${reference}`,
  }),
  CashReceived: ({ supplier, amount, serial, reference }) => ({
    subject: 'Your cash receipt',
    text: `${supplier}: we received ${amount} in cash for your meter ending ${serial}. Ref ${reference}`,
  }),
  Refunded: ({ supplier, amount, serial, reference }) => ({
    subject: 'Your refund',
    text: `${supplier}: ${amount} paid for your meter ending ${serial} has been refunded to the account that paid it. Ref ${reference}`,
  }),

  LowBalance: ({ supplier, serial, balance }) => ({
    subject: 'Your gas balance is low',
    text: `${supplier}: low balance. Your meter ending ${serial} has ${balance} left. Recharge soon to keep your gas on.`,
  }),
  LowBalanceWithDays: ({ supplier, serial, balance, daysLeft }) => ({
    subject: 'Your gas balance is low',
    text: `${supplier}: low balance. Your meter ending ${serial} has ${balance} left, enough for ${daysLeft}. Recharge soon to keep your gas on.`,
  }),
  LowBalanceNeedsSupplier: ({ supplier, serial, balance, helpline }) => ({
    subject: 'Your gas balance is low',
    text: `${supplier}: low balance. Your meter ending ${serial} has ${balance} left and needs our help. Call ${helpline} before you pay.`,
  }),
  GasOff: ({ supplier, serial, balance, amount }) => ({
    subject: 'Your gas is off',
    text: `${supplier}: your gas is off. Your meter ending ${serial} is at ${balance}. Recharge at least ${amount} to restore it.`,
  }),
  GasOffCreditWaiting: ({ supplier, amount, serial }) => ({
    subject: 'Your gas is off',
    text: `${supplier}: your gas is off, but ${amount} is waiting for your meter ending ${serial}. Key in its token or sync in the app.`,
  }),
  GasOffNeedsSupplier: ({ supplier, serial, helpline }) => ({
    subject: 'Your gas is off',
    text: `${supplier}: your gas is off at your meter ending ${serial}, and paying will not restore it. Call ${helpline}.`,
  }),
  GasOffCreditRefused: ({ supplier, serial, amount, helpline }) => ({
    subject: 'Your gas is off',
    text: `${supplier}: your gas is off, and your meter ending ${serial} refused ${amount} of paid credit. Call ${helpline}.`,
  }),
  GasOnButLow: ({ supplier, serial, balance }) => ({
    subject: 'Your gas is back on',
    text: `${supplier}: your gas is back on, but your meter ending ${serial} has only ${balance}. Check that no burner was left open.`,
  }),
  GasOn: ({ supplier, serial }) => ({
    subject: 'Your gas is back on',
    text: `${supplier}: your gas is back on at your meter ending ${serial}. Check that no burner was left open.`,
  }),

  LeakReported: ({
    supplier,
    reference,
    contact,
    consumerNumber,
    address,
  }) => ({
    subject: `GAS LEAK reported: ${reference}`,
    text: `${supplier}: GAS LEAK ${reference}. Ring ${contact}. Consumer ${consumerNumber}, ${address}`,
  }),
  ComplaintAnswered: ({ supplier, reference }) => ({
    subject: `We replied to complaint ${reference}`,
    text: `${supplier}: we have replied to your complaint ${reference}. Read the reply in the app.`,
  }),
  ComplaintResolved: ({ supplier, reference, until }) => ({
    subject: `Complaint ${reference} is resolved`,
    text: `${supplier}: your complaint ${reference} is resolved. If the problem remains, reopen it in the app before ${until}.`,
  }),
  ComplaintResolvedAgain: ({ supplier, reference }) => ({
    subject: `Complaint ${reference} is resolved`,
    text: `${supplier}: your reopened complaint ${reference} is resolved. If it is still not fixed, raise a follow-up in the app.`,
  }),
  ComplaintClosing: ({ supplier, reference, until }) => ({
    subject: `Last day to reopen complaint ${reference}`,
    text: `${supplier}: last day to reopen your complaint ${reference}. If the problem remains, reopen it in the app before ${until}.`,
  }),
};
