export const TAB_BAR_HEIGHT = 64;
export const TAB_BAR_SIDE_MARGIN = 14;
/** How far the centre action rises above the bar. */
export const CENTER_ACTION_RISE = 12;

/** Returns the gap under the tab bar on a device whose bottom safe area is `bottomInset`. */
export function getTabBarBottomMargin(bottomInset: number): number {
  return Math.max(bottomInset, TAB_BAR_SIDE_MARGIN);
}
