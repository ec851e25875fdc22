import MapPinIcon from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Icon,
  IconTile,
  Notice,
  Sheet,
  Skeleton,
  SkeletonList,
  Text,
  TextField,
  Touchable,
} from '@/components/ui';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useIsOnline } from '@/hooks/use-is-online';
import { joinDetails } from '@/lib/text';
import { useCitySearch, type City } from '@/services/geo';
import { haptics } from '@/theme';

const SEARCH_DELAY_MS = 200;
const MAX_QUERY_LENGTH = 100;

interface CitySearchProps {
  onSelect: (city: City) => void;
  className?: string;
}

function CityRow({ city, onPress }: { city: City; onPress: () => void }) {
  const area = joinDetails(city.region, city.country_name);
  return (
    <Touchable
      accessibilityLabel={`${city.name}, ${area}`}
      className="flex-row items-center gap-3 py-1.5"
      onPress={onPress}
    >
      <IconTile icon={MapPinIcon} />
      <View className="flex-1">
        <Text variant="label">{city.name}</Text>
        <Text variant="caption" color="muted">
          {area}
        </Text>
      </View>
    </Touchable>
  );
}

function CityResults({ query, onSelect }: CitySearchProps & { query: string }) {
  const { t } = useTranslation(['map', 'common']);
  const isOnline = useIsOnline();
  const cities = useCitySearch(query);

  if (!isOnline) return <Notice tone="warning" message={t('citySearch.offline')} />;
  if (query === '') return <Text color="muted">{t('citySearch.prompt')}</Text>;
  if (cities.isError) {
    const retry = { label: t('common:actions.retry'), onPress: () => void cities.refetch() };
    return <Notice tone="danger" message={t('citySearch.failed')} action={retry} />;
  }
  if (!cities.data) {
    return (
      <SkeletonList count={3}>
        <Skeleton className="h-11" />
      </SkeletonList>
    );
  }
  if (cities.data.length === 0) {
    return <Text color="muted">{t('citySearch.noResults', { query })}</Text>;
  }
  return cities.data.map((city) => (
    <CityRow key={city.id} city={city} onPress={() => onSelect(city)} />
  ));
}

function CitySearchForm({ onSelect }: CitySearchProps) {
  const { t } = useTranslation('map');
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  return (
    <View className="gap-3">
      <TextField
        label={t('citySearch.fieldLabel')}
        hideLabel
        icon={Search}
        surface="inset"
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="search"
      />
      <View className="min-h-56">
        <CityResults query={query} onSelect={onSelect} />
      </View>
      <Text variant="caption" color="muted">
        {t('citySearch.attribution')}
      </Text>
    </View>
  );
}

/** The "Jump to a city" pill and the search sheet that it opens. */
export function CitySearch({ onSelect, className = '' }: CitySearchProps) {
  const { t } = useTranslation('map');
  const [isOpen, setIsOpen] = useState(false);

  function selectCity(city: City) {
    haptics.select();
    setIsOpen(false);
    onSelect(city);
  }

  return (
    <View className={className}>
      <Touchable
        className="min-h-11 flex-row items-center gap-2 rounded-full border border-border bg-card px-4"
        onPress={() => setIsOpen(true)}
      >
        <Icon icon={Search} size={18} />
        <Text color="muted" numberOfLines={1} className="flex-1">
          {t('citySearch.title')}
        </Text>
      </Touchable>
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)} title={t('citySearch.title')}>
        <CitySearchForm onSelect={selectCity} />
      </Sheet>
    </View>
  );
}
