import { parseWholeNumber, stepGoalSchema, weightIn, weightKgSchema } from '@wayfellow/core';
import type { Units } from '@wayfellow/core';
import { z } from 'zod';
import { typedWeightToKg } from '@/screens/onboarding/about-you.schema';

export const typedStepGoalSchema = z.preprocess(parseWholeNumber, stepGoalSchema);

/** Reads kilograms or pounds, and gives kilograms. A blank clears the weight. */
export function typedWeightSchema(units: Units): z.ZodType<number | null> {
  return z.preprocess((typed: string) => typedWeightToKg(units, typed), weightKgSchema.nullable());
}

/** A weight as its owner would type it, without the unit. */
export function weightAsTyped(units: Units, weightKg: number): string {
  return weightIn(units, weightKg).toLocaleString(undefined, { maximumFractionDigits: 1 });
}
