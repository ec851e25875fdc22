import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { useIsOnline } from '@/hooks/use-is-online';

import { IconText } from './IconText';

/** Says why an action is disabled. It shows only while the app is offline. */
export function OfflineNote({ message }: { message?: string }) {
  const isOnline = useIsOnline();
  if (isOnline || !message) return null;
  return (
    <View className="flex-row justify-center">
      <IconText icon={WifiOff} text={message} color="warning" />
    </View>
  );
}
