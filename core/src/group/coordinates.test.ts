import fc from 'fast-check';
import { expect, test } from 'vitest';
import { typedCoordinatesSchema } from './coordinates';

const refusalOf = (typed: string) =>
  typedCoordinatesSchema.safeParse(typed).error?.issues[0]?.message;

test.each([
  '55.95, -3.19',
  ' 55.95 -3.19 ',
  '55.95,-3.19',
  '(55.95, -3.19)',
  '55,95, -3,19',
  '55,95; −3,19',
  '55.95° N, 3.19° W',
  '55.95n 3.19w',
  '５５.９５, －３.１９',
])('"%s" is Edinburgh', (typed) => {
  expect(typedCoordinatesSchema.parse(typed)).toEqual({ lat: 55.95, lng: -3.19 });
});

test.each(['', 'Edinburgh', '55.95', '55,95', '55.95, -3.19, 12.5'])(
  '"%s" is refused with an example',
  (typed) => {
    expect(refusalOf(typed)).toContain('such as 55.95, -3.19');
  },
);

test('a latitude beyond the pole is refused by name', () => {
  expect(refusalOf('151.21, -33.87')).toBe('Latitude must be from -90 to 90.');
});

test('any point on Earth reads back as it was written', () => {
  const degreesUpTo = (limit: number) =>
    fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((steps) => steps / 1e4);

  fc.assert(
    fc.property(degreesUpTo(90), degreesUpTo(180), (lat, lng) => {
      const typed = `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
      expect(typedCoordinatesSchema.parse(typed)).toEqual({ lat, lng });
    }),
    { seed: 1 },
  );
});
