import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters/context';
import { PlaceCover } from '@/components/illustrations';
import { Card, FieldError, Icon, ListRow, SectionHeader, Text, Touchable } from '@/components/ui';
import { toast } from '@/lib/toast';

import { PhotoSheet } from './PhotoSheet';
import { PhotoTile } from './PhotoTile';
import type { SectionProps } from './place-form';
import type { PhotoDraft, PhotoDrafts } from './use-photo-drafts';

const MAX_PHOTO_COUNT = 12;

interface PhotosSectionProps extends SectionProps {
  placeId?: string;
  photos: PhotoDrafts;
}

function AddPhotosTile({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('places');
  return (
    <View className="w-1/3 p-1">
      <Touchable
        onPress={onPress}
        className="min-h-24 items-center justify-center gap-1 rounded-tile border border-dashed border-highlight bg-accent-tint p-1"
      >
        <Icon icon={ImagePlus} color="accent" />
        <Text variant="badge" color="accent" className="text-center">
          {t('photos.add')}
        </Text>
      </Touchable>
    </View>
  );
}

export function PhotosSection({ control, placeId = '', photos }: PhotosSectionProps) {
  const { t } = useTranslation('places');
  const { photoPicker } = useAdapters();
  const placeType = useWatch({ control, name: 'place_type' });
  const [selectedDraft, setSelectedDraft] = useState<PhotoDraft | null>(null);
  const { drafts } = photos;
  const freeCount = MAX_PHOTO_COUNT - drafts.length;

  function pickPhotos() {
    photoPicker.pickPhotos(freeCount).then(photos.add, () => toast.error(t('photos.pickerFailed')));
  }

  return (
    <>
      <SectionHeader
        title={t('photos.title')}
        trailing={
          <Text variant="caption" color="muted">
            {t('photos.count', { count: drafts.length, maxCount: MAX_PHOTO_COUNT })}
          </Text>
        }
      />
      {drafts.length === 0 ? (
        <Card padded={false}>
          <PlaceCover placeId={placeId} placeType={placeType} className="h-36" />
          <ListRow
            icon={ImagePlus}
            title={t('photos.add')}
            subtitle={t('photos.emptyHint')}
            onPress={pickPhotos}
          />
        </Card>
      ) : (
        <View className="gap-2">
          <View className="-m-1 flex-row flex-wrap">
            {drafts.map((draft, index) => (
              <PhotoTile
                key={draft.uri}
                draft={draft}
                index={index}
                isUploading={draft.uri === photos.progress?.uri}
                onPress={() => setSelectedDraft(draft)}
              />
            ))}
            {freeCount > 0 && <AddPhotosTile onPress={pickPhotos} />}
          </View>
          {drafts.map(({ uri, errorMessage: message }, index) => (
            <FieldError
              key={uri}
              message={message && t('photos.failure', { number: index + 1, message })}
            />
          ))}
          <Text variant="caption" color="muted">
            {t('photos.hint')}
          </Text>
        </View>
      )}
      <PhotoSheet draft={selectedDraft} photos={photos} onClose={() => setSelectedDraft(null)} />
    </>
  );
}
