import { randomBytes, randomUUID } from 'node:crypto';
import { deriveDecoderKey } from '@smart-gas-meter/sts/decoderKey';
import { panOf } from '@smart-gas-meter/sts/meterNumber';
import { tidAt } from '@smart-gas-meter/sts/tid';
import { OPENING_RANK } from '../readings/reading';
import type { Services } from '../services';
import { firstStatementDueAt } from '../statements/schedule';
import {
  openDecoderKey,
  openReceiptKey,
  RECEIPT_KEY_BYTES,
  sealKey,
} from './meterKeys';
import type { Registration } from './registration';
import { RowProblem } from './supplierFields';
import type { meters } from './tables';

export type MeterRow = typeof meters.$inferSelect;

export function newMeterRow(
  { vault, settings, calendar, clock }: Services,
  given: Registration,
): MeterRow {
  const now = clock.now();
  const { serial, openedAt = now, openingBalance = 0 } = given;
  const { openingScm: openingLitres = null, openingCreditTotal = 0 } = given;
  const decoderKey =
    given.decoderKey ??
    deriveDecoderKey(settings.VENDING_KEY, {
      pan: panOf(serial),
      supplyGroupCode: settings.SUPPLY_GROUP_CODE,
    });
  // A key that nobody holds: no report is believed until the real one is given.
  const receiptKey = given.receiptKey ?? randomBytes(RECEIPT_KEY_BYTES);
  return {
    id: randomUUID(),
    serial,
    consumerNumber: given.consumerNumber,
    customerName: given.customerName,
    mobile: given.mobile,
    planId: given.planId,
    sealedDecoderKey: sealKey(vault, 'decoder', serial, decoderKey),
    sealedReceiptKey: sealKey(vault, 'receipt', serial, receiptKey),
    lastTid: tidAt(openedAt),
    openedAt,
    openingBalance,
    openingLitres,
    openingCreditTotal,
    balance: openingBalance,
    valveOpen: openingBalance > 0,
    tamper: false,
    creditTotal: openingCreditTotal,
    reportCounter: 0,
    lastReadingAt: openedAt,
    lastHeardAt: null,
    lastSyncAt: null,
    reportedAt: null,
    litres: openingLitres,
    settledRank: openingLitres === null ? null : OPENING_RANK,
    gasLitresTotal: 0,
    gasCostTotal: 0,
    statementDueAt: firstStatementDueAt(calendar, openedAt, now),
  };
}

function fixedThingChanged(meter: MeterRow, given: Registration) {
  if (meter.consumerNumber !== given.consumerNumber)
    return `Meter ${meter.serial} belongs to consumer number ${meter.consumerNumber}; a pairing cannot be changed`;
  if (meter.planId !== given.planId)
    return `Meter ${meter.serial} is on plan ${meter.planId}, which prices all its past use, so it cannot move to another; give ${meter.planId} to update its other details`;
  const opening = [
    [given.openedAt?.getTime(), meter.openedAt.getTime()],
    [given.openingBalance, meter.openingBalance],
    [given.openingScm, meter.openingLitres],
    [given.openingCreditTotal, meter.openingCreditTotal],
  ];
  return opening.some(([now, was]) => now !== undefined && now !== was)
    ? `Meter ${meter.serial} was opened with other figures, which cannot be changed; leave them out`
    : undefined;
}

/** What a repeated registration changes: nothing, the customer's details, or keys not yet in use. */
export function changesTo(
  { vault }: Services,
  meter: MeterRow,
  given: Registration,
): Partial<MeterRow> | RowProblem {
  const problem = fixedThingChanged(meter, given);
  if (problem) return new RowProblem(problem);
  const { serial, decoderKey, receiptKey, customerName, mobile } = given;
  const changes: Partial<MeterRow> = {};
  if (decoderKey && !decoderKey.equals(openDecoderKey(vault, meter)))
    changes.sealedDecoderKey = sealKey(vault, 'decoder', serial, decoderKey);
  if (receiptKey && !receiptKey.equals(openReceiptKey(vault, meter)))
    changes.sealedReceiptKey = sealKey(vault, 'receipt', serial, receiptKey);
  if (meter.reportCounter > 0 && Object.keys(changes).length > 0) {
    return new RowProblem(
      `Meter ${serial} has already reported under its keys, so they cannot be changed`,
    );
  }
  if (customerName !== meter.customerName) changes.customerName = customerName;
  if (mobile !== meter.mobile) changes.mobile = mobile;
  return changes;
}
