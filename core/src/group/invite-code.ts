import * as z from 'zod';
import { plainCharacters } from '../input/characters';

export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 14;
/** Crockford's base 32. It has no I, L or O, so we can read those as the digits they look like. */
export const INVITE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

const NOT_A_CODE = `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`;
/** Room for a whole pasted invitation. */
const MAX_PASTED_LENGTH = 1000;
const LINK = /\/join\/([\w-]+)/i;

/** Follows the server's address in a link, or `wayfellow://`. */
export function invitePath(code: string): string {
  return `join/${code}`;
}

/** Takes a code however it was typed, or text with an invite link in it. */
export const inviteCodeSchema = z
  .string(NOT_A_CODE)
  .max(MAX_PASTED_LENGTH, { error: NOT_A_CODE, abort: true })
  .overwrite(tidyCode)
  .regex(new RegExp(`^[0-9A-Z]{${INVITE_CODE_LENGTH}}$`), NOT_A_CODE);

/** In two halves, which are easier to read out and to copy. */
export function inviteCodeText(code: string): string {
  const half = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, half)}-${code.slice(half)}`;
}

function tidyCode(typed: string): string {
  const text = plainCharacters(typed);
  return (LINK.exec(text)?.[1] ?? text)
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replace(/[IL]/g, '1')
    .replace(/O/g, '0');
}
