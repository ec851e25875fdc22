import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { PlaceCover } from '@/components/illustrations';
import { Text } from '@/components/ui';
import type { ResponseDetail } from '@/services/responses';

/** The place's photos, one per swipe, or its illustrated cover when it has none. */
export function PlaceGallery({ place }: Pick<ResponseDetail, 'place'>) {
  const { t } = useTranslation('offers');
  const { width } = useWindowDimensions();
  const [photoIndex, setPhotoIndex] = useState(0);
  const count = place.photos.length;
  const coverProps = {
    placeId: place.id,
    placeType: place.place_type,
    className: 'aspect-[6/5]',
  };
  if (count === 0) return <PlaceCover {...coverProps} />;

  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        tabIndex={0}
        data={place.photos}
        keyExtractor={(photo) => photo.id}
        initialNumToRender={2}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        onScroll={(event) => setPhotoIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item: photo, index }) => (
          <View
            accessible
            role="img"
            accessibilityLabel={t('place.photo', { position: index + 1, count })}
            style={{ width }}
          >
            <PlaceCover {...coverProps} photoUrl={photo.large_url} />
          </View>
        )}
      />
      {count > 1 && (
        <View
          aria-hidden
          className="absolute bottom-9 right-5 rounded-full bg-scrim/70 px-2.5 py-1"
        >
          <Text variant="badge" color="onPrimary">
            {t('place.photoCounter', { position: photoIndex + 1, count })}
          </Text>
        </View>
      )}
    </View>
  );
}
