import {
  PHOTO_LIMITS,
  type TextLimits,
  textProblem,
} from '@smart-gas-meter/domain/complaintInput';
import {
  isOpen,
  isOverdue,
  REOPEN_DAYS,
} from '@smart-gas-meter/domain/complaintStates';
import { textLength } from '@smart-gas-meter/domain/typedText';
import type {
  Complaint,
  ComplaintCategory,
  ComplaintEntry,
  ComplaintStatus,
} from '@smart-gas-meter/domain/wire/complaints';
import type { IconName } from 'src/assets/icons/outlines';
import { t } from 'src/i18n';
import type { CallFailure } from 'src/networking';
import type { Tone } from 'src/theme';
import { dateTimeLabel } from './dates';
import { waitText } from './failureWords';

const CATEGORY_ICONS: Record<ComplaintCategory, IconName> = {
  NoGas: 'flame',
  Leak: 'warning',
  MeterFault: 'meter',
  Billing: 'receipt',
  RechargeNotCredited: 'wallet',
  Other: 'message',
};

const STATUS_TONES: Record<ComplaintStatus, Tone> = {
  Open: 'notice',
  InProgress: 'notice',
  Resolved: 'good',
  Closed: 'neutral',
  Reopened: 'caution',
};

export const categoryLook = (category: ComplaintCategory) => ({
  label: t(`complaints.category.${category}`),
  icon: CATEGORY_ICONS[category],
});

export const unsentTitle = (category?: ComplaintCategory) =>
  t(category ? `complaints.category.${category}` : 'complaints.list.untitled');

export const complaintTag = (status: ComplaintStatus) => ({
  label: t(`complaints.status.${status}`),
  tone: STATUS_TONES[status],
});

/** For what has had no answer. It never says "not sent": an earlier try may have arrived. */
export const unconfirmedLine = (failure?: CallFailure) =>
  failure?.code === 'TooManyTries'
    ? t('complaints.outbox.tooMany', { wait: waitText(failure) })
    : t('complaints.outbox.unconfirmed');

/** The one refusal which says that an earlier try had arrived. */
export const isPassedOn = (code?: string) => code === 'ComplaintPassedOn';

export const refusalTitle = (
  code: string,
  usual: string = t('complaints.outbox.refusedTitle'),
) => (isPassedOn(code) ? t('complaints.outbox.passedOnTitle') : usual);

/** Why the server turned something back. A later server may have a reason that this release cannot word. */
export function refusalReason(code: string) {
  const { megabytes, megapixels, count: most } = PHOTO_LIMITS;
  const reasons: Partial<Record<string, string>> = t('complaints.reasons', {
    returnObjects: true,
    megabytes,
    megapixels,
    most,
    days: REOPEN_DAYS,
  });
  return reasons[code] ?? t('complaints.otherReason', { code });
}

/** The supplier's last words since the complaint was raised or reopened. */
export const lastReply = ({ history }: Complaint) =>
  history.reduce<ComplaintEntry | null>((reply, entry) => {
    if (entry.by === 'Customer') return entry.kind === 'Change' ? null : reply;
    return entry.note ? entry : reply;
  }, null);

/** The one date that matters in the complaint's present state. */
export function statusNote(
  complaint: Complaint,
  now: Date,
): { text: string; icon: IconName; overdue: boolean } {
  const { status, answerBy, history } = complaint;
  const overdue = isOverdue(complaint, now);
  const reply = overdue && lastReply(complaint);
  if (reply) {
    const text = t('complaints.statusNote.replied', {
      at: dateTimeLabel(reply.at),
    });
    return { text, icon: 'message', overdue: false };
  }
  if (isOpen(status)) {
    const text = t(
      `complaints.statusNote.${overdue ? 'overdue' : 'answerBy'}`,
      {
        at: dateTimeLabel(answerBy),
      },
    );
    return { text, icon: overdue ? 'alert' : 'clock', overdue };
  }
  // Nothing is added to an answered complaint but its next change of status.
  const at = dateTimeLabel(history[history.length - 1]?.at ?? now);
  return status === 'Resolved'
    ? {
        text: t('complaints.statusNote.resolved', { at }),
        icon: 'checkCircle',
        overdue,
      }
    : {
        text: t('complaints.statusNote.closed', { at }),
        icon: 'lock',
        overdue,
      };
}

/** A field's counter and problem. Too long is said at once; too short only after a try at sending. */
export function measuredField(
  text: string,
  limits: TextLimits,
  tried: boolean,
) {
  const length = textLength(text);
  const problem = textProblem(text, limits);
  const words = {
    TooShort: tried ? t('complaints.tooShort', { count: limits.least }) : null,
    TooLong: t('complaints.tooLong', { count: length - limits.most }),
  };
  return {
    multiline: true,
    value: text,
    counter: t('complaints.counter', { length, most: limits.most }),
    problem: problem && words[problem],
  };
}
