import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconTile, Text } from '@/components/ui';
import { formatTime } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import type { Notification } from '@/services/notifications';

import { KIND_APPEARANCES } from './notification-appearance';
import { openTarget } from './notification-target';
import { formatNotificationDetails, formatNotificationTitle } from './notification-text';

interface NotificationRowProps {
  notification: Notification;
  isNew: boolean;
}

export function NotificationRow({ notification, isNew }: NotificationRowProps) {
  const { t } = useTranslation('notifications');
  const title = formatNotificationTitle(notification);
  const details = formatNotificationDetails(notification);
  const footnote = joinDetails(
    formatTime(notification.created_at),
    notification.role === 'host' ? t('activity.hosting') : undefined,
  );
  const label = joinDetails(isNew ? t('activity.new') : undefined, title, details, footnote);

  return (
    <Card
      onPress={() => openTarget(notification)}
      accessibilityLabel={label}
      className="flex-row gap-3"
    >
      <View>
        <IconTile {...KIND_APPEARANCES[notification.kind]} />
        {isNew && (
          <View className="absolute -right-1 -top-1 h-3.5 w-3.5 rounded-full border-2 border-card bg-highlight" />
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {details}
        </Text>
        <Text variant={isNew ? 'captionStrong' : 'caption'} color={isNew ? 'accent' : 'muted'}>
          {footnote}
        </Text>
      </View>
    </Card>
  );
}
