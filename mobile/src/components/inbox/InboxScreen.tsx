import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookingList } from '@/components/bookings/BookingList';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { ChipGroup, Screen, TabHeader } from '@/components/ui';
import { useBadges } from '@/services/badges';
import { DEFAULT_INBOX_FILTERS } from '@/services/inbox';

import { RequestList } from './RequestList';

const TABS = ['new', 'answered', 'bookings'] as const;

export function InboxScreen() {
  const { t } = useTranslation('inbox');
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = TABS.find((name) => name === params.tab) ?? 'new';
  const [filters, setFilters] = useState(DEFAULT_INBOX_FILTERS);
  const newCount = useBadges().data?.new_request_count ?? 0;
  const options = TABS.map((value) => ({
    value,
    label:
      value === 'new' && newCount > 0
        ? t('tabs.newWithCount', { count: newCount })
        : t(`tabs.${value}`),
  }));
  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          eyebrow={newCount > 0 ? t('waiting', { count: newCount }) : t('eyebrow')}
          title={t('title')}
          trailing={<NotificationBell />}
        />
      }
    >
      <View className="px-5">
        <ChipGroup
          options={options}
          value={tab}
          onChange={(value) => router.setParams({ tab: value })}
        />
      </View>
      {tab === 'bookings' ? (
        <BookingList role="host" />
      ) : (
        <RequestList key={tab} status={tab} filters={filters} onFiltersChange={setFilters} />
      )}
    </Screen>
  );
}
