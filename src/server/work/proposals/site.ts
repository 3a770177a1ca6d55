import { z } from 'zod';
import { line } from '@shared/api/fields';
import { assignmentInputSchema } from '@shared/work/assignments/assignment';
import type { Field } from '../../platform/pages/field';

/** Where and when to turn up: what an assignment needs, and a proposal does not say. */
export const siteSchema = assignmentInputSchema
  .pick({ address: true, postcode: true, contactRole: true })
  .extend({ city: line(100), startTime: z.iso.time({ precision: -1 }) });
export type CallSite = z.infer<typeof siteSchema>;

export function siteFields({
  address,
  postcode,
  city,
  startTime = '08:00',
  contactRole = 'Accueil',
}: Partial<CallSite>): Field[] {
  return [
    {
      name: 'address',
      label: { fr: 'Adresse du site', en: 'Site address' },
      value: address,
      required: true,
    },
    { name: 'city', label: { fr: 'Ville', en: 'Town' }, value: city, required: true },
    { name: 'postcode', label: { fr: 'Code postal', en: 'Postcode' }, value: postcode },
    {
      name: 'contactRole',
      label: { fr: 'Qui demander sur place', en: 'Who to ask for' },
      value: contactRole,
      required: true,
    },
    {
      name: 'startTime',
      type: 'time',
      label: { fr: 'Heure d’arrivée', en: 'Time of arrival' },
      value: startTime,
      required: true,
    },
  ];
}
