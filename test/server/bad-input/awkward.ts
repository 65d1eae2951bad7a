import polyline from '@mapbox/polyline';
import fc from 'fast-check';

const character = fc.constantFrom(
  ...['\0', '\ud800', '\udfff', '\uffff', '\u202e', '\u200d', '\u0301', '\r\n', '👟', 'İ', 'ﷺ'],
  ...` '"\\%_?<&@.-=é٣a0`,
);

const shortText = fc.string({ unit: character, maxLength: 8 });

export const awkwardNumber = fc.oneof(
  fc.constantFrom(
    0,
    -0,
    -1,
    0.5,
    90,
    -90,
    180,
    -180,
    2 ** 31,
    2 ** 32,
    2 ** 53 - 1,
    2 ** 64,
    1e308,
  ),
  fc.double(),
);

/** One character over and over, up to the limit or just past it. Some grow when they are tidied. */
export function awkwardText(maxLength = 1000) {
  const longText = fc
    .tuple(character, fc.constantFrom(maxLength - 1, maxLength))
    .map(([repeated, times]) => `a${repeated.repeat(times)}`);
  const word = fc.constantFrom('', 'null', '__proto__', 'constructor');
  return fc.oneof(shortText, longText, word, awkwardNumber.map(String));
}

/** A good text with something slipped into it. */
export function marred(text) {
  return fc
    .tuple(fc.nat(text.length), fc.oneof(character, awkwardText(70)))
    .map(([at, extra]) => text.slice(0, at) + extra + text.slice(at));
}

/** Each has the shape of an address, so it gets as far as the mail server. */
export const awkwardAddress = fc
  .tuple(
    fc.constantFrom('a', 'é', 'a'.repeat(239)),
    fc.constantFrom('wayfellow', 'b-', 'xn--a', '\u0301', 'é'.repeat(200)),
  )
  .map(([name, domain]) => `${name}@${domain}.test`);

export const awkwardDate = fc.constantFrom(
  ...['0000-00-00', '0001-01-01', '1969-12-31', '2000-01-01', '2027-02-29', '2038-01-19'],
  ...['2099-12-31', '9999-12-31', '+275760-09-13'],
);

export const awkwardInstant = fc
  .tuple(
    awkwardDate,
    fc.constantFrom('00:00:00', '23:59:59.999999999', '23:59:60', '24:00:00', '12:00'),
    fc.constantFrom('Z', '+23:59', '-23:59', ''),
  )
  .map(([date, time, offset]) => `${date}T${time}${offset}`);

/** Made of the same parts as the cursors that the server gives out. */
export const awkwardCursor = fc
  .array(fc.oneof(fc.constantFrom('0', '-1', '9'.repeat(13), '9'.repeat(15), 'after'), fc.uuid()), {
    maxLength: 2,
  })
  .map((parts) => parts.join('_'));

/** Small steps at the poles and the antimeridian, and leaps between them and off the globe. */
const places = fc.oneof(
  fc.array(fc.tuple(fc.constantFrom(90, 89.9999, 89.99), fc.constantFrom(0, 180, -180))),
  fc.array(fc.tuple(fc.constantFrom(0, 0.001), fc.constantFrom(179.99, 180, -180, -179.99))),
  fc.array(fc.tuple(fc.integer({ min: -91, max: 91 }), fc.integer({ min: -181, max: 181 }))),
);

export const awkwardPolyline = places.map((points) => polyline.encode(points, 6));

/** Its three lists agree in length, so that it gets as far as being measured. */
export const awkwardSegment = fc
  .tuple(places, fc.oneof(fc.constant(120_000), awkwardNumber), fc.array(awkwardNumber))
  .map(([points, stepMs, altitudesM]) => ({
    polyline: polyline.encode(points, 6),
    offsetsMs: points.map((_, index) => index * stepMs),
    altitudesM: points.map((_, index) => altitudesM[index] ?? null),
  }));
