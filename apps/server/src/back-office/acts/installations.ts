import type { Money } from '@smart-gas-meter/domain/money';
import type {
  HANDOVER_CAUSES,
  LedgerPlace,
} from '@smart-gas-meter/domain/wire/ledger';
import { and, eq, isNull } from 'drizzle-orm';
import { acceptCreditUpTo } from '../../ledger/acceptCredit';
import { adjustMeter } from '../../meter-settings/adjust';
import { sendSettings } from '../../meter-settings/delivery';
import { lockAndRefresh } from '../../meter-settings/refresh';
import { noteBalances } from '../../notices/changes';
import { forgottenCredit } from '../../payments/meterBooks';
import type { Witness } from '../../payments/success';
import { notesOf } from '../../reports/notes';
import { takeHandoverFigures } from '../../statements/closing';
import { installations } from '../../supplies/tables';
import type { Acting } from './act';

/** A device that joins or leaves a supply, with the device locked. */
export interface Handover extends Acting {
  supplyId: string;
  deviceId: string;
  at: Date;
}

export type Figures = Awaited<ReturnType<typeof takeHandoverFigures>>;
type Cause = (typeof HANDOVER_CAUSES)[number];

export const witnessOf = ({ at, by, note }: Handover): Witness => ({
  at,
  by,
  note,
});

/** Its firmware takes no settings, so only a token can change its balance. */
export const knowsOnlyTokens = async ({ tx, deviceId }: Handover) =>
  (await notesOf(tx, deviceId)).knowsOnlyTokens;

/** The device's figures now. Credit from payments that a restore forgot stays on it, for whoever they prove to be. */
export async function reckonFigures(handover: Handover): Promise<Figures> {
  const { services, tx, deviceId } = handover;
  const figures = await takeHandoverFigures(services, tx, handover);
  const forgotten = await forgottenCredit(tx, deviceId);
  return {
    litres: figures.litres,
    balance: figures.balance - forgotten,
    creditTotal: figures.creditTotal - forgotten,
  };
}

const adjust = (
  { services, tx, supplyId, deviceId, requestId, by, note }: Handover,
  cause: Cause,
  amount: Money,
  otherPlace: LedgerPlace,
) =>
  adjustMeter(services, tx, {
    supplyId,
    deviceId,
    amount,
    otherPlace,
    cause,
    causeKey: `${cause}:${otherPlace}:${requestId}`,
    by,
    note,
  });

/** Ends the installation, and takes its balance or debt off the device. */
export async function endInstallation(
  handover: Handover,
  endedBy: 'Move' | 'Replacement',
  { litres, balance, creditTotal }: Figures,
): Promise<void> {
  await (endedBy === 'Move'
    ? adjust(handover, 'MovedOut', -balance, 'Owed')
    : adjust(handover, 'MeterRemoved', -balance, 'Transfer'));
  await handover.tx
    .update(installations)
    .set({
      endedAt: handover.at,
      endedBy,
      endLitres: litres,
      endBalance: balance,
      endCreditTotal: creditTotal,
      isStartUnconfirmed: false,
    })
    .where(
      and(
        eq(installations.deviceId, handover.deviceId),
        isNull(installations.endedAt),
      ),
    );
}

/**
 * Starts an installation at zero, less any debt from the supply's last device.
 * What the device took on a shelf or in an empty home is the supplier's. Says
 * whether its balance had to change.
 */
export async function startInstallation(
  handover: Handover,
  cause: 'MovedIn' | 'MeterFitted',
  debt: Money = 0,
): Promise<boolean> {
  const { services, tx, supplyId, deviceId, at } = handover;
  const found = await reckonFigures(handover);
  await tx.insert(installations).values({
    supplyId,
    deviceId,
    startedAt: at,
    startLitres: found.litres,
    startBalance: -debt,
    startCreditTotal: found.creditTotal,
    isStartUnconfirmed: true,
  });
  await acceptCreditUpTo(tx, found.creditTotal, handover);
  await adjust(handover, cause, -found.balance, 'WrittenOff');
  await adjust(handover, cause, -debt, 'Transfer');
  const lacksPrices = await lockAndRefresh(services, tx, [deviceId]);
  await sendSettings(services, tx, lacksPrices);
  await noteBalances(services, tx, [{ supplyId, before: -debt, after: -debt }]);
  return found.balance !== -debt;
}
