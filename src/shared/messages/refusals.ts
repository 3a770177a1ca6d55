import { defineRefusals } from '../api/refusal';

export const messageRefusals = defineRefusals({
  sender_unlinked: {
    status: 409,
    text: {
      fr: 'Ce compte n’est plus relié à cet intérimaire : il ne verrait pas la réponse.',
      en: 'This account is no longer linked to this worker, and would not see the answer.',
    },
  },
});
