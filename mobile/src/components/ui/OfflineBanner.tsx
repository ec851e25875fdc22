import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/hooks/use-is-online';
import { useAuthStore } from '@/stores/auth';

import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  // Nothing is cached before sign-in, and those forms give their own reason.
  const isSignedOut = useAuthStore((state) => state.token === null);
  if (isOnline || isSignedOut) return null;
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="mx-5 mt-2 flex-row items-center gap-2 rounded-input bg-warning-tint px-3 py-2"
    >
      <Icon icon={WifiOff} size={16} color="warning" />
      <Text variant="captionStrong" color="warning">
        {t('offline.title')}
      </Text>
      <Text variant="caption" color="warning" className="flex-1">
        {t('offline.banner')}
      </Text>
    </View>
  );
}
