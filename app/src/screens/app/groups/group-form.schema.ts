import { groupFieldsSchema, latitudeSchema, longitudeSchema } from '@wayfellow/core';
import { z } from 'zod';

/** A group's fields, with the home point as the one value that the map picks. */
export const groupFormSchema = groupFieldsSchema
  .omit({ homeLat: true, homeLng: true })
  .extend({
    home: z.object({ lat: latitudeSchema, lng: longitudeSchema }, 'Choose where the group meets.'),
  })
  .transform(({ home, ...fields }) => ({ ...fields, homeLat: home.lat, homeLng: home.lng }));

export type GroupFormValues = z.input<typeof groupFormSchema>;
