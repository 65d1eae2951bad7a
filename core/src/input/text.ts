import * as z from 'zod';
import { visibleCharacters } from './characters';

const LINE_BREAKS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const CONTROLS_AND_LONE_SURROGATES = /(?!\n)[\p{Cc}\p{Cs}]/gu;
// Zero-width spaces, and the direction overrides that would flip the text around a name. Joiners
// stay, since emoji, Persian and Indic scripts need them.
const LAYOUT_MARKS = /[\u200b\u2060\ufeff\u202a-\u202e\u2066-\u2069]/g;

/** Text this far over its limit is refused untidied: normalising stacked accents is quadratic. */
const UNTIDY_ALLOWANCE = 2000;

/** One line of a user's own words. The label opens the message, as in "Name can’t be empty." */
export function lineOfText(label: string, min: number, max: number): z.ZodString {
  return boundedText(label, min, max, (typed) => tidyText(typed).replace(/\s+/g, ' '));
}

/** Like `lineOfText`, but it keeps line breaks. */
export function paragraphs(label: string, min: number, max: number): z.ZodString {
  return boundedText(label, min, max, tidyText);
}

/** Zod counts code points, as MySQL does, so what passes here fits a VARCHAR(max). */
function boundedText(
  label: string,
  min: number,
  max: number,
  tidy: (typed: string) => string,
): z.ZodString {
  const tooShort = min > 1 ? `needs at least ${min} characters` : 'can’t be empty';
  const tooLong = `${label} can have at most ${max} characters.`;
  return z
    .string(`${label} must be text.`)
    .max(max + UNTIDY_ALLOWANCE, { error: tooLong, abort: true })
    .overwrite(tidy)
    .min(min, `${label} ${tooShort}.`)
    .max(max, tooLong);
}

function tidyText(typed: string): string {
  const text = typed
    .replace(LINE_BREAKS, '\n')
    .replace(/\t/g, ' ')
    .replace(CONTROLS_AND_LONE_SURROGATES, '')
    .replace(LAYOUT_MARKS, '')
    .normalize('NFC')
    .trim();
  const looksEmpty = visibleCharacters(text).trim() === '';
  return looksEmpty ? '' : text;
}
