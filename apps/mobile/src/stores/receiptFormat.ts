import type { GuestCreditView } from '@smart-gas-meter/domain/wire/creditView';
import type { Payment } from '@smart-gas-meter/domain/wire/payments';
import type { RechargeMeter } from 'src/types/routes';
import { joinLists, type RecordFormat } from 'src/utils/recordFormat';
import type { Receipt } from './receipt';

interface ReceiptV1 extends Omit<Receipt, 'meter' | 'payment'> {
  meter: Omit<
    RechargeMeter,
    'bleId' | 'reportCounter' | 'waitingCredit' | 'needsSupplier' | 'asOf'
  > & { tampered?: boolean };
  payment: Omit<Payment, 'meter'> | null;
}

/** Makes views of what the receipt knew. With a counter of 0, any real view is newer. */
function addViews({
  meter: { tampered = false, ...meter },
  payment,
  ...receipt
}: ReceiptV1): Receipt {
  const token = payment?.creditToken;
  const view: GuestCreditView = {
    serial: meter.serial,
    balance: payment?.balanceAfterCredit ?? meter.balance,
    balanceAt: payment?.creditedAt ?? meter.balanceAt,
    reportCounter: 0,
    waitingCredit: token?.state === 'Issued' ? token.credited : '0',
    issuedTokenIds: token?.state === 'Issued' ? [token.id] : [],
    creditMayBeDelayed: (payment ?? meter).creditMayBeDelayed,
    needsSupplier: tampered,
    asOf: payment?.creditedAt ?? token?.issuedAt ?? meter.balanceAt,
  };
  return {
    ...receipt,
    meter: { ...meter, ...view, bleId: token?.bleId ?? null },
    payment: payment && { ...payment, meter: view },
  };
}

export const RECEIPTS_FORMAT: RecordFormat<Receipt[]> = {
  migrations: [(old: ReceiptV1[]) => old.map(addViews)],
  join: (earlier, later) =>
    joinLists(earlier, later, ({ request }) => request.requestId),
};
