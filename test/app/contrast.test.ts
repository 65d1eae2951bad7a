import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

const WCAG_TEXT_CONTRAST = 4.5;
const TINT_OPACITY = 0.15;
const GROUNDS = ['background', 'surface', 'surface-secondary', 'default'];
const HUES = ['accent', 'danger', 'success', 'warning'];
const INKS = ['foreground', 'muted', ...HUES.map((hue) => `color-${hue}-ink`)];

type Rgb = [number, number, number];

const css = readFileSync('app/global.css', 'utf8');

function readColour(scheme: string, token: string): Rgb {
  const hex = css.match(`@variant ${scheme} {[^}]*--${token}: #(\\w{6});`)?.[1];
  if (!hex) throw new Error(`The ${scheme} theme has no --${token}.`);
  const channel = (start: number) => parseInt(hex.slice(start, start + 2), 16) / 255;
  return [channel(0), channel(2), channel(4)];
}

function tint(hue: Rgb, ground: Rgb): Rgb {
  const mix = (i: 0 | 1 | 2) => hue[i] * TINT_OPACITY + ground[i] * (1 - TINT_OPACITY);
  return [mix(0), mix(1), mix(2)];
}

function luminance([red, green, blue]: Rgb): number {
  const linear = (c: number) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4);
  return 0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue);
}

function contrast(one: Rgb, other: Rgb): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  const colour = (token: string) => readColour(scheme, token);

  test.each(INKS)('%s is readable on every ground', (ink) => {
    const ratios = GROUNDS.map((ground) => contrast(colour(ink), colour(ground)));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(WCAG_TEXT_CONTRAST);
  });

  test.each(HUES)('%s ink is readable on its own tint', (hue) => {
    const ratios = ['background', 'surface'].map((ground) =>
      contrast(colour(`color-${hue}-ink`), tint(colour(hue), colour(ground))),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(WCAG_TEXT_CONTRAST);
  });

  test.each(['accent', 'danger'])('a label is readable on the %s fill', (fill) => {
    const ratio = contrast(colour(`${fill}-foreground`), colour(fill));

    expect(ratio).toBeGreaterThanOrEqual(WCAG_TEXT_CONTRAST);
  });
});
