import { CODE_LENGTH } from '@wayfellow/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from '@/components/Text';
import { readTypedCode } from '../typed-code';

const SLOTS = Array.from({ length: CODE_LENGTH }, (_, index) => index);

interface CodeInputProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange(value: string): void;
}

/** One unseen field over a box for each digit. It has no maxLength, which would cut a paste short. */
export function CodeInput({ label, value, isInvalid, onChange }: CodeInputProps): ReactNode {
  function borderOf(slot: number): string {
    if (isInvalid) return 'border-danger-ink';
    return slot === value.length ? 'border-accent-ink' : 'border-transparent';
  }

  function changeText(text: string): void {
    const code = readTypedCode(text);
    if (code !== undefined) onChange(code);
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {SLOTS.map((slot) => (
          <View
            key={slot}
            className={clsx(
              'h-16 flex-1 items-center justify-center rounded-xl border-2 bg-default',
              borderOf(slot),
            )}
          >
            <Text variant="title">{value[slot]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={changeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        // iOS sends no touches, and so offers no Paste, to a view that is fully transparent.
        className="absolute size-full text-transparent opacity-2"
      />
    </View>
  );
}
