import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CENTER_ACTION_RISE,
  getTabBarBottomMargin,
  TAB_BAR_HEIGHT,
} from '@/components/navigation/tab-bar-layout';

function useIsInsideTabs(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** Returns the height at the bottom of the screen that the tab bar or the home indicator covers. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsInsideTabs()
    ? getTabBarBottomMargin(bottom) + TAB_BAR_HEIGHT + CENTER_ACTION_RISE
    : bottom;
}
