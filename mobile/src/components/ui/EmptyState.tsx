import { useWindowDimensions, View } from 'react-native';

import {
  SpotIllustration,
  type SpotIllustrationName,
} from '@/components/illustrations/SpotIllustration';
import { mergeClassNames } from '@/lib/class-names';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

// In a shorter window the regular layout would push the action under the tab bar.
const MIN_REGULAR_WINDOW_HEIGHT = 740;
const LAYOUTS = {
  regular: { illustrationScale: 1, padding: 'px-3 py-8', titleGap: 'mt-5', actionGap: 'mt-6' },
  compact: { illustrationScale: 0.65, padding: 'py-2', titleGap: 'mt-3', actionGap: 'mt-4' },
};

interface EmptyStateProps {
  illustration: SpotIllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
  className?: string;
}

export function EmptyState({ illustration, title, message, action, className }: EmptyStateProps) {
  const { height } = useWindowDimensions();
  const layout = height < MIN_REGULAR_WINDOW_HEIGHT ? LAYOUTS.compact : LAYOUTS.regular;
  return (
    <View
      className={mergeClassNames('grow items-center justify-center', layout.padding, className)}
    >
      <SpotIllustration name={illustration} scale={layout.illustrationScale} />
      <Text role="heading" variant="heading" className={`text-center ${layout.titleGap}`}>
        {title}
      </Text>
      {message && (
        <Text color="muted" className="mt-2 max-w-xs text-center">
          {message}
        </Text>
      )}
      {action && <Button className={`min-w-48 ${layout.actionGap}`} {...action} />}
    </View>
  );
}
