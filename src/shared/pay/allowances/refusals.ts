import { defineRefusals } from '../../api/refusal';

export const allowanceRefusals = defineRefusals({
  allowance_placed: {
    status: 409,
    text: {
      fr: 'Le choix pour cette indemnité est déjà fait, et il est définitif.',
      en: 'The choice for this allowance is already made, and it is final.',
    },
  },
  allowance_changed: {
    status: 409,
    field: 'amountCents',
    text: {
      fr: 'L’agence vient de corriger ce montant. Vérifiez-le, puis choisissez à nouveau.',
      en: 'The agency has just corrected this amount. Check it, then choose again.',
    },
  },
});
