/** `requestable` means that the system can still show its prompt; after `denied` it cannot. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface LocalNotification {
  /** Scheduling an `id` again replaces the pending notification. */
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the epoch. Must be in the future. */
  deliveryTime: number;
  /** The category name that Android shows in its notification settings. */
  channelName: string;
}

/** Notifications that the device schedules and delivers itself, without a push service. */
export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(channelName: string): Promise<NotificationPermission>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Does nothing if `id` is not pending. */
  cancelNotification(id: string): Promise<void>;
  /**
   * Calls `listener` with the `id` of each pressed notification until the returned function is
   * called. A press that no listener has received, such as one that launched the app, comes first.
   */
  onPress(listener: (id: string) => void): () => void;
  /** True if delivery can be late until the user allows exact alarms, which cannot be queried. */
  needsExactAlarmAccess(): boolean;
  openExactAlarmSettings(): Promise<void>;
}
