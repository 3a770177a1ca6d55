import { defineRefusals } from '../../api/refusal';

export const savingsRefusals = defineRefusals({
  movement_final: {
    status: 409,
    text: {
      fr: 'Ce mouvement ne peut plus changer : il vient d’une prime de fin de mission ou d’un retrait, ou fait partie d’une annulation.',
      en: 'This movement can no longer change: it comes from an allowance or a withdrawal, or is part of a reversal.',
    },
  },
  movement_signs_differ: {
    status: 422,
    field: 'minutes',
    text: {
      fr: 'Les heures et le montant doivent aller dans le même sens.',
      en: 'The hours and the amount must have the same sign.',
    },
  },
});
