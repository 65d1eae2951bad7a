import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from './tone';

const VARIANT_CLASSES = {
  hero: 'font-bold text-5xl leading-tight tracking-tight tabular-nums',
  title: 'font-bold text-3xl tracking-tight',
  section: 'font-bold text-xl',
  cardTitle: 'font-semibold text-lg',
  strong: 'font-semibold text-base',
  body: 'font-normal text-base',
  detail: 'font-normal text-sm text-muted',
  caption: 'font-normal text-xs text-muted',
  label: 'font-bold text-[11px] leading-4 uppercase tracking-wider text-muted',
};

const TONE_CLASSES: Record<Tone, string> = {
  default: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent-ink',
  danger: 'text-danger-ink',
  success: 'text-success-ink',
  warning: 'text-warning-ink',
  onFill: 'text-accent-foreground',
};

/** Type that is large already, or that sits in a bar, grows less with the phone's text size. */
export const LIMITED_TEXT_SCALE = 1.3;
/** For buttons and dialogs, which at any larger size would leave a small phone no page. */
export const CONTROL_TEXT_SCALE = 1.5;

type Variant = keyof typeof VARIANT_CLASSES;

/** Text grows to twice its size. Headings grow less, so that they keep their order and fit a line. */
const MAX_SCALES: Record<Variant, number> = {
  hero: LIMITED_TEXT_SCALE,
  title: LIMITED_TEXT_SCALE,
  section: 1.7,
  cardTitle: 1.8,
  strong: 2,
  body: 2,
  detail: 2,
  caption: 2,
  label: 2,
};

interface TextProps extends NativeTextProps {
  variant?: Variant;
  tone?: Tone;
}

export function Text({ variant = 'body', tone, className, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALES[variant]}
      className={cn(
        'text-foreground',
        VARIANT_CLASSES[variant],
        tone && TONE_CLASSES[tone],
        className,
      )}
      {...props}
    />
  );
}
