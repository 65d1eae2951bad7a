import { expect, test } from 'vitest';
import { readTypedCode } from './typed-code';

test('the first digits are kept as typed', () => {
  expect(readTypedCode('048')).toBe('048');
});

test('a letter is not taken', () => {
  expect(readTypedCode('04a')).toBeUndefined();
});

test('a code is found among the other numbers of a message', () => {
  expect(readTypedCode('For 10 minutes, your code is 048213.')).toBe('048213');
});

test.each([' 048 213 ', '048-213', '٠٤٨٢١٣'])('"%s" is read as its six digits', (pasted) => {
  expect(readTypedCode(pasted)).toBe('048213');
});

test('a longer number is not a code', () => {
  expect(readTypedCode('Call 07400 123456')).toBeUndefined();
});
