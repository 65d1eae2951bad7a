import { useCSSVariable } from 'uniwind';

/** A tone that also has a tint to stand on. */
export type TintTone = 'accent' | 'danger' | 'success' | 'warning' | 'muted';

/** The colour of text, an icon or a line. `onFill` is for an accent or danger fill. */
export type Tone = TintTone | 'default' | 'onFill';

export const TINT_CLASSES: Record<TintTone, string> = {
  accent: 'bg-accent-soft',
  danger: 'bg-danger-soft',
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
  muted: 'bg-default',
};

const TONE_VARIABLES: Record<Tone, string> = {
  default: '--color-foreground',
  muted: '--color-muted',
  accent: '--color-accent-ink',
  danger: '--color-danger-ink',
  success: '--color-success-ink',
  warning: '--color-warning-ink',
  onFill: '--color-accent-foreground',
};

/** For SVG and native views, which take a colour and not a class. */
export function useToneColor(tone: Tone): string {
  return String(useCSSVariable(TONE_VARIABLES[tone]));
}
