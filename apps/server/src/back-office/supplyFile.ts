import { moneyText, rateText } from '@smart-gas-meter/domain/money';
import { desc, eq } from 'drizzle-orm';
import { z } from 'zod';
import { referenceOf } from '../complaints/reference';
import { complaintSchema } from '../complaints/schemas';
import { complaints } from '../complaints/tables';
import { devices } from '../devices/tables';
import type { Api } from '../http/api';
import { meterNotFound } from '../http/refusal';
import { decimal, instantText, meterParams } from '../http/schemas';
import { plans } from '../plans/tables';
import type { Services } from '../services';
import { requireMeter } from '../supplies/meterRecords';
import { planInForce, rateInForce } from '../supplies/planTerms';
import { installations, meters, supplies } from '../supplies/tables';
import { readOwed } from './acts/settle';
import { readSupplyMoney, supplyMoneySchema } from './supplyMoney';

const MOST_COMPLAINTS = 20;

const tenancy = z.object({
  meterId: z.string(),
  customerName: z.string(),
  openedAt: instantText,
  closedAt: instantText.nullable(),
});

const supplyFileSchema = tenancy.extend({
  consumerNumber: z.string(),
  mobile: z.string(),
  address: z.string(),
  language: z.string(),
  serial: z.string(),
  valveOpen: z.boolean(),
  tamper: z.boolean(),
  lastHeardAt: instantText.nullable(),
  lastSyncAt: instantText.nullable(),
  plan: z.object({ id: z.string(), name: z.string(), ratePerScm: decimal }),
  money: supplyMoneySchema,
  owed: decimal.describe('To a customer who has left; below zero, by them'),
  tenancies: z
    .array(tenancy)
    .describe('Every supply of this consumer number, newest first'),
  devices: z.array(
    z.object({
      serial: z.string(),
      startedAt: instantText,
      endedAt: instantText.nullable(),
    }),
  ),
  complaints: z
    .array(
      complaintSchema.pick({
        reference: true,
        category: true,
        status: true,
        createdAt: true,
      }),
    )
    .describe(`The newest ${MOST_COMPLAINTS}, open ones first`),
});

const textOf = (at: Date | null) => at?.toISOString() ?? null;

const tenancyOf = (
  supply: Pick<
    typeof supplies.$inferSelect,
    'id' | 'customerName' | 'openedAt' | 'closedAt'
  >,
) => ({
  meterId: supply.id,
  customerName: supply.customerName,
  openedAt: supply.openedAt.toISOString(),
  closedAt: textOf(supply.closedAt),
});

async function readPlan({ db, clock, calendar }: Services, id: string) {
  const today = calendar.dateOf(clock.now());
  const [plan] = await db
    .select({ id: plans.id, name: plans.name, rate: rateInForce(today) })
    .from(meters)
    .innerJoin(plans, eq(plans.id, planInForce(today)))
    .where(eq(meters.id, id));
  if (!plan) throw meterNotFound();
  return { ...plan, ratePerScm: rateText(plan.rate) };
}

async function readSupplyFile(
  services: Services,
  id: string,
): Promise<z.output<typeof supplyFileSchema>> {
  const { db } = services;
  const meter = await requireMeter(db, eq(meters.id, id));
  const tenancies = await db
    .select()
    .from(supplies)
    .where(eq(supplies.consumerNumber, meter.consumerNumber))
    .orderBy(desc(supplies.openedAt), desc(supplies.closedAt));
  const fitted = await db
    .select({
      serial: devices.serial,
      startedAt: installations.startedAt,
      endedAt: installations.endedAt,
    })
    .from(installations)
    .innerJoin(devices, eq(devices.id, installations.deviceId))
    .where(eq(installations.supplyId, id))
    .orderBy(desc(installations.endedAt));
  const raised = await db
    .select()
    .from(complaints)
    .where(eq(complaints.supplyId, id))
    .orderBy(complaints.stage, desc(complaints.number))
    .limit(MOST_COMPLAINTS);
  return {
    ...meter,
    ...tenancyOf(meter),
    lastHeardAt: textOf(meter.lastHeardAt),
    lastSyncAt: textOf(meter.lastSyncAt),
    plan: await readPlan(services, id),
    money: await readSupplyMoney(services, id),
    owed: moneyText(await readOwed(db, id)),
    tenancies: tenancies.map(tenancyOf),
    devices: fitted.map(({ serial, startedAt, endedAt }) => ({
      serial,
      startedAt: startedAt.toISOString(),
      endedAt: textOf(endedAt),
    })),
    complaints: raised.map(complaint => ({
      ...complaint,
      reference: referenceOf(complaint.number),
      createdAt: complaint.createdAt.toISOString(),
    })),
  };
}

export function supplyFileRoute(api: Api, services: Services): void {
  api.get(
    '/backoffice/supplies/:meterId',
    {
      config: { access: 'backOffice', role: 'Agent' },
      schema: {
        summary:
          'A supply, open or closed, with where its money is and the next step',
        params: meterParams,
        response: { 200: supplyFileSchema },
      },
    },
    ({ params }) => readSupplyFile(services, params.meterId),
  );
}
