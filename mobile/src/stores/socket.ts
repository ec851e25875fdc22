import { create } from 'zustand';

/** Only `services/socket/live-updates.ts` writes this. */
export const useSocketStore = create<{ isConnected: boolean }>(() => ({ isConnected: false }));

/** True only while the app is online, in the foreground and receiving events. */
export function useIsSocketConnected(): boolean {
  return useSocketStore((state) => state.isConnected);
}
