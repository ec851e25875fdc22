import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import {
  ChipGroup,
  EmptyState,
  ListGroup,
  PagedList,
  Screen,
  SectionHeader,
  SkeletonList,
  TabHeader,
  TextField,
} from '@/components/ui';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { getCountOptions, joinDetails } from '@/lib/text';
import { flattenPages } from '@/services/pagination';
import { usePlaceCounts, usePlaces } from '@/services/places';

import { CalendarRows } from './CalendarRows';
import { PlaceCard, PlaceCardSkeleton, PlaceRow } from './PlaceCard';

// Above this count the list has dense rows, a search field and a status filter.
const MAX_CARD_COUNT = 5;
const SEARCH_DELAY_MS = 300;
const MAX_SEARCH_LENGTH = 100;

type StatusFilter = 'all' | 'active' | 'paused';

export function MyPlacesScreen() {
  const { t } = useTranslation(['places', 'common']);
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<StatusFilter>('all');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const countsQuery = usePlaceCounts();
  const placesQuery = usePlaces({
    search: search || undefined,
    active: status === 'all' ? undefined : status === 'active',
  });

  const places = flattenPages(placesQuery.data);
  const { active_count: activeCount = 0, paused_count: pausedCount = 0 } = countsQuery.data ?? {};
  const isFiltered = searchText !== '' || search !== '' || status !== 'all';
  const hasManyPlaces =
    isFiltered || Math.max(activeCount + pausedCount, places.length) > MAX_CARD_COUNT;
  const onlyPlace = !hasManyPlaces && places.length === 1 ? places[0] : undefined;
  const summary = joinDetails(
    activeCount > 0 ? t('list.activeCount', getCountOptions(activeCount)) : '',
    pausedCount > 0 ? t('list.pausedCount', getCountOptions(pausedCount)) : '',
  );

  function clearFilters() {
    setSearchText('');
    setStatus('all');
  }

  const emptyState = isFiltered ? (
    <EmptyState
      illustration="search"
      title={t('list.noMatchTitle')}
      message={t('list.noMatchMessage')}
      action={{ label: t('list.showAll'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      illustration="places"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{
        label: t('common:actions.addPlace'),
        icon: Plus,
        onPress: () => router.push('/places/new'),
      }}
    />
  );

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          title={t('list.title')}
          eyebrow={summary || t('list.eyebrow')}
          trailing={<NotificationBell />}
        />
      }
    >
      {hasManyPlaces && (
        <View className="gap-1 px-5 pb-1 pt-1">
          <TextField
            hideLabel
            label={t('list.search')}
            icon={Search}
            value={searchText}
            onChangeText={setSearchText}
            maxLength={MAX_SEARCH_LENGTH}
            autoCorrect={false}
            clearButtonMode="while-editing"
            returnKeyType="search"
          />
          <ChipGroup<StatusFilter>
            value={status}
            onChange={setStatus}
            options={[
              { value: 'all', label: t('list.all') },
              { value: 'active', label: t('status.active') },
              { value: 'paused', label: t('status.paused') },
            ]}
          />
        </View>
      )}
      <PagedList
        query={placesQuery}
        items={places}
        keyExtractor={(place) => place.id}
        renderItem={(place) =>
          hasManyPlaces ? <PlaceRow place={place} /> : <PlaceCard place={place} />
        }
        onRefresh={() => Promise.all([placesQuery.refetch(), countsQuery.refetch()])}
        footer={
          onlyPlace && (
            <View className="gap-3">
              <SectionHeader title={t('list.calendarTitle')} />
              <ListGroup>
                <CalendarRows placeId={onlyPlace.id} />
              </ListGroup>
            </View>
          )
        }
        empty={emptyState}
        skeleton={
          <SkeletonList count={2}>
            <PlaceCardSkeleton />
          </SkeletonList>
        }
      />
    </Screen>
  );
}
