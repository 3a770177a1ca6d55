import { defineRefusals } from '../../api/refusal';

export const cityRefusals = defineRefusals({
  place_unknown: {
    status: 422,
    field: 'city',
    text: ({ place }: { place: string }) => ({
      fr: `«\u00a0${place}\u00a0» ne désigne aucune commune.`,
      en: `"${place}" does not name a commune.`,
    }),
  },
  place_ambiguous: {
    status: 422,
    field: 'city',
    text: ({ place, among }: { place: string; among: string }) => ({
      fr: `«\u00a0${place}\u00a0» peut désigner plusieurs communes\u00a0: ${among}.`,
      en: `"${place}" could be several communes: ${among}.`,
    }),
  },
  place_unsure: {
    status: 422,
    field: 'city',
    text: ({ place, among }: { place: string; among: string }) => ({
      fr: `Par «\u00a0${place}\u00a0», voulez-vous dire ${among}\u00a0? Choisissez le lieu.`,
      en: `By "${place}", do you mean ${among}? Choose the place.`,
    }),
  },
});
