import { useCallback, useEffect, useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import type { ChoiceGroupProps } from './form/ChoiceList';

// Leaves part of the previous chip in view, which shows that the row scrolls.
const chosenChipInset = 72;

/** One choice among chips that scroll sideways to the edges of a screen with px-3 padding. */
export function ChipRow<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const offsetsByValue = useRef(new Map<typeof value, number>());
  const revealChosenChip = useCallback(() => {
    const offset = offsetsByValue.current.get(value) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(offset - chosenChipInset, 0) });
  }, [value]);
  useEffect(revealChosenChip, [revealChosenChip]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-3 shrink-0 grow-0"
    >
      <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-3">
        {choices.map(choice => {
          const isChosen = choice.value === value;
          return (
            <Pressable
              key={choice.value}
              role="radio"
              aria-checked={isChosen}
              onLayout={event => {
                offsetsByValue.current.set(choice.value, event.nativeEvent.layout.x);
                revealChosenChip();
              }}
              onPress={() => onChange(choice.value)}
              className={`min-h-12 justify-center rounded-full px-4 active:opacity-70 ${isChosen ? 'bg-primary' : 'bg-surface'}`}
            >
              <AppText
                tone={isChosen ? 'onPrimary' : 'text'}
                weight={isChosen ? 'medium' : 'regular'}
              >
                {choice.label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
