import { moneyText, scmText } from '@smart-gas-meter/domain/money';
import {
  MOST_METERS_IN_BATCH,
  type RegisteredMeter,
  type RegistrationResult,
} from '@smart-gas-meter/domain/wire/supplierData';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Feature } from '../feature';
import { meterNotFound } from '../http/refusal';
import { decimal, instantText, storableText } from '../http/schemas';
import type { MeterRow } from './meterRows';
import { registerMeters } from './registerMeters';
import { rejectedRowsSchema } from './supplierFields';
import { meters } from './tables';

const registrationResultSchema = z.object({
  registered: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  rejected: rejectedRowsSchema,
}) satisfies z.ZodType<RegistrationResult>;

const registeredMeterSchema = z.object({
  id: z.string(),
  serial: z.string(),
  consumerNumber: z.string(),
  customerName: z.string(),
  mobile: z.string(),
  planId: z.string(),
  openedAt: instantText,
  balance: decimal,
  creditTotal: decimal,
  cumulativeScm: decimal.nullable(),
  valveOpen: z.boolean(),
  tamper: z.boolean(),
  reportCounter: z.number(),
  lastReadingAt: instantText,
  lastHeardAt: instantText.nullable(),
  lastSyncAt: instantText.nullable(),
}) satisfies z.ZodType<RegisteredMeter>;

const viewOf = (meter: MeterRow): RegisteredMeter => ({
  id: meter.id,
  serial: meter.serial,
  consumerNumber: meter.consumerNumber,
  customerName: meter.customerName,
  mobile: meter.mobile,
  planId: meter.planId,
  openedAt: meter.openedAt.toISOString(),
  balance: moneyText(meter.balance),
  creditTotal: moneyText(meter.creditTotal),
  cumulativeScm: meter.litres === null ? null : scmText(meter.litres),
  valveOpen: meter.valveOpen,
  tamper: meter.tamper,
  reportCounter: meter.reportCounter,
  lastReadingAt: meter.lastReadingAt.toISOString(),
  lastHeardAt: meter.lastHeardAt?.toISOString() ?? null,
  lastSyncAt: meter.lastSyncAt?.toISOString() ?? null,
});

/** Rows are checked one by one, so that a bad one is named and the rest are taken. */
const registrationRow = z.unknown().meta({
  description:
    '{serial, consumerNumber, customerName, mobile, planId}, and optionally decoderKey, receiptKey, openedAt, openingBalance, openingScm, openingCreditTotal',
});

export const registryFeature: Feature = {
  name: 'registry',
  routes(api, services) {
    api.post(
      '/backoffice/meters',
      {
        config: { access: 'backOffice' },
        bodyLimit: MOST_METERS_IN_BATCH * 2_000,
        schema: {
          summary: "Register meters, or update their customers' details",
          body: z.object({
            meters: z.array(registrationRow).max(MOST_METERS_IN_BATCH),
          }),
          response: { 200: registrationResultSchema },
        },
      },
      request => registerMeters(services, request.body.meters),
    );

    api.get(
      '/backoffice/meters/:serial',
      {
        config: { access: 'backOffice' },
        schema: {
          summary: 'One meter as the server knows it',
          params: z.object({ serial: storableText }),
          response: { 200: registeredMeterSchema },
        },
      },
      async request => {
        const [meter] = await services.db
          .select()
          .from(meters)
          .where(eq(meters.serial, request.params.serial));
        if (!meter) throw meterNotFound();
        return viewOf(meter);
      },
    );
  },
};
