import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { startRequest } from '@/components/new-request/start-request';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { Screen, TabHeader } from '@/components/ui';

import { BookingList } from './BookingList';

export function TripsScreen() {
  const { t } = useTranslation(['bookings', 'common']);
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
        emptyAction={{ label: t('common:actions.postStay'), icon: Plus, onPress: startRequest }}
      />
    </Screen>
  );
}
