import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

import { formatAnswerCount, type RequestProps } from './request-text';

/** How many of the places reached have answered. `children` sit opposite that count. */
export function AnswerProgress({ request, children }: PropsWithChildren<RequestProps>) {
  const { counts, reach_count: reachCount } = request;
  const segments = [
    { className: 'bg-chart-accepted', count: counts.accepted_count },
    { className: 'bg-chart-countered', count: counts.countered_count },
    { className: 'bg-chart-passed', count: counts.answered_count - counts.offer_count },
    { className: 'bg-neutral-tint', count: reachCount - counts.answered_count },
  ].filter((segment) => segment.count > 0);

  return (
    <View className="gap-2">
      <View aria-hidden className="h-1.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {segments.map(({ className, count }) => (
          // The minimum width keeps one answer visible among thousands of places.
          <View key={className} className={`min-w-1.5 ${className}`} style={{ flex: count }} />
        ))}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="caption" color="muted">
          {formatAnswerCount(request)}
        </Text>
        {children}
      </View>
    </View>
  );
}
