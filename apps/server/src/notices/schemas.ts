import { NEXT_STEPS } from '@smart-gas-meter/domain/creditPosition';
import { COMPLAINT_STATUSES } from '@smart-gas-meter/domain/wire/complaints';
import {
  SUPPLY_NOTICES,
  type NoticeList,
} from '@smart-gas-meter/domain/wire/notices';
import { z } from 'zod';
import { decimal, instantText } from '../http/schemas';

const anyNotice = z.object({ id: z.string(), at: instantText });
const meterNotice = anyNotice.extend({
  meterId: z.string(),
  currency: z.string(),
});

export const noticeListSchema = z.object({
  notices: z.array(
    z.discriminatedUnion('kind', [
      meterNotice.extend({
        kind: z.enum(SUPPLY_NOTICES),
        balance: decimal,
        nextStep: z.enum(NEXT_STEPS),
        leastToPay: z.number().nullable(),
        daysLeft: z.number().nullable(),
      }),
      meterNotice.extend({
        kind: z.literal('PaymentConfirmedLate'),
        amount: decimal,
        reference: z.string(),
      }),
      meterNotice.extend({
        kind: z.literal('CreditArrived'),
        credited: decimal,
        amount: decimal.optional(),
      }),
      meterNotice.extend({
        kind: z.literal('PriceChange'),
        validFrom: z.string(),
        ratePerScm: decimal,
        fixedMonthly: decimal,
      }),
      anyNotice.extend({
        kind: z.literal('ComplaintChanged'),
        complaintId: z.string(),
        reference: z.string(),
        status: z.enum(COMPLAINT_STATUSES),
        replied: z.boolean().optional(),
      }),
    ]),
  ),
}) satisfies z.ZodType<NoticeList>;
