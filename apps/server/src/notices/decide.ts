import { randomUUID } from 'node:crypto';
import type { NewMessage, Unsent } from '../messages/outbox';
import type { Listener } from './listeners';
import { levelOf, messageOf, noticeOf } from './news';
import type { Level, RecordedContent, Warning } from './tables';

export interface Decision {
  /** Replaces the listener's row, and with it their notice, when the level has changed. */
  warning?: Warning;
  /** New, or the unsent one in the present figures. Any other that is unsent is withdrawn. */
  message: NewMessage | null;
  notice: RecordedContent | null;
}

function messageFor(
  { supplyId, userId, situation, getsMessages }: Listener,
  key: string,
  from: Level,
  to: Level,
): NewMessage | null {
  const isWanted =
    getsMessages === 'All' ||
    (getsMessages === 'GasOffAndOn' && [from, to].includes('Off'));
  const content = isWanted ? messageOf(situation, from, to) : null;
  return (
    content && {
      key,
      content,
      to: userId ? { userId, supplyId } : { supplyId },
    }
  );
}

interface Past {
  last?: Warning;
  /** Its message, if that has yet to leave. */
  unsent?: Unsent;
  /** The balance has been up to the threshold since. */
  recovered: boolean;
}

/** Holds the present state against what a listener was last told. */
export function decide(
  listener: Listener,
  { last, unsent, recovered }: Past,
): Decision {
  const { supplyId, userId, situation, figures, getsNotices } = listener;
  if (situation.nextStep === 'SupplyClosed')
    return { message: null, notice: null };

  const lastLevel = last?.level ?? 'Fine';
  const shown = lastLevel === 'Low' && recovered ? 'Fine' : lastLevel;
  // A message that is leaving at this moment cannot be called back.
  const neverLeft = last && unsent && !unsent.isLeaving;
  const heard = neverLeft ? last.heardBefore : shown;
  const level = levelOf(situation, heard);
  const noticeFrom = (from: Level) =>
    getsNotices ? noticeOf(situation, from, level) : null;

  if (level === shown && level === lastLevel) {
    return {
      message:
        last && unsent
          ? messageFor(listener, unsent.key, last.heardBefore, level)
          : null,
      notice: noticeFrom(last?.shownBefore ?? shown),
    };
  }

  const messageKey = `level:${randomUUID()}`;
  const warnedOf = neverLeft ? null : (last?.warnedOf ?? null);
  // Moving a threshold down and up again must not buy another SMS.
  const isRepeat = heard === 'Fine' && level === 'Low' && warnedOf === figures;
  return {
    warning: {
      supplyId,
      userId,
      level,
      heardBefore: heard,
      shownBefore: shown,
      messageKey,
      warnedOf: level === 'Low' ? figures : warnedOf,
    },
    message: isRepeat ? null : messageFor(listener, messageKey, heard, level),
    notice: noticeFrom(shown),
  };
}
