import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Wordmark } from '@/components/illustrations';
import { Button, EmptyState, Screen, Spinner } from '@/components/ui';
import { useCurrentUser } from '@/services/me';
import { endSession } from '@/services/session';

/** Shown at launch when there is a token but no cached user, as after an app update. */
export function AccountLoadingScreen() {
  const { t } = useTranslation('app');
  const { isPaused, isError, refetch } = useCurrentUser();

  if (!isPaused && !isError) {
    return (
      <View className="flex-1 items-center justify-center gap-6 bg-background">
        <Wordmark />
        <Spinner />
      </View>
    );
  }

  return (
    <Screen>
      {isPaused ? (
        <EmptyState
          illustration="offline"
          title={t('launch.offlineTitle')}
          message={t('launch.offlineMessage')}
        />
      ) : (
        <EmptyState
          illustration="error"
          title={t('launch.errorTitle')}
          message={t('launch.errorMessage')}
          action={{ label: t('launch.retry'), onPress: () => void refetch() }}
        />
      )}
      <Button variant="ghost" label={t('launch.signOut')} onPress={() => void endSession()} />
    </Screen>
  );
}
