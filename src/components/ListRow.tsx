import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useDeviceFlag } from '../hooks/services';
import { AppText } from './AppText';
import { Icon, IconTile, type IconGlyph, type TileTone } from './Icon';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  iconTone?: TileTone;
  /** Moves below the title when large text leaves no room beside it. */
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
}

export function ListRow({ title, subtitle, icon, iconTone, trailing, onPress }: ListRowProps) {
  const isLargeText = useDeviceFlag('isLargeText');
  const rowClassName = 'min-h-16 flex-row items-center gap-3 py-2.5';
  const content = (
    <>
      {icon && <IconTile glyph={icon} tone={iconTone} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className={isLargeText ? 'w-full' : 'min-w-[52%] flex-1'}>
          <AppText>{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" tone="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible className={rowClassName}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${rowClassName} active:opacity-60`}
    >
      {content}
      <Icon glyph={ChevronRight} />
    </Pressable>
  );
}
