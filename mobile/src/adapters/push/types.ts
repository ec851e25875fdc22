export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface DeviceRegistration {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushMessage {
  title: string;
  body: string;
  data: unknown;
}

export interface PushAdapter {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;
  /** Resolves to null when this build cannot receive push messages. */
  getRegistration(): Promise<DeviceRegistration | null>;
  /**
   * Calls `listener` once with the data of each tapped push message, including the one that
   * launched the app. Returns the function that unsubscribes.
   */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
  /** Calls `listener` with each message that arrives while the app is open, and shows no banner. */
  subscribeToForegroundMessages(listener: (message: PushMessage) => void): () => void;
  setBadgeCount(count: number): Promise<void>;
  /** Removes the app's messages from the notification centre, and the badge from its icon. */
  clearDelivered(): Promise<void>;
}
