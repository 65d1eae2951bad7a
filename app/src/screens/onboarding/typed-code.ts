import { CODE_LENGTH, signInCodeSchema } from '@wayfellow/core';

const ONLY_DIGITS = /^\p{Nd}*$/u;
const DIGIT_GROUPS = /\p{Nd}+(?:[ -]\p{Nd}+)*/gu;

/** The digits typed so far, or the whole code out of a pasted message. Otherwise undefined. */
export function readTypedCode(text: string): string | undefined {
  if (text.length < CODE_LENGTH && ONLY_DIGITS.test(text)) return text;
  return text
    .match(DIGIT_GROUPS)
    ?.map((digits) => signInCodeSchema.safeParse(digits).data)
    .find((code) => code !== undefined);
}
