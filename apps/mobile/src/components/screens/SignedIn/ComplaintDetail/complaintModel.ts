import { closesAt } from '@smart-gas-meter/domain/complaintStates';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import type { Instant } from '@smart-gas-meter/domain/wire/common';
import type {
  ComplaintEntry,
  ComplaintStatus,
} from '@smart-gas-meter/domain/wire/complaints';
import type { IconName } from 'src/assets/icons/outlines';
import type { TimelineStep } from 'src/components/common';
import { t } from 'src/i18n';
import { complaintTag } from 'src/wording/complaintWords';
import { dateTimeLabel } from 'src/wording/dates';

const STATUS_ICONS: Record<ComplaintStatus, IconName> = {
  Open: 'send',
  InProgress: 'clock',
  Resolved: 'check',
  Closed: 'lock',
  Reopened: 'reopen',
};

export function timelineStep({
  kind,
  status,
  by,
  at,
  note,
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
    return { ...step, title, icon: 'edit', tone: 'neutral' };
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
