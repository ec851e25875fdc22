import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '@/hooks/use-is-online';
import { useTheme } from '@/theme';

/** Returns a `refreshControl` that spins for a pull only, never for a background refetch. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refreshContent = () => {
    // An offline refetch is paused until the network returns, which would keep the spinner on.
    if (!isOnline) return;
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshContent}
      tintColor={colors.muted}
      colors={[colors.highlight]}
      progressBackgroundColor={colors.card}
    />
  );
}
