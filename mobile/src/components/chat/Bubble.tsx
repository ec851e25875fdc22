import { View } from 'react-native';

import { Text } from '@/components/ui';
import { mergeClassNames } from '@/lib/class-names';

const VARIANTS = {
  own: { color: 'onPrimary', className: 'self-end rounded-br-md border-primary bg-primary' },
  received: { color: 'foreground', className: 'self-start rounded-bl-md border-border bg-card' },
  failed: { color: 'foreground', className: 'self-end rounded-br-md border-danger bg-danger-tint' },
} as const;

interface BubbleProps {
  variant: keyof typeof VARIANTS;
  body: string;
}

export function Bubble({ variant, body }: BubbleProps) {
  const { color, className } = VARIANTS[variant];
  return (
    <View
      testID="message-bubble"
      className={mergeClassNames('max-w-[82%] rounded-card border px-3.5 py-2.5', className)}
    >
      <Text color={color}>{body}</Text>
    </View>
  );
}
