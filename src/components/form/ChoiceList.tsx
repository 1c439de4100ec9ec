import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon, IconTile, type IconGlyph } from '../Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoiceGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly (Choice<Value> & {
    description?: string;
    icon?: IconGlyph;
    leading?: ReactNode;
  })[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** Radio buttons as full-width rows. */
export function ChoiceList<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {choices.map(choice => {
        const isChosen = choice.value === value;
        return (
          <Pressable
            key={choice.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            className={`min-h-14 flex-row items-center gap-3 rounded-card border-2 bg-surface p-3 active:opacity-70 ${isChosen ? 'border-primary' : 'border-border'}`}
          >
            {choice.leading}
            {choice.icon && <IconTile glyph={choice.icon} />}
            <View className="flex-1 pl-1">
              <AppText weight={isChosen ? 'medium' : 'regular'}>{choice.label}</AppText>
              {choice.description !== undefined && (
                <AppText variant="caption" tone="textMuted">
                  {choice.description}
                </AppText>
              )}
            </View>
            <Icon
              glyph={isChosen ? CircleCheck : Circle}
              color={isChosen ? 'primary' : 'textMuted'}
              size={24}
            />
          </Pressable>
        );
      })}
    </View>
  );
}
