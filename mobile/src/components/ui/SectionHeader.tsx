import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
  className?: string;
}

export function SectionHeader({ title, trailing, className }: SectionHeaderProps) {
  return (
    <View className={mergeClassNames('flex-row items-center gap-3 pt-2', className)}>
      <Text role="heading" variant="label" className="flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
