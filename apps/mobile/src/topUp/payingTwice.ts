import type { CreditPosition } from '@smart-gas-meter/domain/creditPosition';
import { meterCredit } from 'src/account/meterCredit';
import { t } from 'src/i18n';
import type { RechargeMeter } from 'src/types/routes';
import { amountLabel } from 'src/utils/format';
import { waitingLabel } from './advice';
import { checkReceiptsFor, lateSuccessFor, pendingFor } from './openReceipts';
import { startPayment } from './paying';

export interface EarlierMoney {
  kind: 'late' | 'pending' | 'waiting';
  title: string;
  message: string;
  /** What to do in place of paying. */
  action: string;
  /** The receipt to look at, if there is one. */
  requestId?: string;
}

const worded = (kind: EarlierMoney['kind'], amount: string): EarlierMoney => ({
  kind,
  title: t(`quickPay.amount.twice.${kind}.title`),
  message: t(`quickPay.amount.twice.${kind}.message`, { amount }),
  action: t(`quickPay.amount.twice.${kind}.action`),
});

/** Money that may make another payment needless. */
export function earlierMoney(
  { meterId, currency }: RechargeMeter,
  credit: CreditPosition,
): EarlierMoney | null {
  const late = lateSuccessFor(meterId);
  const request = (late ?? pendingFor(meterId))?.request;
  if (request) {
    const amount = amountLabel(request.amount, currency);
    return {
      ...worded(late ? 'late' : 'pending', amount),
      requestId: request.requestId,
    };
  }
  return credit.nextStep === 'DeliverCredit'
    ? worded('waiting', waitingLabel(credit, currency))
    : null;
}

interface Intent {
  amount: number;
  guest: boolean;
  /** The customer has been told of earlier money, and wants to pay all the same. */
  warned: boolean;
  hasLeft(): boolean;
}

/** Gives the receipt's id, or null if the supplier is needed or the customer has yet to hear of earlier money. */
export async function payIfNeeded(
  meter: RechargeMeter,
  { amount, guest, warned, hasLeft }: Intent,
) {
  if (!warned) await checkReceiptsFor(meter.meterId);
  return startPayment(meter, amount, guest, () => {
    const credit = meterCredit(meter.meterId, meter);
    if (hasLeft() || credit.supplierReason) return false;
    return warned || !earlierMoney(meter, credit);
  });
}
