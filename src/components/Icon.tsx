import type House from 'lucide-react-native/icons/house';
import { View } from 'react-native';

import { useDeviceFlag } from '../hooks/services';
import type { ColorToken } from '../themes/palettes';
import { useTheme } from '../themes/ThemeProvider';

export type IconGlyph = typeof House;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorToken;
  size?: number;
}

/** A decorative icon. The text beside it, or its button's label, carries the meaning. */
export function Icon({ glyph: Glyph, color = 'text', size = 22 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

export const toneBackgrounds = {
  primary: 'bg-primaryContainer',
  warning: 'bg-warningContainer',
  success: 'bg-successContainer',
  danger: 'bg-dangerContainer',
  textMuted: 'bg-background',
};

export type TileTone = keyof typeof toneBackgrounds;

/** Renders nothing at large text sizes, where the text needs the room. */
export function IconTile({
  glyph,
  tone = 'primary',
  isLarge = false,
}: {
  glyph: IconGlyph;
  tone?: TileTone;
  isLarge?: boolean;
}) {
  const isLargeText = useDeviceFlag('isLargeText');
  if (isLargeText) {
    return null;
  }
  const shape = isLarge ? 'size-20 rounded-sheet' : 'size-11 rounded-control';
  return (
    <View className={`items-center justify-center ${shape} ${toneBackgrounds[tone]}`}>
      <Icon glyph={glyph} color={tone} size={isLarge ? 40 : 22} />
    </View>
  );
}
