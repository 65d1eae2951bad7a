import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { Action } from './action';
import { CONTROL_TEXT_SCALE, Text } from './Text';
import type { Tone } from './tone';

interface TextButtonProps extends Action {
  tone?: Tone;
}

/** Takes the room of a line of text, with a touch target that reaches beyond it. */
export function TextButton({ label, onPress, tone = 'accent' }: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="-my-2 min-h-11 min-w-11 justify-center active:opacity-60"
    >
      <Text variant="strong" tone={tone} maxFontSizeMultiplier={CONTROL_TEXT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}
