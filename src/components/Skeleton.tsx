import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowCard } from './Card';

export function SkeletonBlock({ className }: { className: string }) {
  return <View className={`rounded-control bg-border opacity-60 ${className}`} />;
}

/** The loading state of a list. */
export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <RowCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="h-16 flex-row items-center gap-3">
            <SkeletonBlock className="size-11" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-4 w-2/3" />
              <SkeletonBlock className="h-3 w-1/3" />
            </View>
          </View>
        ))}
      </RowCard>
    </View>
  );
}
