import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useBadges } from '@/services/badges';

export function NotificationBell() {
  const { t } = useTranslation('notifications');
  const { data: badges } = useBadges();
  return (
    <IconButton
      icon={Bell}
      label={t('activity.title')}
      badgeCount={badges?.unread_notification_count}
      onPress={() => router.push('/activity')}
    />
  );
}
