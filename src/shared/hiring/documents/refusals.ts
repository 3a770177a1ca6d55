import { defineRefusals } from '../../api/refusal';

export const documentRefusals = defineRefusals({
  certificate_limit: {
    status: 422,
    field: 'label',
    text: ({ max }: { max: number }) => ({
      fr: `Vous avez déjà ${max} habilitations. Supprimez-en une pour en ajouter une autre.`,
      en: `You already have ${max} certificates. Delete one to add another.`,
    }),
  },
});
