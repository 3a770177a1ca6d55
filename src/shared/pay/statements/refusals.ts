import { defineRefusals } from '../../api/refusal';
import type { Day } from '../../time';

export const statementRefusals = defineRefusals({
  week_not_monday: {
    status: 422,
    field: 'weekStart',
    text: { fr: 'Une semaine commence un lundi.', en: 'A week starts on a Monday.' },
  },
  day_outside_week: {
    status: 422,
    field: 'days',
    text: ({ date }: { date: Day }, format) => ({
      fr: `Le ${format.date(date)} n’est pas dans cette semaine.`,
      en: `${format.date(date)} is not in this week.`,
    }),
  },
  night_exceeds_day: {
    status: 422,
    field: 'days',
    text: ({ date }: { date: string }, format) => ({
      fr: `Le ${format.date(date)} compte plus d’heures de nuit que d’heures travaillées.`,
      en: `${format.date(date)} has more night hours than hours worked.`,
    }),
  },
  day_repeated: {
    status: 422,
    field: 'days',
    text: ({ date }: { date: Day }, format) => ({
      fr: `Le ${format.date(date)} figure deux fois.`,
      en: `${format.date(date)} is given twice.`,
    }),
  },
  day_already_stated: {
    status: 409,
    field: 'days',
    text: ({ date, ref }: { date: Day; ref: string }, format) => ({
      fr: `Le relevé ${ref} compte déjà le ${format.date(date)} pour cette mission. Corrigez-le sous sa référence.`,
      en: `Statement ${ref} already counts ${format.date(date)} for this assignment. Correct it under its own reference.`,
    }),
  },
  statement_changed: {
    status: 409,
    text: {
      fr: 'L’agence vient de corriger ce relevé. Vérifiez la nouvelle version.',
      en: 'The agency has just corrected this statement. Check the new version.',
    },
  },
  nothing_disputed: {
    status: 422,
    field: 'days',
    text: {
      fr: 'Indiquez au moins un jour dont les heures diffèrent du relevé.',
      en: 'Give at least one day whose hours differ from the statement.',
    },
  },
});
