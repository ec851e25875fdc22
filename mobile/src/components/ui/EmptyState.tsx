import { View } from 'react-native';

import {
  SpotIllustration,
  type SpotIllustrationName,
} from '@/components/illustrations/SpotIllustration';
import { mergeClassNames } from '@/lib/class-names';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: SpotIllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
  className?: string;
}

export function EmptyState({ illustration, title, message, action, className }: EmptyStateProps) {
  return (
    <View className={mergeClassNames('grow items-center justify-center px-3 py-8', className)}>
      <SpotIllustration name={illustration} />
      <Text role="heading" variant="heading" className="mt-5 text-center">
        {title}
      </Text>
      {message && (
        <Text color="muted" className="mt-2 max-w-xs text-center">
          {message}
        </Text>
      )}
      {action && <Button className="mt-6 min-w-48" {...action} />}
    </View>
  );
}
