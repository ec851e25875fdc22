import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/hooks/use-is-online';
import { mergeClassNames } from '@/lib/class-names';
import { spacing } from '@/theme';

import { OfflineNote } from './OfflineNote';
import { Text } from './Text';
import { useBottomClearance } from './use-bottom-clearance';

interface ActionBarProps extends PropsWithChildren {
  note?: string;
  /** Replaces `note` while the app is offline. */
  offlineNote?: string;
  className?: string;
}

export function ActionBar({ note, offlineNote, className, children }: ActionBarProps) {
  const bottomClearance = useBottomClearance();
  const isOfflineNoteVisible = !useIsOnline() && Boolean(offlineNote);
  return (
    <View
      className={mergeClassNames('gap-3 border-t border-border bg-card px-5 pt-3', className)}
      style={{ paddingBottom: bottomClearance + spacing.rowGap }}
    >
      <OfflineNote message={offlineNote} />
      {note && !isOfflineNoteVisible ? (
        <Text variant="caption" color="muted" className="text-center">
          {note}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
