import { defineRefusals } from '../../api/refusal';

export const codeRefusals = defineRefusals({
  code_wrong: {
    status: 422,
    field: 'code',
    text: ({ triesLeft }: { triesLeft: number }) => ({
      fr: `Code incorrect. Il vous reste ${triesLeft} ${triesLeft > 1 ? 'essais' : 'essai'}.`,
      en: `Wrong code. You have ${triesLeft} ${triesLeft > 1 ? 'tries' : 'try'} left.`,
    }),
  },
  code_locked: {
    status: 422,
    field: 'code',
    text: {
      fr: 'Ce code est bloqué après trois essais. Demandez-en un nouveau.',
      en: 'This code is locked after three tries. Ask for a new one.',
    },
  },
  code_expired: {
    status: 422,
    field: 'code',
    text: {
      fr: 'Ce code a expiré ou a déjà servi. Demandez-en un nouveau.',
      en: 'This code has expired or was already used. Ask for a new one.',
    },
  },
});
