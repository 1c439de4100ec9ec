import { View } from 'react-native';

import { AppText } from './AppText';

const backgrounds = {
  primary: 'bg-primaryContainer',
  warning: 'bg-warningContainer',
  success: 'bg-background',
  danger: 'bg-background',
  textMuted: 'bg-background',
};

export function Badge({
  label,
  tone = 'primary',
}: {
  label: string;
  tone?: keyof typeof backgrounds;
}) {
  return (
    <View className={`max-w-full rounded-card px-2.5 py-1 ${backgrounds[tone]}`}>
      <AppText variant="caption" weight="medium" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}
