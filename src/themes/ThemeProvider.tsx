import { vars } from 'nativewind';
import { createContext, useContext, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';

import type { Preferences } from '../stores/preferences';
import { getPalette, type ColorScheme, type Palette } from './palettes';

interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

const ThemeContext = createContext<Theme>({ scheme: 'light', colors: getPalette('blue', 'light') });

/** For colors that a class cannot set, such as those of icons and SVG shapes. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function ThemeProvider({
  colorMode,
  themeColor,
  children,
}: PropsWithChildren<Pick<Preferences, 'colorMode' | 'themeColor'>>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = colorMode === 'system' ? systemScheme : colorMode;
  const theme = useMemo<Theme>(
    () => ({ scheme, colors: getPalette(themeColor, scheme) }),
    [scheme, themeColor],
  );
  return (
    <ThemeContext value={theme}>
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}

/** Defines the variables behind the color classes. A modal needs its own scope. */
export function ThemeScope({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colors).map(([token, color]) => [`--${token}`, String(color)]),
        ),
      ),
    [colors],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
