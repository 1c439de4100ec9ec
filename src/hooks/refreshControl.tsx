import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../themes/ThemeProvider';

/** Returns a list's `refreshControl`. It spins only for a pull, not for a background refetch. */
export function useRefreshControl(refresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) {
    return undefined;
  }
  const handleRefresh = () => {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.text}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
