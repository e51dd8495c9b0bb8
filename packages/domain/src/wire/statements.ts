import type { Decimal } from './common';

export const STATEMENT_STATUSES = ['Paid', 'Due'] as const;
export type StatementStatus = (typeof STATEMENT_STATUSES)[number];

/** Listed by GET /meters/{id}/statements as a page, newest first. */
export interface Statement {
  id: string;
  meterId: string;
  /** YYYY-MM */
  month: string;
  consumptionScm: Decimal;
  amount: Decimal;
  currency: string;
  status: StatementStatus;
  /** What is left to pay of a month that ended below zero; 0 once it is Paid. */
  due: Decimal;
  /** A path on the server; it needs the session. */
  pdfUrl: string;
}
