import { clsx } from 'clsx';
import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import type { ChoiceProps } from './choice';
import { LIMITED_TEXT_SCALE, Text } from './Text';

/** Segmented tabs. They fill the width, and scroll sideways when their labels need more. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const isLastSelected = options.at(-1)?.value === value;

  useEffect(() => {
    if (isLastSelected) scroller.current?.scrollToEnd();
  }, [isLastSelected]);

  return (
    <View role="tablist" aria-label={label} className="overflow-hidden rounded-full bg-default">
      <ScrollView
        ref={scroller}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow p-[3px]"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              className={clsx(
                'min-h-11 min-w-11 grow items-center justify-center rounded-full px-2.5 active:opacity-60',
                isSelected && 'bg-segment shadow-surface',
              )}
            >
              <Text
                tone={isSelected ? 'default' : 'muted'}
                maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
                className="font-semibold text-sm"
              >
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
