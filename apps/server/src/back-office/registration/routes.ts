import { moneyText, scmText } from '@smart-gas-meter/domain/money';
import {
  MOST_METERS_IN_BATCH,
  type RegisteredMeter,
  type RegistrationResult,
} from '@smart-gas-meter/domain/wire/supplierData';
import type { StockMeter } from '@smart-gas-meter/domain/wire/supplyActs';
import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../../http/api';
import { planOn } from '../../plans/rateBook';
import type { Services } from '../../services';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { meterNotFound } from '../../http/refusal';
import {
  decimal,
  instantText,
  pageOf,
  paging,
  storableText,
} from '../../http/schemas';
import {
  selectMeterRecords,
  type MeterRecords,
} from '../../supplies/meterRecords';
import { installations } from '../../supplies/tables';
import { registerMeters } from './registerMeters';
import { listStock, registerStock } from './stock';
import { rejectedRowsSchema } from '../../http/supplierFields';
import { devices } from '../../devices/tables';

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

const viewOf = (
  { supply, device, terms }: MeterRecords,
  today: CalendarDate,
): RegisteredMeter => ({
  id: supply.id,
  serial: device.serial,
  consumerNumber: supply.consumerNumber,
  customerName: supply.customerName,
  mobile: supply.mobile,
  planId: planOn(terms, today),
  openedAt: supply.openedAt.toISOString(),
  balance: moneyText(device.balance),
  creditTotal: moneyText(device.creditTotal),
  cumulativeScm: device.litres === null ? null : scmText(device.litres),
  valveOpen: device.valveOpen,
  tamper: device.tamper,
  reportCounter: device.reportCounter,
  lastReadingAt: device.lastReadingAt.toISOString(),
  lastHeardAt: device.lastHeardAt?.toISOString() ?? null,
  lastSyncAt: device.lastSyncAt?.toISOString() ?? null,
});

/** Rows are checked one by one, so that a bad one is named and the rest are taken. */
const registrationRow = z.unknown().meta({
  description:
    '{serial, consumerNumber, customerName, mobile, planId}, and optionally address, language, change, decoderKey, receiptKey, openedAt, openingBalance, openingScm, openingCreditTotal',
});

const stockRow = z.unknown().meta({
  description:
    '{serial}, and optionally decoderKey, receiptKey, openedAt, openingBalance, openingScm, openingCreditTotal',
});

const stockMeterSchema = z.object({
  serial: z.string(),
  lastHeardAt: instantText.nullable(),
}) satisfies z.ZodType<StockMeter>;

export function registrationRoutes(api: Api, services: Services): void {
  const { db, calendar, clock } = services;
  api.post(
    '/backoffice/meters',
    {
      config: { access: 'backOffice', role: 'Admin' },
      bodyLimit: MOST_METERS_IN_BATCH * 2_000,
      schema: {
        summary: "Register meters, or update their customers' details",
        body: z.object({
          meters: z.array(registrationRow).max(MOST_METERS_IN_BATCH),
        }),
        response: { 200: registrationResultSchema },
      },
    },
    request => registerMeters(services, request.body.meters, request.actor),
  );

  api.post(
    '/backoffice/stock',
    {
      config: { access: 'backOffice', role: 'Admin' },
      bodyLimit: MOST_METERS_IN_BATCH * 1_000,
      schema: {
        summary: 'Add meters to stock',
        body: z.object({ meters: z.array(stockRow).max(MOST_METERS_IN_BATCH) }),
        response: { 200: registrationResultSchema },
      },
    },
    request => registerStock(services, request.body.meters),
  );

  api.get(
    '/backoffice/stock',
    {
      config: { access: 'backOffice', role: 'Agent' },
      schema: {
        summary: 'Meters that have no customer yet, by serial',
        querystring: paging,
        response: { 200: pageOf(stockMeterSchema) },
      },
    },
    request => listStock(services, request.query),
  );

  api.get(
    '/backoffice/meters/:serial',
    {
      config: { access: 'backOffice', role: 'Agent' },
      schema: {
        summary: 'One meter as the server knows it',
        params: z.object({ serial: storableText }),
        response: { 200: registeredMeterSchema },
      },
    },
    async request => {
      const [meter] = await selectMeterRecords(db).where(
        and(
          eq(devices.serial, request.params.serial),
          isNull(installations.endedAt),
        ),
      );
      if (!meter) throw meterNotFound();
      return viewOf(meter, calendar.dateOf(clock.now()));
    },
  );
}
