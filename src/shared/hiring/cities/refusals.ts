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
});
