/** What a tap opens. The system keeps it as flat text, perhaps until a later release is installed. */
export type NotificationTarget = { opens: 'meter' | 'complaint'; id: string };

export interface PhoneNotification {
  /** A later notification with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

/** The phone's notification tray. */
export interface NotificationTray {
  /** Shows the system's prompt, if it has not been answered yet. */
  askPermission(): Promise<void>;
  isAllowed(): Promise<boolean>;
  display(notification: PhoneNotification): Promise<void>;
  /** Also hears of the tap that started the app. Returns how to stop. */
  onTap(listener: (target: NotificationTarget) => void): () => void;
  clear(): Promise<void>;
}
