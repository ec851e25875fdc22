import { View } from 'react-native';

import { Text } from '@/components/ui';

interface PriceTagProps {
  label: string;
  isSelected: boolean;
}

/** A price pill inside a transparent margin that makes it a 44-point target. */
export function PriceTag({ label, isSelected }: PriceTagProps) {
  return (
    <View collapsable={false} className="min-h-11 min-w-11 justify-center">
      <View
        className={`items-center rounded-full border px-3 py-1.5 ${
          isSelected ? 'border-on-primary bg-primary' : 'border-muted/40 bg-card'
        }`}
      >
        <Text
          variant="captionStrong"
          color={isSelected ? 'onPrimary' : 'foreground'}
          numberOfLines={1}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}
