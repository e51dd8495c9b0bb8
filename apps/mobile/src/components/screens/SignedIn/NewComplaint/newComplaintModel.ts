import { PHOTO_LIMITS } from '@smart-gas-meter/domain/complaintInput';
import { t } from 'src/i18n';
import type { CallFailure } from 'src/networking';
import { unsentNoteText } from 'src/stores/complaintDrafts';
import type { ComplaintDraft, ComplaintSubject } from 'src/types/complaints';
import { newRequestId } from 'src/utils/requestId';
import { failureLine, waitText } from 'src/wording/failureWords';
import { PHOTO_NOT_UPLOADED } from './sendDraft';

/** A follow-up begins with any words that came too late for the earlier complaint. */
function openingWords({
  category,
  followUpOf,
  paymentReference,
}: ComplaintSubject) {
  if (followUpOf) return unsentNoteText(followUpOf) ?? '';
  if (category === 'Leak') return t('complaints.form.aboutLeak');
  return paymentReference
    ? t('complaints.form.aboutPayment', { reference: paymentReference })
    : '';
}

export const freshDraft = (subject: ComplaintSubject): ComplaintDraft => ({
  ...subject,
  openedWith: subject,
  requestId: newRequestId(),
  description: openingWords(subject),
  photos: [],
});

export const sendingProblem = (failure: CallFailure) =>
  failure.kind === 'refused'
    ? failureLine(failure, {
        ...t('complaints.form.refused', { returnObjects: true }),
        [PHOTO_NOT_UPLOADED]: t('complaints.form.photoFailed'),
      })
    : t('complaints.form.unconfirmed');

export function photoProblem(failure: CallFailure, number: number) {
  const { megabytes, megapixels } = PHOTO_LIMITS;
  const reasons: Partial<Record<string, string>> = {
    ...t('complaints.photos.refused', {
      returnObjects: true,
      megabytes,
      megapixels,
    }),
    TooManyTries: t('complaints.photos.tooMany', { wait: waitText(failure) }),
  };
  const reason =
    reasons[failure.code ?? ''] ?? t('complaints.photos.notUploaded');
  return t('complaints.photos.failed', { number, reason });
}
