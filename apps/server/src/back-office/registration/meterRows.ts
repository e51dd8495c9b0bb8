import { randomBytes, randomUUID } from 'node:crypto';
import { deriveDecoderKey } from '@smart-gas-meter/sts/decoderKey';
import { panOf } from '@smart-gas-meter/sts/meterNumber';
import { tidAt } from '@smart-gas-meter/sts/tid';
import { OPENING_RANK } from '../../readings/reading';
import type { Services } from '../../services';
import { firstStatementDueAt } from '../../statements/schedule';
import { RECEIPT_KEY_BYTES, sealKey } from '../../adapters/meterKeys';
import type { GivenDevice, Registration } from './registration';
import type { DeviceRow } from '../../devices/tables';
import type { MeterRecords } from '../../supplies/meterRecords';

export function newDevice(
  { vault, settings }: Services,
  given: GivenDevice,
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
    address: given.address ?? '',
    language: given.language ?? 'en',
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
    isStartUnconfirmed: false,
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
