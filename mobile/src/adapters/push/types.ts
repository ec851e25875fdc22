export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface DeviceRegistration {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushAdapter {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Resolves to null when this build or device cannot receive push messages. */
  getRegistration(): Promise<DeviceRegistration | null>;
  /**
   * Calls `listener` once with the data of each tapped push message, including the one that
   * launched the app. Returns the function that unsubscribes.
   */
  subscribeToTaps(listener: (data: Record<string, unknown>) => void): () => void;
  setBadgeCount(count: number): Promise<void>;
}
