import { create } from 'zustand';

export interface ToastContent {
  type: 'error' | 'success' | 'info';
  message: string;
  title?: string;
  onPress?: () => void;
}

interface ToastState {
  activeToast: ToastContent | null;
  /** The mounted outlets, in mount order. The last one belongs to the topmost sheet. */
  outletIds: string[];
}

export const useToastStore = create<ToastState>(() => ({ activeToast: null, outletIds: [] }));

export function setActiveToast(activeToast: ToastContent | null) {
  useToastStore.setState({ activeToast });
}

/** Puts `outletId` on top of the other outlets, and returns the function that removes it. */
export function registerToastOutlet(outletId: string) {
  useToastStore.setState(({ outletIds }) => ({ outletIds: [...outletIds, outletId] }));
  return () =>
    useToastStore.setState((state) => {
      const outletIds = state.outletIds.filter((id) => id !== outletId);
      return { outletIds, activeToast: outletIds.length > 0 ? state.activeToast : null };
    });
}
