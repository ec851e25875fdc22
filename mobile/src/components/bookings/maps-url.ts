import { Platform } from 'react-native';

import type { Coordinate } from '@/lib/geo';

/** Returns the link that shows `coordinate` in the phone's own maps app, under `label`. */
export function buildMapsUrl({ lat, lng }: Coordinate, label: string): string {
  if (Platform.OS === 'android') {
    // Parentheses delimit the label, and `encodeURIComponent` leaves them as they are.
    const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
    return `geo:${lat},${lng}?q=${lat},${lng}(${encodedLabel})`;
  }
  return `https://maps.apple.com/?ll=${lat},${lng}&q=${encodeURIComponent(label)}`;
}
