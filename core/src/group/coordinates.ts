import * as z from 'zod';
import { plainCharacters } from '../input/characters';
import { latitudeSchema, longitudeSchema } from './fields';

const NOT_COORDINATES = 'Type a latitude and a longitude with decimals, such as 55.95, -3.19.';
const MAX_TYPED_LENGTH = 100;
// Both need decimals, or "55,95" could be one number or two.
const PAIR = /^\(?([+-]?\d+[.,]\d+)[°\s]*([NS]?)[\s,;]+([+-]?\d+[.,]\d+)[°\s]*([EW]?)\)?$/i;

/** A point as maps apps copy it: "55.95, -3.19", "55,95 -3,19" or "55.95° N, 3.19° W". */
export const typedCoordinatesSchema = z
  .string(NOT_COORDINATES)
  .max(MAX_TYPED_LENGTH, { error: NOT_COORDINATES, abort: true })
  .overwrite((typed) =>
    plainCharacters(typed)
      .replace(/[\p{Pd}−]/gu, '-')
      .trim(),
  )
  .regex(PAIR, NOT_COORDINATES)
  .transform((text) => {
    const [, lat = '', northOrSouth = '', lng = '', eastOrWest = ''] = PAIR.exec(text) ?? [];
    return { lat: toDegrees(lat, northOrSouth), lng: toDegrees(lng, eastOrWest) };
  })
  .pipe(z.object({ lat: latitudeSchema, lng: longitudeSchema }));

function toDegrees(digits: string, hemisphere: string): number {
  const degrees = Number(digits.replace(',', '.'));
  return /[SW]/i.test(hemisphere) ? -Math.abs(degrees) : degrees;
}
