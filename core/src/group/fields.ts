import * as z from 'zod';
import { lineOfText, paragraphs } from '../input/text';

export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_GROUP_DESCRIPTION_LENGTH = 300;

const MIN_GROUP_NAME_LENGTH = 3;
/** About a kilometre, since people tend to pick their own front door. */
const HOME_POINT_DECIMALS = 2;

export const latitudeSchema = z.number('Latitude must be from -90 to 90.').min(-90).max(90);
export const longitudeSchema = z.number('Longitude must be from -180 to 180.').min(-180).max(180);

export const groupRoleSchema = z.enum(['admin', 'member'], 'The role must be admin or member.');

export const groupFieldsSchema = z.object({
  name: lineOfText('Name', MIN_GROUP_NAME_LENGTH, MAX_GROUP_NAME_LENGTH),
  description: paragraphs('Description', 0, MAX_GROUP_DESCRIPTION_LENGTH),
  visibility: z.enum(['public', 'private'], 'Choose a public or a private group.'),
  homeLat: latitudeSchema.transform(blurDegrees),
  homeLng: longitudeSchema.transform(blurDegrees),
});

export type GroupRole = z.infer<typeof groupRoleSchema>;
export type GroupFields = z.infer<typeof groupFieldsSchema>;

function blurDegrees(degrees: number): number {
  return Number(degrees.toFixed(HOME_POINT_DECIMALS));
}
