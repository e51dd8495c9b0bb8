import type { Money } from '@smart-gas-meter/domain/money';
import { and, eq, gt, isNull, not, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { isRemoved } from '../devices/condition';
import { devices } from '../devices/tables';
import { isUnusualEntry } from '../ledger/tables';
import { explainedTotal } from '../ledger/totals';
import { adjustMeter } from '../meter-settings/adjust';
import { awaitsFirstRise, deviceSettings } from '../meter-settings/tables';
import { reportNotes } from '../reports/tables';
import type { Services } from '../services';
import { lockMeterById } from '../supplies/meterRecords';
import { installations } from '../supplies/tables';
import { issueToken } from '../tokens/issue';
import { unlessGatewayFails } from './inquiry';
import { newReference } from './references';
import { issueWithKeptTid } from './tids';

const AT_ONCE = 200;

/** Less any balance of an earlier customer's that the meter failed to give up. */
const stillOwed = sql<Money>`least(given - taken, (
  select coalesce(sum(case to_place when 'Meter' then amount else -amount end), 0)::bigint
  from ledger_entries as entry
  where entry.device_id = devices.id and entry.supply_id = installations.supply_id
    and ${isUnusualEntry} and cause = 'GivenBack' and 'Meter' in (from_place, to_place)))`;

const findOvercharges = (db: Queryable, which?: SQL) =>
  db
    .select({
      supplyId: installations.supplyId,
      deviceId: devices.id,
      amount: stillOwed,
      taken: deviceSettings.taken,
      explainedTotal,
    })
    .from(deviceSettings)
    .innerJoin(devices, eq(devices.id, deviceSettings.deviceId))
    .innerJoin(reportNotes, eq(reportNotes.deviceId, devices.id))
    .innerJoin(installations, eq(installations.deviceId, devices.id))
    .where(
      and(
        awaitsFirstRise,
        eq(reportNotes.knowsOnlyTokens, true),
        isNull(installations.endedAt),
        not(isRemoved),
        gt(stillOwed, 0),
        which,
      ),
    )
    .limit(AT_ONCE);

type Overcharge = Awaited<ReturnType<typeof findOvercharges>>[number];

async function sendByToken(services: Services, overcharge: Overcharge) {
  const { clock, settings } = services;
  const { supplyId, deviceId, amount, taken } = overcharge;
  async function lockIfDue(tx: Queryable) {
    const locked = await lockMeterById(tx, supplyId);
    const [still] = await findOvercharges(tx, eq(devices.id, deviceId));
    return still?.amount === amount && still.taken === taken ? locked : null;
  }
  const reference = newReference();
  // `taken` rises with each such token, so it tells one from the next.
  const token = { purpose: `overcharge ${taken}`, reference, lockIfDue };
  await issueWithKeptTid(services, token, async (tx, device, tid) => {
    const reason = {
      at: clock.now(),
      cause: 'GivenBack',
      by: 'statement',
      note: 'Sent by token, since the meter takes no settings',
    } as const;
    await adjustMeter(services, tx, {
      ...reason,
      supplyId,
      deviceId,
      amount: -amount,
      otherPlace: 'Transfer',
      causeKey: `not-by-settings:${reference}`,
    });
    await issueToken(
      services,
      tx,
      {
        supplyId,
        amount,
        reference,
        tid,
        device,
        paymentId: null,
        paidAt: null,
        currency: settings.CURRENCY,
        // Not the meter's own total, which after a restore may hold this very token.
        creditTotalBefore: overcharge.explainedTotal,
      },
      { ...reason, from: 'Transfer', causeKey: `overcharge:${reference}` },
    );
  });
}

/**
 * A statement gives an overcharge back by settings. Once a meter proves to know
 * only tokens, that adjustment is withdrawn and a token takes its place.
 */
export async function sendOverchargesByToken(
  services: Services,
  stopping?: AbortSignal,
): Promise<void> {
  const overcharges = await findOvercharges(services.db);
  await unlessGatewayFails(services, async () => {
    for (const overcharge of overcharges)
      if (!stopping?.aborted) await sendByToken(services, overcharge);
  });
}
