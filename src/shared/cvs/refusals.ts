import { defineRefusals } from '../api/refusal';

export const cvRefusals = defineRefusals({
  cv_limit: {
    status: 422,
    text: ({ max }: { max: number }) => ({
      fr: `Vous avez déjà ${max} CV. Supprimez-en un pour en ajouter un autre.`,
      en: `You already have ${max} CVs. Delete one to add another.`,
    }),
  },
});
