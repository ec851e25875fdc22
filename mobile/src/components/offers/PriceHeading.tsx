import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';

interface PriceHeadingProps {
  title: string;
  details: string;
  nightlyPrice: string;
}

/** A title and its details, opposite a nightly price. A long price moves under the title. */
export function PriceHeading({ title, details, nightlyPrice }: PriceHeadingProps) {
  const { t } = useTranslation('common');
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-start gap-x-3">
        <Text variant="subheading" numberOfLines={2} className="shrink grow basis-1/2 pt-0.5">
          {title}
        </Text>
        <Text variant="heading" className="ml-auto">
          {nightlyPrice}
        </Text>
      </View>
      <View className="flex-row items-start gap-3">
        <Text variant="caption" color="muted" className="flex-1">
          {details}
        </Text>
        <Text variant="caption" color="muted">
          {t('aNight')}
        </Text>
      </View>
    </View>
  );
}
