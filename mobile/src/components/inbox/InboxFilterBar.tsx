import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, OptionSheet, Text, Touchable, type IconComponent } from '@/components/ui';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useInboxPlaces, type InboxFilters, type InboxSort } from '@/services/inbox';

const SORTS: InboxSort[] = ['newest', 'budget', 'check_in'];
const MIN_SEARCHABLE_PLACE_COUNT = 9;

interface FilterButtonProps {
  icon: IconComponent;
  label: string;
  accessibilityLabel?: string;
  isActive?: boolean;
  onPress: () => void;
}

function FilterButton({ icon, label, isActive = false, ...touchableProps }: FilterButtonProps) {
  const color = isActive ? 'accent' : 'muted';
  return (
    <Touchable className="min-h-11 shrink flex-row items-center gap-1.5" {...touchableProps}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="captionStrong" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

interface InboxFilterBarProps {
  filters: InboxFilters;
  onChange: (filters: InboxFilters) => void;
  /** Adds the Select button. */
  onStartSelecting?: () => void;
}

export function InboxFilterBar({ filters, onChange, onStartSelecting }: InboxFilterBarProps) {
  const { t } = useTranslation('inbox');
  const [openSheet, setOpenSheet] = useState<'sort' | 'places' | null>(null);
  const hasLargeText = useHasLargeText();
  const places = useInboxPlaces().data ?? [];
  const placeName = places.find(({ id }) => id === filters.placeId)?.name ?? t('places.all');
  const sortName = t(`sort.${filters.sort}`);
  return (
    <View className={`flex-row items-center gap-x-4 px-6 ${hasLargeText ? 'flex-wrap' : ''}`}>
      <View className="shrink grow flex-row gap-4">
        <FilterButton
          icon={ArrowUpDown}
          label={sortName}
          accessibilityLabel={t('sort.label', { sort: sortName })}
          isActive={filters.sort !== 'newest'}
          onPress={() => setOpenSheet('sort')}
        />
        {places.length > 1 && (
          <FilterButton
            icon={House}
            label={placeName}
            accessibilityLabel={t('places.label', { name: placeName })}
            isActive={filters.placeId !== null}
            onPress={() => setOpenSheet('places')}
          />
        )}
      </View>
      {onStartSelecting && (
        <FilterButton icon={ListChecks} label={t('selection.start')} onPress={onStartSelecting} />
      )}
      <OptionSheet
        visible={openSheet === 'sort'}
        onClose={() => setOpenSheet(null)}
        title={t('sort.title')}
        options={SORTS.map((value) => ({ value, label: t(`sort.${value}`) }))}
        value={filters.sort}
        onSelect={(sort) => onChange({ ...filters, sort })}
      />
      <OptionSheet<string | null>
        visible={openSheet === 'places'}
        onClose={() => setOpenSheet(null)}
        title={t('places.title')}
        options={[
          { value: null, label: t('places.all') },
          ...places.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={filters.placeId}
        onSelect={(placeId) => onChange({ ...filters, placeId })}
        searchLabel={places.length >= MIN_SEARCHABLE_PLACE_COUNT ? t('places.search') : undefined}
      />
    </View>
  );
}
