import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lineOfText, paragraphs } from './text';

const name = lineOfText('Name', 2, 10);
const message = paragraphs('Message', 1, 100);

const anyCodeUnit = fc.nat(0xffff).map((unit) => String.fromCharCode(unit));
const awkwardUnit = fc.constantFrom(...' \n\r\t\0e\u0301\u200b\u200d\ude00\ud83d');
const anyText = fc.string({ unit: fc.oneof(anyCodeUnit, awkwardUnit) });

test('a line is trimmed, and its inner white space becomes one space', () => {
  expect(name.parse('  Ann \t\r\n Lee ')).toBe('Ann Lee');
});

test('paragraphs keep their line breaks', () => {
  expect(message.parse('Hill\r\n\r\nrepeats\n')).toBe('Hill\n\nrepeats');
});

test.each(['🏃', 'e\u0301'])('%s counts as one character', (character) => {
  expect(name.safeParse(character.repeat(10)).success).toBe(true);
});

test.each(['🏃\u200d♀\ufe0f', 'می\u200cدوم'])('%s keeps its joiner', (typed) => {
  expect(name.parse(typed)).toBe(typed);
});

test('a name can’t reverse the text around it', () => {
  expect(name.parse('Ann\u202e')).toBe('Ann');
});

test('text too short says how much is needed', () => {
  expect(name.safeParse(' 🏃 ').error?.issues).toMatchObject([
    { message: 'Name needs at least 2 characters.' },
  ]);
});

test.each([11, 1_000_000])('text of %i characters says what the limit is', (length) => {
  expect(name.safeParse('🏃'.repeat(length)).error?.issues).toMatchObject([
    { message: 'Name can have at most 10 characters.' },
  ]);
});

test('text that shows nothing is empty', () => {
  expect(message.safeParse('\u200d \u3164\n').error?.issues).toMatchObject([
    { message: 'Message can’t be empty.' },
  ]);
});

test('no control character or lone surrogate gets through', () => {
  fc.assert(
    fc.property(anyText, (typed) => {
      expect(lineOfText('Text', 0, 100).parse(typed)).not.toMatch(/[\p{Cc}\p{Cs}]/u);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('text that the form has tidied reaches the database unchanged', () => {
  fc.assert(
    fc.property(anyText, fc.constantFrom(lineOfText, paragraphs), (typed, build) => {
      const schema = build('Text', 0, 100);
      expect(schema.parse(schema.parse(typed))).toBe(schema.parse(typed));
    }),
    { seed: 1, numRuns: 500 },
  );
});
