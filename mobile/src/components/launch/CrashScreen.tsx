import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';

/** Replaces the app after an error during rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation('app');

  return (
    <Screen>
      <EmptyState
        illustration="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.action'), onPress: () => void retry() }}
      />
    </Screen>
  );
}
