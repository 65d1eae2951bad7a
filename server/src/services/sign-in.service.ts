import { CODE_LIFETIME_MS } from '@wayfellow/core';
import type { Backend } from '../backend';
import { Refusal } from '../lib/refusal';
import type { User } from '../schemas/user.schema';
import { BadRecipientError } from '../senders/mail.sender';
import { issueCode, redeemCode } from './code.service';
import { type RateLimit, spendTry } from './rate-limit.service';
import { issueToken } from './token.service';
import { findOrCreateUser } from './user.service';

const CODES_FOR_CONTACT: RateLimit = {
  name: 'codes-for-contact',
  tries: 5,
  perSeconds: 600,
  refusal: 'We have sent you several codes already.',
};

// Loose enough for a whole club that signs up on one Wi-Fi.
const CODES_FROM_ADDRESS: RateLimit = {
  name: 'codes-from-address',
  tries: 300,
  perSeconds: 600,
  refusal: 'Too many codes were asked for from this network.',
};

export async function sendCode(backend: Backend, contact: string, address: string): Promise<void> {
  const deliver = deliveryTo(backend, contact);
  await spendTry(backend, CODES_FROM_ADDRESS, address);
  await spendTry(backend, CODES_FOR_CONTACT, contact);
  const code = await issueCode(backend, contact);
  try {
    await deliver(`${code} is your Wayfellow code`);
  } catch (err) {
    if (err instanceof BadRecipientError) {
      throw new Refusal(400, 'bad_address', "That address can't receive mail. Check it for typos.");
    }
    backend.log.error({ err }, 'A sign-in code could not be sent');
    throw new Refusal(
      503,
      'code_not_sent',
      "We couldn't send a code there. Check it and try again.",
    );
  }
}

export async function signInWithCode(
  backend: Backend,
  contact: string,
  code: string,
): Promise<{ token: string; user: User }> {
  await redeemCode(backend, contact, code);
  const user = await findOrCreateUser(backend, contactTypeOf(contact), contact);
  return { token: await issueToken(backend, user.id), user };
}

function contactTypeOf(contact: string): User['contactType'] {
  return contact.includes('@') ? 'email' : 'phone';
}

function deliveryTo({ mail, sms }: Backend, to: string): (headline: string) => Promise<void> {
  const advice = `It works for ${CODE_LIFETIME_MS / 60_000} minutes. If you didn't ask for it, ignore this.`;
  if (contactTypeOf(to) === 'email') {
    return (headline) => mail.send({ to, subject: headline, text: `${headline}.\n\n${advice}` });
  }
  if (!sms) {
    throw new Refusal(400, 'phone_unavailable', "We can't send texts. Use an email address.");
  }
  return (headline) => sms.send({ to, text: `${headline}. ${advice}` });
}
