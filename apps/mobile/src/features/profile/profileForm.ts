import { z } from 'zod';

import type { Language, Me, ProfileRequest } from '@/api/generated';
import { buildTextSchema } from '@/lib/buildTextSchema';
import type { Coordinates } from '@/lib/geo';
import { countCharacters } from '@/lib/text';

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 40;
const MAX_LANGUAGE_COUNT = 10;

export interface ProfileLocation {
  city: Coordinates & { id: number; name: string };
  /** The device's rounded position; null when the city was chosen by hand. */
  position: Coordinates | null;
}

export const profileSchema = z.object({
  display_name: buildTextSchema(MAX_NAME_LENGTH)
    .min(1, 'Enter your name.')
    .refine(
      (name) => countCharacters(name) >= MIN_NAME_LENGTH,
      `Use at least ${MIN_NAME_LENGTH} characters.`,
    ),
  languages: z
    .array(z.custom<Language>())
    .min(1, 'Choose at least one language.')
    .max(MAX_LANGUAGE_COUNT, `Choose at most ${MAX_LANGUAGE_COUNT} languages.`),
  location: z
    .custom<ProfileLocation | null>()
    .refine((location): boolean => location !== null, 'Choose your city.'),
});

export type ProfileValues = z.infer<typeof profileSchema>;

export function getProfileValues(me: Me): ProfileValues {
  return {
    display_name: me.display_name,
    languages: me.languages,
    location: me.city && { city: me.city, position: me.is_location_manual ? null : me.position },
  };
}

export function buildProfileRequest({ location, ...values }: ProfileValues): ProfileRequest {
  if (location === null) {
    throw new Error('location must be set before the profile is saved');
  }
  return { ...values, city_id: location.city.id, position: location.position };
}
