import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientBackground } from './GradientBackground';

/** A screen without a header or tabs, whose content is centered and scrolls when it must. */
export function GradientScreen({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <GradientBackground>
      <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <ScrollView contentContainerClassName="w-full max-w-[520px] grow justify-center gap-3 self-center p-5">
          {children}
        </ScrollView>
      </View>
    </GradientBackground>
  );
}
