import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { t } from 'src/i18n';
import type {
  NotificationTarget,
  NotificationTray,
} from 'src/types/notifications';
import '../../web/notifications.css';

const SHOWN_FOR_MS = 6 * SECOND_MS;

/** The preview draws a phone's banner itself: a browser's would land outside the simulated phone. */
const tray = document.createElement('div');
tray.className = 'notification-tray';
tray.role = 'status';
tray.ariaLabel = t('accounts.settings.notifications');
document.body.append(tray);

let listener: ((target: NotificationTarget) => void) | null = null;

const line = (tag: string, textContent: string) =>
  Object.assign(document.createElement(tag), { textContent });

export const notificationTray: NotificationTray = {
  askPermission: async () => undefined,
  isAllowed: async () => true,

  async display({ title, body, target }) {
    const banner = document.createElement('button');
    banner.append(line('strong', title), line('span', body));
    banner.onclick = () => {
      banner.remove();
      listener?.(target);
    };
    tray.replaceChildren(banner);
    setTimeout(() => banner.remove(), SHOWN_FOR_MS);
  },

  onTap(heard) {
    listener = heard;
    return () => void (listener = null);
  },

  clear: async () => tray.replaceChildren(),
};
