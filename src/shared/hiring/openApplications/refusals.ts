import { defineRefusals } from '../../api/refusal';

export const openApplicationRefusals = defineRefusals({
  open_application_standing: {
    status: 409,
    text: {
      fr: 'L’agence a déjà votre candidature spontanée. Retirez-la pour en envoyer une autre.',
      en: 'The agency already has your open application. Withdraw it to send another.',
    },
  },
});
