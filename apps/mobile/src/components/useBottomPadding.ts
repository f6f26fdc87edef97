import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, TAB_BAR_HEIGHT } from '@/theme/metrics';

/** True for content above a pinned footer, which already clears the home bar. */
export const HasFooterContext = createContext(false);

/** The distance from the window's bottom edge to the tab bar or to a footer's content. */
export function useBottomBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The bottom padding that keeps content clear of the tab bar and the home bar. */
export function useBottomPadding(): number {
  const barOffset = useBottomBarOffset();
  const hasFooter = useContext(HasFooterContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  if (hasFooter) {
    return spacing.lg;
  }
  return barOffset + (hasTabBar ? TAB_BAR_HEIGHT : 0) + spacing.lg;
}
