import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod';
import { CODE_LENGTH } from '../limits';
import { plainCharacters } from './characters';

export type ContactType = 'email' | 'phone';

export interface Contact {
  type: ContactType;
  /** A lower-case address or an E.164 number. */
  contact: string;
}

/** The longest address that SMTP carries. */
const MAX_EMAIL_LENGTH = 254;
/** Leaves room for the spaces and marks in pasted text. Anything longer is refused unread. */
const MAX_TYPED_LENGTH = 400;

const NOT_A_CONTACT = 'Enter an email address, or a phone number with its country code.';
const NOT_A_CODE = `Enter the ${CODE_LENGTH}-digit code.`;

/** With the phone's region, such as "GB", a number may leave out its country code. */
export function parseContact(typed: string, region?: string | null): Contact | null {
  if (typed.length > MAX_TYPED_LENGTH) return null;
  const text = plainCharacters(typed).replace(/^(mailto|tel):/i, '');
  return text.includes('@') ? parseEmail(text) : parsePhone(text, region ?? '');
}

function parseEmail(text: string): Contact | null {
  // A phone's keyboard adds a space after a suggestion or a full stop.
  const contact = text.toLowerCase().replace(/ *([@.]) */g, '$1');
  // Zod's pattern knows only ASCII, but an address may have any script's letters.
  const shape = contact.replace(/[\p{L}\p{M}]/gu, 'a');
  const isValid = contact.length <= MAX_EMAIL_LENGTH && z.regexes.email.test(shape);
  return isValid ? { type: 'email', contact } : null;
}

function parsePhone(text: string, region: string): Contact | null {
  const country = region.toUpperCase();
  const dialled = text.replace(/[\s()]/g, '');
  const options = {
    defaultCountry: isSupportedCountry(country) ? country : undefined,
    extract: false,
  };
  // The region's own way of dialling comes first: Australia's prefix for abroad is 0011, not 00.
  const phone = [dialled, dialled.replace(/^00/, '+')]
    .map((reading) => parsePhoneNumberFromString(reading, options))
    .find((reading) => reading?.isValid() && !reading.ext);
  return phone ? { type: 'phone', contact: phone.number } : null;
}

export const contactSchema = z
  .string(NOT_A_CONTACT)
  .overwrite((typed) => parseContact(typed)?.contact ?? '')
  .min(1, NOT_A_CONTACT);

export const signInCodeSchema = z
  .string(NOT_A_CODE)
  .max(MAX_TYPED_LENGTH, { error: NOT_A_CODE, abort: true })
  .overwrite((typed) => plainCharacters(typed).replace(/[\s\p{Pd}]/gu, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), NOT_A_CODE);
