import { router } from 'expo-router';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow, IconButton, OptionSheet, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { PLACE_TYPE_ICONS, PLACE_TYPES, type PlaceType } from '@/lib/place-attributes';
import { getCountOptions } from '@/lib/text';
import type { OfferSort } from '@/services/responses';

import { DeadlineBadge } from './DeadlineBadge';
import { QuestionsButton } from './QuestionsButton';
import { formatAnswerCount, type RequestProps } from './request-text';

const SORTS: OfferSort[] = ['price', 'distance', 'rating'];

export interface OfferFilters {
  sort: OfferSort;
  place_type?: PlaceType;
}

interface OfferControlsProps extends RequestProps {
  filters: OfferFilters;
  onChange: (filters: OfferFilters) => void;
}

/** The offer and answer counts, the questions, the link to the map, and the sort and type chips. */
export function OfferControls({ request, filters, onChange }: OfferControlsProps) {
  const { t } = useTranslation(['requests', 'common']);
  // The server sorts and filters, so these need a connection.
  const isOnline = useIsOnline();
  const [isPickingType, setIsPickingType] = useState(false);
  const placeType = filters.place_type;
  const offerCount = request.counts.offer_count;
  const typeOptions = [
    { value: null, label: t('list.anyType'), icon: ListFilter },
    ...PLACE_TYPES.map((type) => ({
      value: type,
      label: t(`common:placeTypes.${type}`),
      icon: PLACE_TYPE_ICONS[type],
    })),
  ];

  function openMap() {
    router.push({
      pathname: '/requests/[id]/map',
      params: { id: request.id, ...(placeType && { placeType }) },
    });
  }

  return (
    <View className="-mb-1 gap-1.5 pt-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text role="heading" variant="heading">
              {t('offers', getCountOptions(offerCount))}
            </Text>
            <DeadlineBadge deadline={request.expires_at} onlyWhenUrgent />
          </View>
          <Text variant="caption" color="muted">
            {formatAnswerCount(request)}
          </Text>
        </View>
        <QuestionsButton request={request} />
        <IconButton icon={MapIcon} label={t('list.map')} onPress={openMap} />
      </View>
      {(offerCount > 1 || placeType) && (
        <ChipRow>
          {SORTS.map((sort) => (
            <Chip
              key={sort}
              role="radio"
              label={t(`list.sort.${sort}`)}
              selected={sort === filters.sort}
              disabled={!isOnline}
              onPress={() => onChange({ ...filters, sort })}
            />
          ))}
          <Chip
            icon={ListFilter}
            label={placeType ? t(`common:placeTypes.${placeType}`) : t('list.type')}
            selected={placeType !== undefined}
            disabled={!isOnline}
            onPress={() => setIsPickingType(true)}
          />
        </ChipRow>
      )}
      <OptionSheet
        visible={isPickingType}
        onClose={() => setIsPickingType(false)}
        title={t('list.typeTitle')}
        options={typeOptions}
        value={placeType ?? null}
        onSelect={(type) => onChange({ ...filters, place_type: type ?? undefined })}
      />
    </View>
  );
}
