import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CalendarRows } from '@/components/places/CalendarRows';
import { IconText, ListGroup, ListRow, SectionHeader, SwitchRow } from '@/components/ui';
import { useCurrentUser } from '@/services/me';
import type { OwnPlace } from '@/services/places';

import type { SectionProps } from './place-form';

export function AvailabilitySection({ control, place }: SectionProps & { place?: OwnPlace }) {
  const { t } = useTranslation('places');
  const { data: user } = useCurrentUser();
  const { field: active } = useController({ control, name: 'active' });
  const isFirstPlace = !place && !user?.is_country_locked;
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
        {place && <CalendarRows placeId={place.id} />}
        <ListRow
          icon={Banknote}
          tone="neutral"
          title={t('availability.currency')}
          subtitle={t(isFirstPlace ? 'availability.currencyWarning' : 'availability.currencyHint')}
          value={place?.currency ?? user?.currency}
          onPress={isFirstPlace ? () => router.push('/settings/personal-details') : undefined}
        />
      </ListGroup>
      {!place && <IconText icon={CalendarDays} text={t('availability.calendarLater')} />}
    </>
  );
}
