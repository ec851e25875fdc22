import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconText, ListGroup, ListRow, SectionHeader, SwitchRow } from '@/components/ui';
import { useCurrentUser } from '@/services/me';
import type { OwnPlace } from '@/services/places';

import type { SectionProps } from './place-form';

export function AvailabilitySection({ control, place }: SectionProps & { place?: OwnPlace }) {
  const { t } = useTranslation('places');
  const { data: user } = useCurrentUser();
  const { field: active } = useController({ control, name: 'active' });
  return (
    <>
      <SectionHeader title={t('availability.title')} />
      <ListGroup>
        <SwitchRow
          icon={RadioTower}
          title={t('availability.active')}
          subtitle={t(active.value ? 'availability.activeHint' : 'availability.pausedHint')}
          value={active.value}
          onValueChange={active.onChange}
          disabled={place?.is_hidden}
        />
        {place && (
          <ListRow
            icon={CalendarDays}
            title={t('calendar.title')}
            subtitle={t('availability.calendarHint')}
            onPress={() => router.push(`/places/${place.id}/calendar`)}
          />
        )}
        {place && (
          <ListRow
            icon={CalendarSync}
            title={t('sync.title')}
            subtitle={t('availability.syncHint')}
            onPress={() => router.push(`/places/${place.id}/calendar-sync`)}
          />
        )}
        <ListRow
          icon={Banknote}
          tone="neutral"
          title={t('availability.currency')}
          subtitle={t('availability.currencyHint')}
          value={place?.currency ?? user?.currency}
        />
      </ListGroup>
      {!place && <IconText icon={CalendarDays} text={t('availability.calendarLater')} />}
    </>
  );
}
