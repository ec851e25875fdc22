import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

interface DateTileProps {
  label: string;
  value: string;
  valueColor?: TextColor;
  onPress?: () => void;
  /** The tile's own fill: `inset` on a card, `card` on the screen background. */
  surface?: 'inset' | 'card';
  className?: string;
}

/** A labelled value that shares a row equally with its siblings. */
export function DateTile({
  label,
  value,
  valueColor,
  onPress,
  surface = 'inset',
  className,
}: DateTileProps) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      {...(onPress && { onPress, accessibilityLabel: `${label}: ${value}` })}
      className={mergeClassNames(
        'flex-1 gap-0.5 rounded-input px-3 py-2.5',
        surface === 'inset' ? 'bg-inset' : 'bg-card',
        className,
      )}
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="subheading" color={valueColor}>
        {value}
      </Text>
    </Container>
  );
}
