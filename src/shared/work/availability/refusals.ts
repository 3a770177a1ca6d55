import { defineRefusals } from '../../api/refusal';
import { MAX_RANGES_AHEAD } from './availability';

export const availabilityRefusals = defineRefusals({
  too_many_ranges: {
    status: 422,
    text: {
      fr: `${MAX_RANGES_AHEAD} périodes à venir au plus. Regroupez-en ou supprimez-en quelques-unes.`,
      en: `${MAX_RANGES_AHEAD} periods ahead at most. Merge or delete a few.`,
    },
  },
});
