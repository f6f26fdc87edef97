import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '@/lib/useIsOnline';
import { useTheme } from '@/theme/ThemeProvider';

/** The spinner shows for a pull only, never for a background refetch. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!onRefresh) {
    return undefined;
  }

  const handleRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      // An offline refetch is paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.raised}
    />
  );
}
