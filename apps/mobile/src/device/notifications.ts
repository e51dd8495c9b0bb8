import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { t } from 'src/i18n';
import type {
  NotificationTarget,
  NotificationTray,
} from 'src/types/notifications';
import { reportCrash } from './crashReports';

const CHANNEL_ID = 'account';

/** Android reads a notification as HTML, and a nickname must stay text. */
const asText = (text: string) =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;

let listener: ((target: NotificationTarget) => void) | null = null;
/** A tap that came before any screen was there to open. */
let unheard: Notification | undefined;

function tapped(notification?: Notification) {
  const { opens, id } = notification?.data ?? {};
  if (typeof id !== 'string' || (opens !== 'meter' && opens !== 'complaint'))
    return;
  if (listener) listener({ opens, id });
  else unheard = notification;
}

function hear({ type, detail }: Event) {
  if (type === EventType.PRESS) tapped(detail.notification);
}

// A tap can be what starts the app, so these are set as the bundle loads.
notifee.onForegroundEvent(hear);
notifee.onBackgroundEvent(async event => hear(event));
notifee
  .getInitialNotification()
  .then(initial => tapped(initial?.notification), reportCrash);

export const notificationTray: NotificationTray = {
  async askPermission() {
    await notifee.requestPermission();
  },

  async isAllowed() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return (
      authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
      !(await notifee.isChannelBlocked(CHANNEL_ID))
    );
  },

  async display({ id, title, body, target }) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: t('accounts.notices.channel'),
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id,
      title: asText(title),
      body: asText(body),
      data: target,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text: asText(body) },
      },
    });
  },

  onTap(heard) {
    listener = heard;
    const waiting = unheard;
    unheard = undefined;
    tapped(waiting);
    return () => void (listener = null);
  },

  clear: () => notifee.cancelAllNotifications(),
};
