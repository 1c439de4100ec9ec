import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile, type IconGlyph, type TileTone } from './Icon';

interface TopicCardProps {
  icon: IconGlyph;
  tone?: TileTone;
  title: string;
  body: string;
}

/** A paragraph under an icon and a heading. children are its buttons. */
export function TopicCard({
  icon,
  tone,
  title,
  body,
  children,
}: PropsWithChildren<TopicCardProps>) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile glyph={icon} tone={tone} />
        <AppText role="heading" variant="heading" className="flex-1">
          {title}
        </AppText>
      </View>
      <AppText>{body}</AppText>
      {children}
    </Card>
  );
}
