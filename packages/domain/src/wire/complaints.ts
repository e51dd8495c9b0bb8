export const COMPLAINT_CATEGORIES = [
  'NoGas',
  'Leak',
  'MeterFault',
  'Billing',
  'RechargeNotCredited',
  'Other',
] as const;
export type ComplaintCategory = (typeof COMPLAINT_CATEGORIES)[number];

export const COMPLAINT_STATUSES = [
  'Open',
  'InProgress',
  'Resolved',
  'Closed',
  'Reopened',
] as const;
export type ComplaintStatus = (typeof COMPLAINT_STATUSES)[number];
