import { Image } from 'expo-image';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, Sheet } from '@/components/ui';

import type { PhotoDraft, PhotoDrafts } from './use-photo-drafts';

interface PhotoSheetProps {
  /** The sheet is open while this is set. */
  draft: PhotoDraft | null;
  photos: PhotoDrafts;
  onClose: () => void;
}

export function PhotoSheet({ draft, photos, onClose }: PhotoSheetProps) {
  const { t } = useTranslation('places');
  const index = photos.drafts.findIndex(({ uri }) => uri === draft?.uri);
  const moves = [
    { title: t('photos.makeCover'), icon: Star, targetIndex: 0, isOffered: index > 0 },
    {
      title: t('photos.moveEarlier'),
      icon: ArrowLeft,
      targetIndex: index - 1,
      isOffered: index > 1,
    },
    {
      title: t('photos.moveLater'),
      icon: ArrowRight,
      targetIndex: index + 1,
      isOffered: index < photos.drafts.length - 1,
    },
  ].filter(({ isOffered }) => isOffered);

  function movePhoto(targetIndex: number) {
    if (draft) photos.move(draft, targetIndex);
    onClose();
  }

  function removePhoto() {
    if (draft) photos.remove(draft);
    onClose();
  }

  return (
    <Sheet
      visible={draft !== null}
      onClose={onClose}
      title={t('photos.label', { number: index + 1 })}
    >
      <View className="h-48 overflow-hidden rounded-card bg-neutral-tint">
        <Image
          source={draft?.uri}
          accessibilityLabel=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View>
        {moves.map(({ title, icon, targetIndex }) => (
          <ListRow
            key={title}
            title={title}
            icon={icon}
            trailing={false}
            className="px-0 py-1.5"
            onPress={() => movePhoto(targetIndex)}
          />
        ))}
        <ListRow
          title={t('photos.remove')}
          icon={Trash}
          tone="danger"
          trailing={false}
          className="px-0 py-1.5"
          onPress={removePhoto}
        />
      </View>
    </Sheet>
  );
}
