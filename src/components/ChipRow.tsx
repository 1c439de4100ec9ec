import { useCallback, useEffect, useRef } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from './AppText';
import type { ChoiceGroupProps } from './form/ChoiceList';

/** One choice among chips that scroll sideways to the edges of a screen with px-3 padding. */
export function ChipRow<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const centersByValue = useRef(new Map<typeof value, number>());
  const revealChosenChip = useCallback(() => {
    const center = centersByValue.current.get(value) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(center - width / 2, 0), animated: !isMotionReduced });
  }, [value, width, isMotionReduced]);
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
              onLayout={({ nativeEvent: { layout } }) => {
                centersByValue.current.set(choice.value, layout.x + layout.width / 2);
                revealChosenChip();
              }}
              onPress={() => onChange(choice.value)}
              className={`min-h-12 min-w-16 items-center justify-center rounded-full px-3 active:opacity-70 ${isChosen ? 'bg-primary' : 'bg-surface'}`}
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
