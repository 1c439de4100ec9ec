import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile, type IconGlyph, type TileTone } from './Icon';

interface EmptyStateProps {
  icon: IconGlyph;
  tone?: TileTone;
  title: string;
  message?: string;
}

/** Says why there is nothing to show. children are the buttons for what to do next. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <Card className="gap-5 pt-8">
      <View className="items-center gap-2">
        <IconTile glyph={icon} tone={tone} isLarge />
        <AppText role="heading" variant="heading" className="mt-2 text-center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText tone="textMuted" className="text-center">
            {message}
          </AppText>
        )}
      </View>
      <View className="gap-2">{children}</View>
    </Card>
  );
}
