import type { Money } from '@smart-gas-meter/domain/money';
import type { Instant } from '@smart-gas-meter/domain/wire/common';

interface Code {
  code: string;
}
interface Credit {
  amount: Money;
  serial: string;
  reference: string;
}
interface Balance {
  serial: string;
  balance: Money;
}
interface Reopenable {
  reference: string;
  /** When the chance to reopen ends. */
  until: Instant;
}

/** The facts that each kind of message tells. `wording.ts` formats a fact by its name. */
interface Facts {
  SignInCode: Code;
  LinkCode: Code & { serial: string };
  DeleteAccountCode: Code;
  StaffCode: Code;

  TokenWaiting: Credit & { token: string };
  CashReceived: Credit;
  Refunded: Credit;

  LowBalance: Balance;
  LowBalanceWithDays: Balance & { daysLeft: number };
  LowBalanceNeedsSupplier: Balance;
  /** `amount` is the least top-up that brings the gas back. */
  GasOff: Balance & { amount: Money };
  GasOffCreditWaiting: { serial: string; amount: Money };
  GasOffCreditRefused: { serial: string; amount: Money };
  GasOffNeedsSupplier: { serial: string };
  /** No balance: a healthy one is not reviewed, so it could be stale when sent. */
  GasOn: { serial: string };
  GasOnButLow: Balance;

  /** `contact` is whom to ring. */
  LeakReported: {
    reference: string;
    consumerNumber: string;
    address: string;
    contact: string;
  };
  ComplaintAnswered: { reference: string };
  ComplaintResolved: Reopenable;
  ComplaintResolvedAgain: { reference: string };
  ComplaintClosing: Reopenable;
}

export type MessageKind = keyof Facts;

export type MessageContent = {
  [Kind in MessageKind]: { kind: Kind } & Facts[Kind];
}[MessageKind];

type Blanks<Kind extends MessageKind> = Record<
  keyof Facts[Kind] | 'supplier' | 'helpline',
  string
>;

/**
 * One language's words. A carrier passes only a text that matches what was
 * registered, so a template fills its blanks and never chooses between wordings.
 */
export type Templates = {
  [Kind in MessageKind]: (blanks: Blanks<Kind>) => {
    /** For e-mail; an SMS has only the text. */
    subject: string;
    text: string;
  };
};
