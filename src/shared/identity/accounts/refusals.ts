import { defineRefusals } from '../../api/refusal';

export const accountRefusals = defineRefusals({
  email_unchanged: {
    status: 422,
    field: 'email',
    text: { fr: 'C’est déjà votre adresse.', en: 'This is already your address.' },
  },
  email_taken: {
    status: 409,
    field: 'code',
    text: {
      fr: 'Vous avez déjà un compte à cette adresse. Supprimez-le d’abord, ou choisissez-en une autre.',
      en: 'You already have an account at this address. Delete it first, or choose another address.',
    },
  },
});
