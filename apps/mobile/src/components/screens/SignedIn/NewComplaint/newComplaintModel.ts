import { isOpen } from '@smart-gas-meter/domain/complaintStates';
import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import type { PaymentRecord } from '@smart-gas-meter/domain/wire/payments';
import { t } from 'src/i18n';
import type { ComplaintDraft, ComplaintSubject } from 'src/types/complaints';

const RECENT_PAYMENTS = 5;

export function formTitle({ corrects, followUpOf }: ComplaintDraft) {
  if (corrects) return t('complaints.form.correctTitle');
  return t(`complaints.form.${followUpOf ? 'followUpTitle' : 'title'}`);
}

/**
 * Two complaints filed under Other need have nothing in common, nor two about
 * different payments. A leak is never steered to a comment, which pages nobody.
 */
export const isOpenAboutSame =
  ({ meterId, category, paymentReference }: ComplaintSubject) =>
  (other: Complaint) =>
    isOpen(other.status) &&
    other.meterId === meterId &&
    other.category === category &&
    category !== 'Other' &&
    category !== 'Leak' &&
    (category !== 'RechargeNotCredited' ||
      other.paymentReference === paymentReference);

const isPaidAndWaiting = ({ status, creditedAt }: PaymentRecord) =>
  status === 'Success' && creditedAt === null;

/** Every paid one whose credit has not arrived, then the latest others, and always the chosen one. */
export function paymentsToOffer(history: PaymentRecord[], chosen?: string) {
  const waiting = history.filter(isPaidAndWaiting);
  const others = history
    .filter(payment => !isPaidAndWaiting(payment))
    .filter(
      ({ reference }, at) => at < RECENT_PAYMENTS || reference === chosen,
    );
  return [...waiting, ...others];
}
