import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '@/lib/text';

import { Icon } from './Icon';
import { Text } from './Text';

const STAR_VALUES = [1, 2, 3, 4, 5];

interface RatingProps {
  average: number | string | null;
  count: number;
  /** Replaces "38 reviews". */
  countLabel?: string;
  /** Replaces "New" when `count` is 0. */
  emptyLabel?: string;
}

export function Rating({ average, count, countLabel, emptyLabel }: RatingProps) {
  const { t } = useTranslation('common');
  const isRated = count > 0 && average !== null;
  const rating = Number(average).toFixed(1);
  const countText = countLabel ?? t('reviews', { count });
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon icon={Star} size={13} color="star" filled />
      <Text variant="caption" color="muted" className="shrink">
        {isRated ? joinDetails(rating, countText) : (emptyLabel ?? t('rating.none'))}
      </Text>
    </View>
  );
}

export function Stars({ value, size = 14 }: { value: number; size?: number }) {
  const { t } = useTranslation('common');
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('rating.label', { rating: value })}
      className="flex-row gap-0.5"
    >
      {STAR_VALUES.map((starValue) => (
        <Icon
          key={starValue}
          icon={Star}
          size={size}
          color={starValue <= value ? 'star' : 'border'}
          filled
        />
      ))}
    </View>
  );
}
