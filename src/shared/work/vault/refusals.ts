import { defineRefusals } from '../../api/refusal';

type Misdirected = { workerRef: string; other: string };

export const vaultRefusals = defineRefusals({
  pdf_differs: {
    status: 409,
    text: {
      fr: 'Cette référence désigne déjà un autre PDF. Envoyez celui-ci sous une nouvelle référence.',
      en: 'This reference already holds another PDF. Send this one under a new reference.',
    },
  },
  pdf_held_by_another: {
    status: 409,
    text: ({ workerRef, other }: Misdirected) => ({
      fr: `Ce PDF ne peut pas aller à ${workerRef}\u00a0: ${other} l’a déjà. Si c’est une erreur, retirez-le d’abord à ${other}.`,
      en: `This PDF cannot go to ${workerRef}: ${other} already holds it. If that is a mistake, first retract it from ${other}.`,
    }),
  },
  pdf_names_another: {
    status: 422,
    text: ({ workerRef, other }: Misdirected) => ({
      fr: `Une page de ce PDF porte le matricule ${other}, et non ${workerRef}.`,
      en: `A page of this PDF names the worker ${other}, and not ${workerRef}.`,
    }),
  },
  vault_item_final: {
    status: 409,
    text: {
      fr: 'Un document signé ou retiré du coffre ne peut plus être modifié.',
      en: 'A document that was signed, or retracted from the vault, can no longer be changed.',
    },
  },
});
