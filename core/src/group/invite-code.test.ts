import fc from 'fast-check';
import { expect, test } from 'vitest';
import { INVITE_ALPHABET, inviteCodeSchema, inviteCodeText } from './invite-code';

test.each([
  ['small letters', 'k7m01xq4'],
  ['spaces', ' K7M0 1XQ4\n'],
  ['a long dash', 'K7M0–1XQ4'],
  ['O for zero and l for one', 'K7MO-lXQ4'],
  ['I for one', 'K7M0-IXQ4'],
  ['full-width characters', 'Ｋ７Ｍ０１ＸＱ４'],
  ['Arabic digits', 'K٧M٠١XQ٤'],
  ['its link', 'https://example.com/join/K7M01XQ4?from=chat'],
  ['its app link', 'wayfellow://join/K7M01XQ4'],
  ['a whole invitation', 'Run with us: https://example.com/join/K7M01XQ4. See you!'],
])('a code is read from %s', (_, typed) => {
  expect(inviteCodeSchema.parse(typed)).toBe('K7M01XQ4');
});

test.each(['', 'K7M01XQ', 'K7M01XQ44', 'K7M0/XQ4', 'https://example.com/'])(
  '%j is no code',
  (typed) => {
    expect(inviteCodeSchema.safeParse(typed).error?.issues).toMatchObject([
      { message: 'An invite code has 8 letters and digits.' },
    ]);
  },
);

test('any code reads back from how it is shown', () => {
  const anyCode = fc.string({
    unit: fc.constantFrom(...INVITE_ALPHABET),
    minLength: 8,
    maxLength: 8,
  });
  fc.assert(
    fc.property(anyCode, (code) => {
      expect(inviteCodeSchema.parse(inviteCodeText(code))).toBe(code);
    }),
    { seed: 1 },
  );
});
