import { decodeCommand } from '@smart-gas-meter/domain/meterFrames';
import { moneyText } from '@smart-gas-meter/domain/money';
import type {
  ReportVerdict,
  SyncChallenge,
  SyncReply,
  SyncRequest,
} from '@smart-gas-meter/domain/wire/tokens';
import { and, eq, ne } from 'drizzle-orm';
import { z } from 'zod';
import { devices } from '../devices/tables';
import type { Api } from '../http/api';
import { decimal, meterParams } from '../http/schemas';
import {
  creditColumns,
  guestCreditView,
  guestCreditViewSchema,
} from '../ledger/creditView';
import type { Services } from '../services';
import { requireMeter, type MeterRow } from '../supplies/meterRecords';
import { meters } from '../supplies/tables';
import { isIssued } from '../tokens/delivery';
import { creditTokenSchema } from '../tokens/schemas';
import { creditTokens } from '../tokens/tables';
import { selectTokens, tokenView } from '../tokens/tokenView';
import { challengeFor, validChallenges } from './challenge';
import {
  reportUploadResultSchema,
  reportUploadSchema,
  takeExchanges,
} from './upload';

const syncReplySchema = reportUploadResultSchema.extend({
  tokens: z
    .array(
      creditTokenSchema.omit({
        paymentReference: true,
        route: true,
        refunded: true,
        deliveredAt: true,
      }),
    )
    .nullable(),
  meter: guestCreditViewSchema.extend({ creditTotal: decimal }).nullable(),
}) satisfies z.ZodType<SyncReply>;

/** A report is Accepted only once, so one that was overheard or kept opens nothing. */
function isBesideMeter(
  services: Services,
  { meterId, exchanges }: SyncRequest,
  verdicts: ReportVerdict[],
): boolean {
  const challenges = validChallenges(services, meterId);
  return exchanges.some(({ command }, index) => {
    const nonce = decodeCommand(Buffer.from(command, 'base64'))?.nonce;
    return (
      verdicts[index] === 'Accepted' &&
      challenges.some(challenge => nonce && challenge.equals(nonce))
    );
  });
}

async function waitingTokens({ db }: Services, meter: MeterRow) {
  const rows = await selectTokens(db)
    .where(
      and(
        eq(creditTokens.supplyId, meter.id),
        eq(creditTokens.deviceId, meter.deviceId),
        isIssued,
      ),
    )
    .orderBy(creditTokens.tid);
  return rows.map(tokenView);
}

async function meterNow({ db, clock }: Services, meterId: string) {
  const [row] = await db
    .select(creditColumns)
    .from(meters)
    .where(eq(meters.id, meterId));
  if (!row) return null;
  return {
    ...guestCreditView(row, clock.now()),
    creditTotal: moneyText(row.creditTotal),
  };
}

/** A phone may have held its proof since before the device was replaced. */
async function retryOnFormerDevices(
  services: Services,
  meter: MeterRow,
  { exchanges }: SyncRequest,
  first: ReportVerdict[],
): Promise<ReportVerdict[]> {
  if (!first.includes('Rejected')) return first;
  const former = await services.db
    .selectDistinct({ serial: devices.serial })
    .from(creditTokens)
    .innerJoin(devices, eq(devices.id, creditTokens.deviceId))
    .where(
      and(eq(creditTokens.supplyId, meter.id), ne(devices.id, meter.deviceId)),
    );
  let verdicts = first;
  for (const { serial } of former) {
    const again = await takeExchanges(services, serial, exchanges);
    verdicts = verdicts.map((verdict, index) =>
      verdict === 'Rejected' ? (again[index] ?? verdict) : verdict,
    );
  }
  return verdicts;
}

async function sync(
  services: Services,
  request: SyncRequest,
): Promise<SyncReply> {
  const meter = await requireMeter(services.db, eq(meters.id, request.meterId));
  const verdicts = await takeExchanges(
    services,
    meter.serial,
    request.exchanges,
  );
  const isGenuine = verdicts.some(verdict => verdict !== 'Rejected');
  return {
    verdicts: await retryOnFormerDevices(services, meter, request, verdicts),
    tokens: isBesideMeter(services, request, verdicts)
      ? await waitingTokens(services, meter)
      : null,
    meter: isGenuine ? await meterNow(services, meter.id) : null,
  };
}

/** Public: the meter's own signature says all that a session could. */
export function syncRoutes(api: Api, services: Services): void {
  const config = { access: 'public' } as const;

  api.post(
    '/quickpay/challenge',
    {
      config,
      schema: {
        summary:
          'A nonce for the meter to sign, which shows that a phone is beside it',
        body: meterParams,
        response: {
          200: z.object({
            nonce: z.string(),
          }) satisfies z.ZodType<SyncChallenge>,
        },
      },
    },
    async ({ body }) => ({
      nonce: challengeFor(services, body.meterId).toString('base64'),
    }),
  );

  api.post(
    '/quickpay/sync',
    {
      config,
      schema: {
        summary:
          "Hand in signed reports; one that answers a challenge gets the meter's waiting tokens",
        body: reportUploadSchema.extend(meterParams.shape),
        response: { 200: syncReplySchema },
      },
    },
    ({ body }) => sync(services, body),
  );
}
