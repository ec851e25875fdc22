import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme';

import { getScale, type Viewport } from '../viewport';

const MAX_BAR_WIDTH = 96;

export function ScaleBar({ viewport }: { viewport: Viewport }) {
  const { t } = useTranslation('map');
  const { distanceKm, width } = getScale(viewport, MAX_BAR_WIDTH);
  const distance =
    distanceKm < 1
      ? t('scale.metres', { distance: Math.round(distanceKm * 1000) })
      : t('scale.kilometres', { distance: formatCount(distanceKm) });
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('scale.label', { distance })}
      className="pointer-events-none absolute left-5"
      style={{ bottom: viewport.insets.bottom + spacing.rowGap }}
    >
      <Text variant="badge">{distance}</Text>
      <View className="h-1.5 border-x-2 border-b-2 border-foreground" style={{ width }} />
    </View>
  );
}
