import {
  displayNameSchema,
  parseDecimal,
  unitsSchema,
  weightKgSchema,
  weightToKg,
  type Units,
} from '@wayfellow/core';
import { z } from 'zod';

export function typedWeightToKg(units: Units, typed: string): number | null {
  const weight = parseDecimal(typed);
  return weight === null ? null : weightToKg(units, weight);
}

/** The weight is typed in the chosen units, and comes out in kilograms. */
export const aboutYouSchema = z
  .object({ displayName: z.string(), units: unitsSchema, weight: z.string() })
  .transform((typed) => ({ ...typed, weight: typedWeightToKg(typed.units, typed.weight) }))
  .pipe(
    z.object({
      displayName: displayNameSchema,
      units: unitsSchema,
      weight: weightKgSchema.nullable(),
    }),
  );
