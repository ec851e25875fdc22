import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { queryClient } from '@/services/query-client';

/** Replaces the app after an error during rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation('app');
  const isOnline = useIsOnline();

  function restartApp() {
    // Cached data may have caused the error and would again. Offline it could not be refetched.
    if (isOnline) queryClient.removeQueries({ type: 'inactive' });
    void retry();
  }

  return (
    <Screen>
      <EmptyState
        illustration="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.action'), onPress: restartApp }}
      />
    </Screen>
  );
}
