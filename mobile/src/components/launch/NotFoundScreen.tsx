import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';
import { getStartPath } from '@/lib/route-access';
import { useCurrentUser } from '@/services/me';

export function NotFoundScreen() {
  const { t } = useTranslation('app');
  const { data: user } = useCurrentUser();

  return (
    <Screen>
      <EmptyState
        illustration="search"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{
          label: t('notFound.action'),
          onPress: () => router.dismissTo(getStartPath(user)),
        }}
      />
    </Screen>
  );
}
