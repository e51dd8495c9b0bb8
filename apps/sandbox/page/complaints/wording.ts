import type {
  ComplaintCategory,
  ComplaintStatus,
} from '@smart-gas-meter/domain/wire/complaints';
import type { Tone } from '../parts/Tag';

export const CATEGORY_WORDS: Record<ComplaintCategory, string> = {
  NoGas: 'No gas',
  Leak: 'Leak',
  MeterFault: 'Meter fault',
  Billing: 'Billing',
  RechargeNotCredited: 'Recharge not credited',
  Other: 'Other',
};

export const STATUS_LOOKS: Record<
  ComplaintStatus,
  { words: string; tone: Tone }
> = {
  Open: { words: 'Open', tone: 'notice' },
  InProgress: { words: 'In progress', tone: 'notice' },
  Resolved: { words: 'Resolved', tone: 'good' },
  Closed: { words: 'Closed', tone: 'neutral' },
  Reopened: { words: 'Reopened', tone: 'caution' },
};
