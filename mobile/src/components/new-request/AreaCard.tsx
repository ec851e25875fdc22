import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapThumbnail } from '@/components/map';
import { Card, Text } from '@/components/ui';
import type { Coordinate } from '@/lib/geo';
import { useRequestDraft } from '@/stores/request-draft';

import { formatAreaName } from './format-area-name';

export function AreaCard({ pin, cityName }: { pin: Coordinate; cityName: string | null }) {
  const { t } = useTranslation(['requestForm', 'common']);
  const distance = useRequestDraft((draft) => draft.radiusKm);
  const title = formatAreaName(cityName);
  const subtitle = t('area.within', { distance });
  return (
    <Card
      className="flex-row items-center gap-3 p-2.5 pr-4"
      accessibilityLabel={`${title}. ${subtitle}. ${t('area.edit')}`}
      onPress={() => router.dismissTo('/requests/new/map')}
    >
      <MapThumbnail center={pin} className="size-12 rounded-tile" />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </View>
      <Text variant="label" color="accent">
        {t('common:actions.edit')}
      </Text>
    </Card>
  );
}
