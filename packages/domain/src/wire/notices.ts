import type { NextStep } from '../creditPosition';
import type { CalendarDate, Decimal, Instant } from './common';
import type { ComplaintStatus } from './complaints';

export const SUPPLY_NOTICES = ['LowBalance', 'GasOff', 'GasOn'] as const;

/** Facts only: the app puts them into the customer's language. */
export type NoticeContent =
  | {
      /** A meter has at most one of these, kept up to date while the balance is low or the gas off. */
      kind: (typeof SUPPLY_NOTICES)[number];
      meterId: string;
      balance: Decimal;
      currency: string;
      nextStep: NextStep;
      leastToPay: number | null;
      daysLeft: number | null;
    }
  | {
      kind: 'PaymentConfirmedLate';
      meterId: string;
      amount: Decimal;
      currency: string;
      reference: string;
    }
  | {
      kind: 'CreditArrived';
      meterId: string;
      credited: Decimal;
      /** What was paid for it. The first release's notices lack it. */
      amount?: Decimal;
      currency: string;
    }
  | {
      /** The prices that will hold from a coming day. */
      kind: 'PriceChange';
      meterId: string;
      validFrom: CalendarDate;
      ratePerScm: Decimal;
      fixedMonthly: Decimal;
      currency: string;
    }
  | {
      kind: 'ComplaintChanged';
      complaintId: string;
      reference: string;
      status: ComplaintStatus;
      /** Staff wrote something for the author to read. */
      replied?: boolean;
    };

export type Notice = NoticeContent & { id: string; at: Instant };

/** GET /notices: those that this session has not marked by POST /notices/seen `{ids}`, oldest first. */
export interface NoticeList {
  notices: Notice[];
}
