import { Image } from 'expo-image';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, Spinner, Text, Touchable } from '@/components/ui';
import { joinDetails } from '@/lib/text';

import type { PhotoDraft } from './use-photo-drafts';

interface PhotoTileProps {
  draft: PhotoDraft;
  index: number;
  isUploading: boolean;
  onPress: () => void;
}

export function PhotoTile({ draft, index, isUploading, onPress }: PhotoTileProps) {
  const { t } = useTranslation('places');
  const isCover = index === 0;
  const hasFailed = draft.errorMessage !== undefined && !isUploading;
  const label = joinDetails(
    t('photos.label', { number: index + 1 }),
    isCover ? t('photos.cover') : '',
    hasFailed ? t('photos.failed') : '',
  );
  return (
    <View className={`p-1 ${isCover ? 'w-full' : 'w-1/3'}`}>
      <Touchable
        accessibilityLabel={label}
        onPress={onPress}
        className={`overflow-hidden bg-neutral-tint ${isCover ? 'h-48 rounded-card' : 'h-24 rounded-tile'}`}
      >
        <Image
          source={draft.uri}
          accessibilityLabel=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
        {isUploading && (
          <View className="absolute inset-0 items-center justify-center bg-scrim/50">
            <Spinner color="onPrimary" />
          </View>
        )}
        {hasFailed && (
          <View className="absolute inset-0 items-center justify-center gap-1 bg-danger-tint/90">
            <Icon icon={CircleAlert} color="danger" />
            <Text variant="badge" color="danger" numberOfLines={1}>
              {t('photos.failed')}
            </Text>
          </View>
        )}
        {isCover && <Badge label={t('photos.cover')} tone="solid" className="m-3" />}
      </Touchable>
    </View>
  );
}
