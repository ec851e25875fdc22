import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useTranslation } from 'react-i18next';

import { Divider, ListRow } from '@/components/ui';

/** The links to a place's calendar and its sync, for a `ListGroup`. */
export function CalendarRows({ placeId }: { placeId: string }) {
  const { t } = useTranslation('places');
  return (
    <>
      <ListRow
        icon={CalendarDays}
        title={t('calendar.title')}
        subtitle={t('availability.calendarHint')}
        onPress={() => router.push(`/places/${placeId}/calendar`)}
      />
      <Divider className="mx-4" />
      <ListRow
        icon={CalendarSync}
        title={t('sync.title')}
        subtitle={t('availability.syncHint')}
        onPress={() => router.push(`/places/${placeId}/calendar-sync`)}
      />
    </>
  );
}
