import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Spinner, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';

interface OlderMessagesStatusProps {
  hasFailed: boolean;
  onRetry: () => void;
}

export function OlderMessagesStatus({ hasFailed, onRetry }: OlderMessagesStatusProps) {
  const { t } = useTranslation(['chat', 'common']);
  const isOnline = useIsOnline();
  return (
    <View className="min-h-14 flex-row flex-wrap items-center justify-center">
      {isOnline && !hasFailed ? (
        <Spinner />
      ) : (
        <Text variant="caption" color="muted" className="text-center">
          {t(isOnline ? 'thread.olderFailed' : 'thread.olderOffline')}
        </Text>
      )}
      {isOnline && hasFailed && (
        <Button variant="link" size="medium" label={t('common:actions.retry')} onPress={onRetry} />
      )}
    </View>
  );
}
