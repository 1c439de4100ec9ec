import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '../../hooks/refreshControl';
import { AppText } from '../AppText';
import { GradientBackground } from './GradientBackground';

export const tabBarHeight = 66;
const tabBarMargin = 10;

/** The distance from the screen's bottom edge to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, tabBarMargin);
}

/** The bottom padding that keeps scrolled content clear of the tab bar. */
export function useTabBarClearance(): number {
  return useTabBarOffset() + tabBarHeight + tabBarMargin;
}

interface TabFrameProps {
  title: string;
  actions?: ReactNode;
}

/** A tab's gradient and title, for a screen that brings its own list. */
export function TabFrame({ title, actions, children }: PropsWithChildren<TabFrameProps>) {
  const insets = useSafeAreaInsets();
  return (
    <GradientBackground>
      <View className="flex-1" style={{ paddingTop: insets.top }}>
        <View className="min-h-16 flex-row items-center gap-2 py-2 pl-6 pr-3">
          <AppText role="heading" variant="compactTitle" className="flex-1">
            {title}
          </AppText>
          {actions}
        </View>
        {children}
      </View>
    </GradientBackground>
  );
}

/** A tab whose cards scroll. */
export function TabScreen({
  onRefresh,
  children,
  ...frameProps
}: PropsWithChildren<TabFrameProps & { onRefresh?(): Promise<unknown> }>) {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useTabBarClearance();
  return (
    <TabFrame {...frameProps}>
      <ScrollView refreshControl={refreshControl}>
        <View className="gap-2.5 px-3" style={{ paddingBottom }}>
          {children}
        </View>
      </ScrollView>
    </TabFrame>
  );
}
