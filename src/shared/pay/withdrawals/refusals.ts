import { defineRefusals } from '../../api/refusal';

export const withdrawalRefusals = defineRefusals({
  withdrawal_not_positive: {
    status: 422,
    field: 'amountCents',
    text: { fr: 'Saisissez un montant à retirer.', en: 'Enter an amount to withdraw.' },
  },
  withdrawal_over_balance: {
    status: 422,
    field: 'amountCents',
    text: ({ availableCents }: { availableCents: number }, { money }) => ({
      fr: `C’est plus que votre épargne disponible : ${money(availableCents)} au plus.`,
      en: `This is more than your available savings: ${money(availableCents)} at most.`,
    }),
  },
  savings_too_low: {
    status: 409,
    text: ({ balanceCents }: { balanceCents: number }, { money }) => ({
      fr: `L’épargne a baissé depuis la demande : il reste ${money(balanceCents)}.`,
      en: `The savings have gone down since the request: ${money(balanceCents)} is left.`,
    }),
  },
});
