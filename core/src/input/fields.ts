import * as z from 'zod';
import { UNIT_SYSTEMS, weightIn } from '../units';
import { lineOfText } from './text';

export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_SESSION_TITLE_LENGTH = 80;
export const MAX_ROUTE_NAME_LENGTH = 40;

const MIN_DISPLAY_NAME_LENGTH = 2;
const MIN_WEIGHT_KG = 20;
const MAX_WEIGHT_KG = 400;
const MIN_WEIGHT_LB = Math.ceil(weightIn('imperial', MIN_WEIGHT_KG));
const MAX_WEIGHT_LB = Math.floor(weightIn('imperial', MAX_WEIGHT_KG));
const MIN_STEP_GOAL = 100;
const MAX_STEP_GOAL = 100_000;

export const displayNameSchema = lineOfText(
  'Name',
  MIN_DISPLAY_NAME_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
);

export const unitsSchema = z.enum(UNIT_SYSTEMS, 'Choose metric or imperial units.');

/** Kept to 10 g, which is enough for a weight typed in pounds to read back as typed. */
export const weightKgSchema = z
  .number(
    `Enter a weight from ${MIN_WEIGHT_KG} to ${MAX_WEIGHT_KG} kg ` +
      `(${MIN_WEIGHT_LB} to ${MAX_WEIGHT_LB} lb).`,
  )
  .min(MIN_WEIGHT_KG)
  .max(MAX_WEIGHT_KG)
  .overwrite((weightKg) => Math.round(weightKg * 100) / 100);

export const stepGoalSchema = z
  .int(`Enter a step goal from ${MIN_STEP_GOAL} to ${MAX_STEP_GOAL.toLocaleString('en')}.`)
  .min(MIN_STEP_GOAL)
  .max(MAX_STEP_GOAL);

export const routeNameSchema = lineOfText('Name', 1, MAX_ROUTE_NAME_LENGTH);

/** A blank title is no title. */
export const sessionTitleSchema = lineOfText('Title', 0, MAX_SESSION_TITLE_LENGTH)
  .nullable()
  .overwrite((title) => title || null);
