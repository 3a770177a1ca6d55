import { defineRefusals } from '../../api/refusal';

export const wishRefusals = defineRefusals({
  wishes_too_broad: {
    status: 422,
    field: 'trades',
    text: {
      fr: 'Choisissez au moins un métier ou un lieu.',
      en: 'Choose at least a trade or a place.',
    },
  },
});
