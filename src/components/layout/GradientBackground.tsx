import { useId, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../themes/ThemeProvider';

const stopOffsets = [0.08, 0.27, 0.62, 1];

export function GradientBackground({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View className="flex-1 bg-background">
      <View aria-hidden className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0.35" y1="0" x2="0.53" y2="1">
              {colors.gradient.map((color, index) => (
                <Stop key={color} offset={stopOffsets[index]} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}
