import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { contactSchema, parseContact, signInCodeSchema } from './contact';

describe('an email address', () => {
  test.each([
    ['capitals and outer spaces', '  Ann@Example.COM\n'],
    ['a keyboard’s space after the dot', 'ann@example. com'],
    ['full-width letters', 'ａｎｎ＠ｅｘａｍｐｌｅ．ｃｏｍ'],
    ['invisible marks', '\u200eann@exam\u200bple.com\ufeff'],
    ['a link’s scheme', 'mailto:ann@example.com'],
  ])('is the same with %s', (_, typed) => {
    expect(parseContact(typed)).toEqual({ type: 'email', contact: 'ann@example.com' });
  });

  test('keeps its accents, however they were typed', () => {
    expect(contactSchema.parse('Jose\u0301@example.com')).toBe('jos\u00e9@example.com');
  });

  test.each([
    'ann@',
    'ann@example',
    'ann lee@example.com',
    'ann@example.com, bo@example.com',
    'ann@example.com\r\nBcc: bo',
    'an\ud800n@example.com',
  ])('%j is refused', (typed) => {
    expect(parseContact(typed)).toBeNull();
  });

  test('is refused when it is too long to send to', () => {
    expect(parseContact(`${'a'.repeat(250)}@example.com`)).toBeNull();
  });
});

describe('a phone number', () => {
  test.each([
    ['punctuation', '(+44) 7400-123.456'],
    ['its trunk zero', '+44 (0)7400 123456'],
    ['00 for the plus', '0044 7400 123456'],
    ['direction marks', '\u202a+44\u00a07400\u2011123456\u202c'],
    ['full-width digits', '＋４４７４００１２３４５６'],
    ['Bengali digits', '+৪৪৭৪০০১২৩৪৫৬'],
  ])('is the same with %s', (_, typed) => {
    expect(parseContact(typed)).toEqual({ type: 'phone', contact: '+447400123456' });
  });

  test.each([
    ['07400 123456', 'GB'],
    ['0044 7400 123456', 'US'],
    ['0011 44 7400 123456', 'AU'],
    ['+44 7400 123456', '419'],
  ])('%s is understood in region %s', (typed, region) => {
    expect(parseContact(typed, region)?.contact).toBe('+447400123456');
  });

  test.each(['', '12345', '07400 123456', '+44 7400', '+999 123456789', '+447400123456 ext. 2'])(
    '%j is refused with what to enter',
    (typed) => {
      expect(contactSchema.safeParse(typed).error?.issues).toMatchObject([
        { message: 'Enter an email address, or a phone number with its country code.' },
      ]);
    },
  );
});

test('the server takes any contact that the form accepted, unchanged', () => {
  const typedContact = fc.oneof(fc.emailAddress(), fc.stringMatching(/^(\+|00|0)[1-9]\d{9,11}$/));
  fc.assert(
    fc.property(typedContact, fc.constantFrom('GB', 'US', 'BR', 'IN'), (typed, region) => {
      const accepted = parseContact(typed, region);
      fc.pre(accepted !== null);
      expect(contactSchema.parse(accepted.contact)).toBe(accepted.contact);
    }),
    { seed: 1 },
  );
});

describe('a sign-in code', () => {
  test.each([' 012 789 ', '012-789', '\u200e012789', '０１２７８９', '٠١٢٧٨٩', '۰۱۲۷۸۹', '०१२७८९'])(
    '%j reads as 012789',
    (typed) => {
      expect(signInCodeSchema.parse(typed)).toBe('012789');
    },
  );

  test.each(['', '12345', '1234567', '12345a', 123456])('%j is refused', (typed) => {
    expect(signInCodeSchema.safeParse(typed).error?.issues).toMatchObject([
      { message: 'Enter the 6-digit code.' },
    ]);
  });
});
