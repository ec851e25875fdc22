import { View } from 'react-native';

import { Text } from './Text';

const INITIAL_TO_SIZE_RATIO = 0.4;

export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  // Destructuring iterates by code point, so a surrogate pair stays whole.
  const [initial = ''] = name.trim();
  const fontSize = Math.round(size * INITIAL_TO_SIZE_RATIO);
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-accent-tint"
      style={{ width: size, height: size }}
    >
      <Text
        variant="subheading"
        color="accent"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
