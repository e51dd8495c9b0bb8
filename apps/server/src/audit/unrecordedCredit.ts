import { moneyText, type Money } from '@smart-gas-meter/domain/money';
import { and, eq } from 'drizzle-orm';
import { Refusal } from '../http/refusal';
import { isUnexplained } from '../payments/discrepancies';
import { readGatewayList } from '../payments/gatewayList';
import { askAboutSupply, gatewayUnavailable } from '../payments/inquiry';
import { creditMatching, lockMeterBooks } from '../payments/meterBooks';
import { discrepancies, isStillOpen, payments } from '../payments/tables';
import { hasSerial, requireMeter } from '../supplies/meterRecords';
import type { Services } from '../services';
import { acceptCreditUpTo } from '../ledger/acceptCredit';

const cannotAccept = (why: string) => new Refusal(409, 'CannotAccept', why);

const accept = (
  { db, clock }: Services,
  serial: string,
  by: string,
  amount?: Money,
): Promise<Money> =>
  db.transaction(async tx => {
    const { meter, total, unexplained, undelivered } = await lockMeterBooks(
      tx,
      hasSerial(serial),
    );
    const [open] = await tx
      .select({ reference: payments.reference })
      .from(payments)
      .where(and(eq(payments.supplyId, meter.id), isStillOpen))
      .limit(1);
    const [listed] = await tx
      .select({ reference: discrepancies.reference })
      .from(discrepancies)
      .where(and(eq(discrepancies.serial, serial), isUnexplained))
      .limit(1);
    const unfinished =
      open ?? listed ?? undelivered.find(file => !file.stranded)?.payment;
    if (unfinished) {
      throw cannotAccept(
        `Payment ${unfinished.reference} is unfinished and may explain the credit.`,
      );
    }
    const rivals = undelivered.filter(file => !file.neverApplied);
    if (rivals[0] && amount === undefined) {
      throw cannotAccept(
        `Payment ${rivals[0].payment.reference} may explain the credit. Give the amount that has no token.`,
      );
    }
    const applied = creditMatching(
      unexplained - (amount ?? unexplained),
      rivals,
    );
    if (applied === undefined) {
      throw cannotAccept(
        `That amount does not account for the meter's ${moneyText(unexplained)} of unexplained credit.`,
      );
    }
    const surplus = unexplained - applied;
    if (surplus <= 0)
      throw cannotAccept('The meter holds no credit that we did not issue.');
    await acceptCreditUpTo(tx, total - applied, {
      supplyId: meter.id,
      deviceId: meter.deviceId,
      at: clock.now(),
      by,
    });
    return surplus;
  });

/**
 * A meter can hold credit of which neither we nor the gateway have a record.
 * Until the back office accepts it, the audit fails and the meter's waiting
 * credit reads too low. Beside a stranded token it must be told the amount.
 * Gives the amount accepted.
 */
export async function acceptUnrecordedCredit(
  services: Services,
  serial: string,
  by: string,
  amount?: Money,
): Promise<Money> {
  const { id } = await requireMeter(services.db, hasSerial(serial));
  // A payment that is rebuilt or found paid after its credit was accepted would be credited again.
  if (
    !(await readGatewayList(services)) ||
    !(await askAboutSupply(services, id))
  )
    throw gatewayUnavailable('It may explain the credit, so try again later.');
  return accept(services, serial, by, amount);
}
