import { defineRefusals } from '../../api/refusal';

export const proposalRefusals = defineRefusals({
  reference_taken: {
    status: 409,
    field: 'ref',
    text: {
      fr: 'Ce numéro est déjà pris pour cette personne.',
      en: 'This number is already in use for that person.',
    },
  },
  proposal_expired: {
    status: 409,
    text: {
      fr: 'Le délai de réponse à cette proposition est passé.',
      en: 'The deadline to answer this proposal has passed.',
    },
  },
  proposal_changed: {
    status: 409,
    text: {
      fr: 'L’agence vient de modifier cette proposition. Relisez-la avant d’accepter.',
      en: 'The agency has just changed this proposal. Read it again before you accept.',
    },
  },
  proposal_confirmed: {
    status: 409,
    text: ({ ref }: { ref: string }) => ({
      fr: `La mission ${ref} confirme cette proposition. Pour l’annuler, annulez cette mission.`,
      en: `Assignment ${ref} confirms this proposal. To call the job off, cancel that assignment.`,
    }),
  },
  proposal_answered: {
    status: 409,
    text: {
      fr: 'L’intérimaire a déjà répondu à ces conditions. Envoyez les nouvelles sous une autre référence.',
      en: 'The worker has already answered these terms. Send new ones under another reference.',
    },
  },
});
