import type { Decimal, Instant } from './common';
import type { ComplaintStatus } from './complaints';

/** Facts only: the app puts them into the customer's language. */
export type NoticeContent =
  | { kind: 'LowBalance'; meterId: string; balance: Decimal; currency: string }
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

/** GET /notices: those not yet marked seen by POST /notices/seen `{ids}`, oldest first. */
export interface NoticeList {
  notices: Notice[];
}
