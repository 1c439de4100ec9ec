import { View } from 'react-native';

import { AppText } from './AppText';

/** Figures side by side, each above its label. */
export function StatRow({ stats }: { stats: { value: string; label: string }[] }) {
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {stats.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          className="min-w-[33%] max-w-full grow items-center px-0.5"
        >
          <AppText variant="title">{value}</AppText>
          <AppText variant="caption" tone="textMuted" className="text-center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
