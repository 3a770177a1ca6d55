import { defineRefusals } from '../../api/refusal';

export const advanceRefusals = defineRefusals({
  advance_not_positive: {
    status: 422,
    field: 'amountCents',
    text: {
      fr: 'Le montant doit être supérieur à zéro.',
      en: 'The amount must be more than zero.',
    },
  },
  advance_over_ceiling: {
    status: 422,
    field: 'amountCents',
    text: ({ availableCents }: { availableCents: number }, format) => ({
      fr: `Ce montant dépasse votre plafond : ${format.money(availableCents)} au plus.`,
      en: `This is over your ceiling: ${format.money(availableCents)} at most.`,
    }),
  },
  advance_already_requested: {
    status: 409,
    field: 'amountCents',
    text: {
      fr: 'Une demande attend déjà la réponse de l’agence. Annulez-la pour en faire une autre.',
      en: 'A request is already waiting for the agency. Cancel it to make another.',
    },
  },
});
