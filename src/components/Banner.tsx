import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { useDeviceFlag } from '../hooks/services';
import { AppText } from './AppText';
import { Icon, toneBackgrounds, type IconGlyph } from './Icon';

interface BannerProps {
  icon: IconGlyph;
  title?: string;
  message: string;
  tone?: 'warning' | 'primary';
  onPress?(): void;
}

export function Banner({ icon, title, message, tone = 'warning', onPress }: BannerProps) {
  const isLargeText = useDeviceFlag('isLargeText');
  const className = `min-h-14 flex-row items-center gap-3 rounded-card px-4 py-3 ${toneBackgrounds[tone]}`;
  const content = (
    <>
      {!isLargeText && <Icon glyph={icon} color={tone} />}
      <View className="flex-1">
        {title !== undefined && (
          <AppText tone={tone} weight="medium">
            {title}
          </AppText>
        )}
        <AppText tone={tone}>{message}</AppText>
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="alert" className={className}>
        {content}
      </View>
    );
  }
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${className} active:opacity-70`}>
      {content}
      <Icon glyph={ChevronRight} color={tone} />
    </Pressable>
  );
}
