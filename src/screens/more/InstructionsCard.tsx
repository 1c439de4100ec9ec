import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';

/** Numbered instructions. */
export function InstructionsCard({
  title,
  steps,
  children,
}: PropsWithChildren<{ title: string; steps: string[] }>) {
  return (
    <Card className="gap-3">
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {steps.map((step, index) => (
        <View key={step} accessible className="flex-row items-start gap-3">
          <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primaryContainer px-2">
            <AppText tone="primary" weight="medium">
              {index + 1}
            </AppText>
          </View>
          <AppText className="flex-1 pt-0.5">{step}</AppText>
        </View>
      ))}
      {children}
    </Card>
  );
}
