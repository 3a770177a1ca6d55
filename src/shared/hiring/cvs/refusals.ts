import { defineRefusals } from '../../api/refusal';

export const cvRefusals = defineRefusals({
  cv_limit: {
    status: 422,
    text: ({ max }: { max: number }) => ({
      fr: `Vous avez déjà ${max} CV. Supprimez-en un pour en ajouter un autre.`,
      en: `You already have ${max} CVs. Delete one to add another.`,
    }),
  },
  cv_too_many_lines: {
    status: 422,
    text: ({ max }: { max: number }) => ({
      fr: `${max} lignes au plus.`,
      en: `${max} lines at most.`,
    }),
  },
  cv_unprintable: {
    status: 422,
    text: ({ character }: { character: string }) => ({
      fr: `Le caractère ${character} ne peut pas être imprimé sur le CV. Retirez-le ou remplacez-le.`,
      en: `The character ${character} cannot be printed on the CV. Remove or replace it.`,
    }),
  },
});
