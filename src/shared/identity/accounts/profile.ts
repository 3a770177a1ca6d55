import { z } from 'zod';
import {
  emailField,
  idField,
  instantField,
  latField,
  line,
  lngField,
  phoneField,
  timeZoneField,
} from '../../api/fields';
import { LANGUAGES } from '../../language';

export const ROLES = ['candidate', 'worker'] as const;

/** What a user may set. `role` and `workerRef` are the agency's alone. */
export const profileInputSchema = z.object({
  firstName: line(80),
  lastName: line(80),
  phone: phoneField.nullable(),
  city: line(100).nullable(),
  lat: latField.nullable(),
  lng: lngField.nullable(),
  language: z.enum(LANGUAGES),
  timeZone: timeZoneField,
});

export const profileSchema = profileInputSchema.extend({
  id: idField,
  email: emailField,
  /** Both names are empty until the first sign-in has asked for them. */
  firstName: z.string(),
  lastName: z.string(),
  role: z.enum(ROLES),
  workerRef: z.string().nullable(),
  createdAt: instantField,
});
export type Profile = z.infer<typeof profileSchema>;

export function isNamed(profile: Pick<Profile, 'firstName' | 'lastName'>): boolean {
  return profile.firstName !== '' && profile.lastName !== '';
}

export function fullName(person: Pick<Profile, 'firstName' | 'lastName'>): string {
  return `${person.firstName} ${person.lastName}`.trim();
}
