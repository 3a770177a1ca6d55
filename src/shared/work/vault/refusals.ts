import { defineRefusals } from '../../api/refusal';

export const vaultRefusals = defineRefusals({
  pdf_differs: {
    status: 409,
    text: {
      fr: 'Cette référence désigne déjà un autre PDF. Envoyez celui-ci sous une nouvelle référence.',
      en: 'This reference already holds another PDF. Send this one under a new reference.',
    },
  },
  vault_item_final: {
    status: 409,
    text: {
      fr: 'Un document signé ou retiré du coffre ne peut plus être modifié.',
      en: 'A document that was signed, or retracted from the vault, can no longer be changed.',
    },
  },
});
