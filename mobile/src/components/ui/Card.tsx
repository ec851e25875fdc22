import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';
import { radii, shadows } from '@/theme';

import { PrimaryGradient } from './PrimaryGradient';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  className?: string;
  accessibilityLabel?: string;
  testID?: string;
  onPress?: () => void;
  selected?: boolean;
  /** False lets pictures and rows run to the edges, clipped to the corners. */
  padded?: boolean;
}

export function Card({ className, onPress, selected, padded = true, ...viewProps }: CardProps) {
  const cardClassName = mergeClassNames(
    'rounded-card border bg-card',
    selected ? 'border-highlight' : 'border-border',
    padded ? 'p-4' : 'overflow-hidden',
    className,
  );
  const style = selected ? shadows.selected : shadows.card;
  return onPress ? (
    <Touchable className={cardClassName} style={style} onPress={onPress} {...viewProps} />
  ) : (
    <View className={cardClassName} style={style} {...viewProps} />
  );
}

export function GradientCard({ className, children }: PropsWithChildren<{ className?: string }>) {
  return (
    <View className={mergeClassNames('rounded-card bg-primary p-5', className)}>
      <PrimaryGradient borderRadius={radii.card} />
      {children}
    </View>
  );
}
