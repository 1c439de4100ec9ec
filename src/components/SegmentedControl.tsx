import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import type { ChoiceGroupProps } from './form/ChoiceList';

export function SegmentedControl<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-card bg-surface p-1"
    >
      {choices.map(choice => {
        const isChosen = choice.value === value;
        return (
          <Pressable
            key={choice.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            className={`min-h-12 grow items-center justify-center rounded-[13px] px-2 active:opacity-70 ${isChosen ? 'bg-primaryContainer' : 'bg-surface'}`}
          >
            <AppText
              tone={isChosen ? 'primary' : 'textMuted'}
              weight={isChosen ? 'medium' : 'regular'}
            >
              {choice.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
