import { useEffect, type PropsWithChildren } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

/** Springs children to full size on mount. Reanimated skips it when the phone asks for reduced motion. */
export function PopIn({ children }: PropsWithChildren) {
  const scale = useSharedValue(0.6);
  useEffect(() => scale.set(withSpring(1, { duration: 500, dampingRatio: 0.55 })), [scale]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
