import { View } from 'react-native';

import { AppText } from './AppText';
import { toneBackgrounds, type TileTone } from './Icon';

export function Badge({ label, tone = 'primary' }: { label: string; tone?: TileTone }) {
  return (
    <View className={`max-w-full rounded-card px-2.5 py-1 ${toneBackgrounds[tone]}`}>
      <AppText variant="caption" weight="medium" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}
