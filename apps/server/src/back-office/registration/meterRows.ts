import { randomBytes, randomUUID } from 'node:crypto';
import { deriveDecoderKey } from '@smart-gas-meter/sts/decoderKey';
import { panOf } from '@smart-gas-meter/sts/meterNumber';
import { tidAt } from '@smart-gas-meter/sts/tid';
import { OPENING_RANK } from '../../readings/reading';
import type { Services } from '../../services';
import { firstStatementDueAt } from '../../statements/schedule';
import {
  openDecoderKey,
  openReceiptKey,
  RECEIPT_KEY_BYTES,
  sealKey,
} from '../../adapters/meterKeys';
import type { Registration } from './registration';
import { RowProblem } from '../../http/supplierFields';
import type { DeviceRow } from '../../devices/tables';
import { planOn } from '../../plans/rateBook';
import type { MeterRecords } from '../../supplies/meterRecords';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';

function newDevice(
  { vault, settings }: Services,
  given: Registration,
  openedAt: Date,
): DeviceRow {
  const { serial, openingBalance = 0 } = given;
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
    sealedDecoderKey: sealKey(vault, 'decoder', serial, decoderKey),
    sealedReceiptKey: sealKey(vault, 'receipt', serial, receiptKey),
    lastTid: tidAt(openedAt),
    openedAt,
    openingBalance,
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
    removedAt: null,
    finalCreditTotal: null,
    removalNote: null,
  };
}

/** A new device, on a new supply. */
export function newMeterRecords(
  services: Services,
  given: Registration,
): MeterRecords {
  const { calendar, clock } = services;
  const now = clock.now();
  const { consumerNumber, customerName, mobile, openedAt = now } = given;
  const device = newDevice(services, given, openedAt);
  const supply = {
    id: randomUUID(),
    consumerNumber,
    customerName,
    mobile,
    address: '',
    language: 'en',
    openedAt,
    closedAt: null,
    statementDueAt: firstStatementDueAt(calendar, openedAt, now),
  };
  const installation = {
    id: randomUUID(),
    supplyId: supply.id,
    deviceId: device.id,
    startedAt: openedAt,
    startLitres: device.litres,
    startBalance: device.balance,
    startCreditTotal: device.creditTotal,
    endedAt: null,
    endedBy: null,
    endLitres: null,
    endBalance: null,
    endCreditTotal: null,
  };
  const terms = [
    { validFrom: calendar.dateOf(openedAt), planId: given.planId },
  ];
  return { supply, installation, device, terms };
}

function fixedThingChanged(
  { supply, installation, terms }: MeterRecords,
  given: Registration,
  today: CalendarDate,
) {
  const { serial } = given;
  const planId = planOn(terms, today);
  if (supply.consumerNumber !== given.consumerNumber)
    return `Meter ${serial} belongs to consumer number ${supply.consumerNumber}; a pairing cannot be changed`;
  if (planId !== given.planId)
    return `Meter ${serial} is on plan ${planId}, which prices all its past use, so it cannot move to another; give ${planId} to update its other details`;
  const opening = [
    [given.openedAt?.getTime(), installation.startedAt.getTime()],
    [given.openingBalance, installation.startBalance],
    [given.openingScm, installation.startLitres],
    [given.openingCreditTotal, installation.startCreditTotal],
  ];
  return opening.some(([now, was]) => now !== undefined && now !== was)
    ? `Meter ${serial} was opened with other figures, which cannot be changed; leave them out`
    : undefined;
}

export interface Changes {
  supply: Partial<MeterRecords['supply']>;
  device: Partial<DeviceRow>;
}

export const isEmpty = (changes: object) => Object.keys(changes).length === 0;

/** What a repeated registration changes: nothing, the customer's details, or keys not yet in use. */
export function changesTo(
  { vault, calendar, clock }: Services,
  meter: MeterRecords,
  given: Registration,
): Changes | RowProblem {
  const problem = fixedThingChanged(meter, given, calendar.dateOf(clock.now()));
  if (problem) return new RowProblem(problem);
  const { serial, decoderKey, receiptKey, customerName, mobile } = given;
  const { supply, device }: Changes = { supply: {}, device: {} };
  if (decoderKey && !decoderKey.equals(openDecoderKey(vault, meter.device)))
    device.sealedDecoderKey = sealKey(vault, 'decoder', serial, decoderKey);
  if (receiptKey && !receiptKey.equals(openReceiptKey(vault, meter.device)))
    device.sealedReceiptKey = sealKey(vault, 'receipt', serial, receiptKey);
  if (meter.device.reportCounter > 0 && !isEmpty(device)) {
    return new RowProblem(
      `Meter ${serial} has already reported under its keys, so they cannot be changed`,
    );
  }
  if (customerName !== meter.supply.customerName)
    supply.customerName = customerName;
  if (mobile !== meter.supply.mobile) supply.mobile = mobile;
  return { supply, device };
}
