import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button, EmptyState, Screen } from '@/components/ui';
import { useCurrentUser } from '@/services/me';
import { endSession } from '@/services/session';
import { useTheme } from '@/theme';

/** Shown at launch when there is a token but no cached user, as after an app update. */
export function AccountLoadingScreen() {
  const { t } = useTranslation('app');
  const { colors } = useTheme();
  const { isPaused, isError, refetch } = useCurrentUser();

  if (!isPaused && !isError) {
    return (
      <View className="flex-1 items-center justify-center bg-background">
        <ActivityIndicator size="large" color={colors.accent} aria-label={t('launch.loading')} />
      </View>
    );
  }

  return (
    <Screen contentClassName="justify-center">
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
