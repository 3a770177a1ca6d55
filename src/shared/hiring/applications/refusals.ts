import { defineRefusals } from '../../api/refusal';

export const applicationRefusals = defineRefusals({
  consent_required: {
    status: 422,
    field: 'consent',
    text: {
      fr: 'Votre accord est nécessaire pour envoyer la candidature.',
      en: 'Your consent is needed to send the application.',
    },
  },
  interview_moved: {
    status: 409,
    text: {
      fr: 'L’agence vient de déplacer l’entretien. Regardez la nouvelle heure.',
      en: 'The agency has just moved the interview. Look at its new time.',
    },
  },
  already_applied: {
    status: 409,
    field: 'offerId',
    text: {
      fr: 'Vous avez déjà postulé à cette offre.',
      en: 'You have already applied to this offer.',
    },
  },
});
