import { AccessibilityInfo } from 'react-native';

import { setActiveToast, type ToastContent } from '@/stores/toast';
import { haptics } from '@/theme/haptics';

type ToastOptions = Pick<ToastContent, 'title' | 'onPress'>;

function presentToast(content: ToastContent) {
  setActiveToast(content);
  AccessibilityInfo.announceForAccessibility(content.message);
}

export const toast = {
  error(message: string, options?: ToastOptions) {
    haptics.warn();
    presentToast({ type: 'error', message, ...options });
  },
  success(message: string, options?: ToastOptions) {
    presentToast({ type: 'success', message, ...options });
  },
  info(message: string, options?: ToastOptions) {
    presentToast({ type: 'info', message, ...options });
  },
};
