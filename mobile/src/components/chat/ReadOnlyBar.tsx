import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, IconTile, Text } from '@/components/ui';
import type { Thread } from '@/services/threads';

interface ReadOnlyBarProps {
  thread: Thread;
  reason: NonNullable<Thread['read_only_reason']>;
}

export function ReadOnlyBar({ thread, reason }: ReadOnlyBarProps) {
  const { t } = useTranslation('chat');
  const closeReason = thread.response.close_reason ?? 'passed';
  return (
    <ActionBar>
      <View className="flex-row items-center gap-3">
        <IconTile icon={Lock} tone="neutral" />
        <View className="flex-1">
          <Text variant="label">{t('readOnly.title')}</Text>
          <Text variant="caption" color="muted">
            {reason === 'response_closed'
              ? t(`readOnly.${thread.role}.${closeReason}`)
              : t(`readOnly.${reason}`)}
          </Text>
        </View>
      </View>
    </ActionBar>
  );
}
