import { z } from 'zod';

import { createTextSchema, emailSchema } from '@/lib/validation';

export const MAX_DISPLAY_NAME_LENGTH = 40;

const displayNameSchema = createTextSchema({ min: 2, max: MAX_DISPLAY_NAME_LENGTH });

const homeCitySchema = z.object({ localityId: z.number(), name: z.string(), country: z.string() });

export const profileSchema = z.object({
  displayName: displayNameSchema,
  homeCity: homeCitySchema.nullable(),
});

export const accountUpdateSchema = z.object({ email: emailSchema, displayName: displayNameSchema });

export type HomeCity = z.infer<typeof homeCitySchema>;

export type ProfileValues = z.infer<typeof profileSchema>;
