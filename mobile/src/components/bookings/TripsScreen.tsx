import { useTranslation } from 'react-i18next';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import { Screen, TabHeader } from '@/components/ui';
import { useStartRequest } from '@/hooks/use-start-request';

import { BookingList } from './BookingList';

export function TripsScreen() {
  const { t } = useTranslation(['bookings', 'common']);
  const startRequest = useStartRequest();
  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          eyebrow={t('tripsEyebrow')}
          title={t('tripsTitle')}
          trailing={<NotificationBell />}
        />
      }
    >
      <BookingList
        role="traveller"
        emptyAction={{ label: t('common:actions.postStay'), onPress: startRequest }}
      />
    </Screen>
  );
}
