import { MONEY_PLACES, RATE_PLACES } from '@smart-gas-meter/domain/money';
import type { SupplierPlan } from '@smart-gas-meter/domain/wire/supplierData';
import type { Plan } from '@smart-gas-meter/domain/wire/usage';
import { z } from 'zod';
import { decimal, storableText } from '../http/schemas';
import { decimalField } from '../http/supplierFields';

export const calendarDate = z.iso
  .date('must be a date such as 2027-01-31')
  .refine(date => date >= '1970' && date < '3000', 'is out of range');

const words = (most: number) => storableText.trim().min(1).max(most);
const charge = decimalField(MONEY_PLACES, 0, 1_000_000);

export const planChangeSchema = z.object({
  id: z
    .string()
    .regex(/^\w[\w.-]{0,39}$/, 'must be up to 40 letters, digits, . _ or -'),
  name: words(80).optional(),
  benefits: z.array(words(200)).max(20).optional(),
  lowBalanceDefault: charge.optional(),
  taxPercent: decimalField(2, 0, 100).optional(),
  rates: z
    .array(
      z.object({
        validFrom: calendarDate,
        ratePerScm: decimalField(RATE_PLACES, 0.01, 10_000),
        fixedMonthly: charge,
      }),
    )
    .max(200)
    .refine(
      rates => new Set(rates.map(rate => rate.validFrom)).size === rates.length,
      'has two rates for one date',
    )
    .default([]),
});
export type PlanChange = z.output<typeof planChangeSchema>;

const datedRate = {
  validFrom: z.string(),
  ratePerScm: decimal,
  fixedMonthly: decimal,
};
export const datedRateSchema = z.object(datedRate);

const terms = {
  id: z.string(),
  name: z.string(),
  benefits: z.array(z.string()),
  lowBalanceDefault: decimal,
};

export const supplierPlanSchema = z.object({
  ...terms,
  taxPercent: decimal,
  rates: z.array(datedRateSchema),
}) satisfies z.ZodType<SupplierPlan>;

export const planSchema = z.object({
  ...terms,
  ...datedRate,
  currency: z.string(),
  comingPrices: z.array(datedRateSchema),
  lateOnMeter: z.boolean(),
}) satisfies z.ZodType<Plan>;
