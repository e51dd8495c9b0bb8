import { meterStatus } from '@smart-gas-meter/domain/meterStatus';
import { moneyText, rateText, scmText } from '@smart-gas-meter/domain/money';
import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { panOf } from '@smart-gas-meter/sts/meterNumber';
import { meterNotFound } from '../http/refusal';
import { creditMayBeDelayed } from '../registry/meterCondition';
import type { Services } from '../services';
import { hashOfSession, idOrNull, keepSession } from '../sign-in/sessions';
import { sessionMeters } from './sessionMeters';

/** A valid id that no meter has, so that a mistyped one is judged after its session. */
const NO_METER = '00000000-0000-0000-0000-000000000000';

/** The meters linked to the holder of a session token, which this also checks. */
export async function readLinkedMeters(
  services: Services,
  token: string,
  meterId: string | null = null,
): Promise<Meter[]> {
  const now = services.clock.now();
  const tokenHash = hashOfSession(token);
  const today = services.calendar.dateOf(now);
  const rows = await sessionMeters(services.db).load({
    tokenHash,
    meterId,
    today,
  });
  await keepSession(services, tokenHash, rows[0]);
  return rows.flatMap(({ meter }) =>
    meter
      ? {
          id: meter.id,
          serial: meter.serial,
          consumerNumber: meter.consumerNumber,
          nickname: meter.nickname,
          userId: meter.userId,
          planId: meter.planId,
          balance: moneyText(meter.balance),
          currency: services.settings.CURRENCY,
          status: meterStatus(meter, meter.threshold, now),
          valveOpen: meter.valveOpen,
          lastReadingAt: meter.lastReadingAt.toISOString(),
          lastSyncAt: meter.lastSyncAt?.toISOString() ?? null,
          bleId: panOf(meter.serial),
          waitingCredit: moneyText(meter.waitingCredit),
          creditMayBeDelayed: creditMayBeDelayed(meter, now),
          todayScm: scmText(meter.litresToday ?? 0),
          ratePerScm: rateText(meter.rate),
          lowBalanceThreshold: moneyText(meter.threshold),
          reportCounter: meter.reportCounter,
          asOf: now.toISOString(),
        }
      : [],
  );
}

export async function readLinkedMeter(
  services: Services,
  token: string,
  meterId: string,
): Promise<Meter> {
  const [meter] = await readLinkedMeters(
    services,
    token,
    idOrNull(meterId) ?? NO_METER,
  );
  if (!meter) throw meterNotFound();
  return meter;
}
