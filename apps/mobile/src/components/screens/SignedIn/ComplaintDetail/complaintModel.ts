import { closesAt } from '@smart-gas-meter/domain/complaintStates';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import type { Instant } from '@smart-gas-meter/domain/wire/common';
import type {
  ComplaintEntry,
  ComplaintStatus,
  ReplacedDetails,
} from '@smart-gas-meter/domain/wire/complaints';
import type { IconName } from 'src/assets/icons/outlines';
import { wordsOf } from 'src/complaints/unsentItems';
import type { TimelineStep } from 'src/components/common';
import { t } from 'src/i18n';
import type { Outgoing } from 'src/types/complaints';
import { categoryLook, complaintTag } from 'src/wording/complaintWords';
import { dateTimeLabel } from 'src/wording/dates';

const STATUS_ICONS: Record<ComplaintStatus, IconName> = {
  Open: 'send',
  InProgress: 'clock',
  Resolved: 'check',
  Closed: 'lock',
  Reopened: 'reopen',
};

function replacedLines({ category, ...others }: ReplacedDetails) {
  const before = {
    ...others,
    category: category && categoryLook(category).label,
  };
  return (['description', 'category', 'serial', 'paymentReference'] as const)
    .filter(field => before[field] !== undefined)
    .map(field =>
      t(`complaints.detail.before.${field}`, {
        value: before[field] ?? t('complaints.detail.before.none'),
      }),
    );
}

export function timelineStep({
  kind,
  status,
  by,
  at,
  note,
  before,
}: ComplaintEntry): TimelineStep {
  const step = {
    state: 'done',
    detail: dateTimeLabel(at),
    note: note ?? undefined,
  } as const;
  if (kind === 'Change') {
    return {
      ...step,
      title: t(`complaints.detail.entry.${status}`),
      icon: STATUS_ICONS[status],
      tone: complaintTag(status).tone,
    };
  }
  if (kind === 'Revision') {
    const title = t('complaints.detail.entry.revised');
    const lines = [note, ...replacedLines(before ?? {})].filter(Boolean);
    return {
      ...step,
      title,
      note: lines.join('\n'),
      icon: 'edit',
      tone: 'neutral',
    };
  }
  return by === 'Customer'
    ? {
        ...step,
        title: t('complaints.detail.entry.yourComment'),
        icon: 'person',
        tone: 'neutral',
      }
    : {
        ...step,
        title: t('complaints.detail.entry.ourReply'),
        icon: 'message',
        tone: 'notice',
      };
}

export const unconfirmedStep = (item: Outgoing): TimelineStep => ({
  state: 'active',
  title: t(`complaints.outbox.onItsWay.${item.kind}`),
  detail: t('complaints.outbox.unconfirmedTitle'),
  note: wordsOf(item),
  icon: 'clock',
  tone: 'caution',
});

/** Rounded down, so that nobody counts on time they do not have. */
export function timeLeftToReopen(resolvedAt: Instant, now: Date): string {
  const leftMs = closesAt(resolvedAt).getTime() - now.getTime();
  if (leftMs < MINUTE_MS) return t('complaints.reopen.lastMinute');
  const dayCount = Math.floor(leftMs / DAY_MS);
  const hourCount = Math.floor((leftMs % DAY_MS) / HOUR_MS);
  const parts = [
    dayCount > 0 && t('complaints.reopen.days', { count: dayCount }),
    hourCount > 0 && t('complaints.reopen.hours', { count: hourCount }),
    leftMs < HOUR_MS &&
      t('common.minutes', { count: Math.floor(leftMs / MINUTE_MS) }),
  ];
  return t('complaints.reopen.left', { time: parts.filter(Boolean).join(' ') });
}
