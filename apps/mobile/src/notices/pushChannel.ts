import type { Notice } from '@smart-gas-meter/domain/wire/notices';
import { accountApi } from 'src/account/api';
import { heldMeters } from 'src/account/linkedMeters';
import { meterCredit } from 'src/account/meterCredit';
import { reportCrash } from 'src/device/crashReports';
import { notificationTray } from 'src/device/notifications';
import { t } from 'src/i18n';
import { fetchNotices, markNoticesSeen } from 'src/networking';
import { accountRecord } from 'src/stores/accountRecord';
import { currentSession } from 'src/stores/session';
import { flashMessage } from 'src/utils/toast';
import { notificationFor } from './wording';

/** How notices reach the customer. A push vendor would be one more version of this. */
export interface PushChannel {
  register(): Promise<void>;
  /** Returns how to stop. */
  onMessage(listener: (notice: Notice) => unknown): () => void;
  show(notice: Notice): Promise<void>;
}

const listeners = new Set<(notice: Notice) => unknown>();

/** Stops a notice showing twice when the server did not hear that it was seen. */
const lastCollected = accountRecord<string[]>('noticesCollected');

/** A notice of a meter's balance that the server wrote without a sync that this phone has yet to send. */
function isOvertaken(notice: Notice) {
  if (!('nextStep' in notice)) return false;
  const credit = meterCredit(notice.meterId);
  return credit?.provisional && credit.nextStep !== notice.nextStep;
}

/** The local version, which hears what `collectNotices` brings while the app is open. */
export const pushChannel: PushChannel = {
  register: () => notificationTray.askPermission().catch(reportCrash),

  onMessage(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },

  async show(notice) {
    const notification = notificationFor(notice, heldMeters());
    if (!notification || isOvertaken(notice)) return;
    try {
      if (await notificationTray.isAllowed())
        return await notificationTray.display(notification);
    } catch (error) {
      reportCrash(error);
    }
    flashMessage(t('accounts.notices.asToast', { ...notification }), 'notice');
  },
};

/** Never rejects: what cannot be fetched now waits on the server. */
export async function collectNotices() {
  const session = currentSession();
  const notices = await fetchNotices(accountApi).catch(() => []);
  if (notices.length === 0 || currentSession() !== session) return;
  const known = lastCollected.read() ?? [];
  const ids = notices.map(({ id }) => id);
  lastCollected.write(ids);
  for (const notice of notices.filter(({ id }) => !known.includes(id))) {
    for (const listener of listeners) await listener(notice);
  }
  await markNoticesSeen(accountApi, ids).catch(() => undefined);
}
