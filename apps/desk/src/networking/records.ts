import type { Reply } from './api';

export type Supply = Reply<'/backoffice/supplies/{meterId}'>;
export type PaymentFile = Reply<'/backoffice/payments/{reference}'>;
export type Payment =
  Reply<'/backoffice/supplies/{meterId}/payments'>['items'][number];
export type Complaint = Reply<'/backoffice/complaints/{id}'>;
export type Difference = Reply<'/backoffice/discrepancies'>['items'][number];
export type Member = Reply<'/backoffice/staff'>['items'][number];
export type Plan = Reply<'/backoffice/plans'>['plans'][number];
