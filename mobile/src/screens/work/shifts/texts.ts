import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    title: 'Shifts',
    now: 'Now',
    showAll: 'Show all {{count}}',
    alarm: 'Alarm before each shift',
    unknown: 'The agency has not given your hours.',
    notYet: 'Your next hours are not known yet.',
    noneAhead: 'No shift to come.',
    fields: {
      start: 'Start',
      end: 'End',
      breakMinutes: 'Break (min)',
      hint: 'Type 8 for 08:00, or 1730 for 17:30.',
    },
    pattern: {
      title: 'My usual hours',
      give: 'Give my hours',
      change: 'Change my hours',
      intro: 'Give them once. If the agency sends its own, those will show instead.',
      kind: 'I work',
      kinds: { fixed: 'Fixed days', twoTeams: '2×8', threeTeams: '3×8' },
      days: 'Days worked',
      noDay: 'Choose at least one day.',
      team: 'In the week of {{date}}, I work',
      teams: { morning: 'Mornings', afternoon: 'Afternoons', night: 'Nights' },
      week: 'Week of {{date}}',
      everyWeek: 'Each day',
      saved: 'Your hours are saved.',
    },
  },
  fr: {
    title: 'Horaires',
    now: 'En ce moment',
    showAll: 'Tout voir ({{count}})',
    alarm: 'Alarme avant le début',
    unknown: 'L’agence n’a pas donné vos horaires.',
    notYet: 'Vos prochains horaires ne sont pas encore connus.',
    noneAhead: 'Aucun horaire à venir.',
    fields: {
      start: 'Début',
      end: 'Fin',
      breakMinutes: 'Pause (min)',
      hint: 'Tapez 8 pour 08:00, ou 1730 pour 17:30.',
    },
    pattern: {
      title: 'Mes horaires',
      give: 'Donner mes horaires',
      change: 'Changer mes horaires',
      intro: 'Donnez-les une seule fois. Si l’agence envoie les siens, ils prendront leur place.',
      kind: 'Je travaille en',
      kinds: { fixed: 'Horaires fixes', twoTeams: '2×8', threeTeams: '3×8' },
      days: 'Jours travaillés',
      noDay: 'Choisissez au moins un jour.',
      team: 'La semaine du {{date}}, je travaille',
      teams: { morning: 'Le matin', afternoon: 'L’après-midi', night: 'La nuit' },
      week: 'Semaine du {{date}}',
      everyWeek: 'Chaque jour',
      saved: 'Vos horaires sont enregistrés.',
    },
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    shifts: typeof texts.en;
  }
}
