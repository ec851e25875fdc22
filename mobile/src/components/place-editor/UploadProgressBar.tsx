import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';

import type { UploadProgress } from './use-photo-drafts';

export function UploadProgressBar({ completedCount, totalCount }: UploadProgress) {
  const { t } = useTranslation('places');
  const label = t('photos.uploading', { number: completedCount + 1, total: totalCount });
  // fetch reports no byte counts, so the photo in transit counts as half done.
  const percent = Math.round(((completedCount + 0.5) / totalCount) * 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={label}
      aria-valuenow={percent}
      aria-live="polite"
      className="gap-2"
    >
      <Text variant="captionStrong">{label}</Text>
      <View className="h-1.5 overflow-hidden rounded-full bg-border">
        <View className="h-full rounded-full bg-highlight" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
