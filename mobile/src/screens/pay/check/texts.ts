import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    title: 'Pay check',
    send: 'Send to the agency',
    noEarnings: 'What each assignment earns shows here from its first statement.',
    views: { weeks: 'Weeks', salaries: 'Salaries', assignments: 'Assignments', queries: 'Queries' },
    next: {
      around: 'Next pay, around {{date}}',
      for: 'Next pay, for {{month}}',
      soFar: '{{hours}} on your statements',
      premiums: 'Premiums',
      allowances: 'End of assignment and paid leave',
      contributions: 'Social contributions',
      expenses: 'Meals and travel',
      advances: 'Open advances',
      thisAdvance: 'This advance',
      grossSoFar: '{{amount}} gross on your statements so far',
      beforeThis: 'Without this advance',
      afterThis: 'After this advance',
      caveat: 'An estimate, before income tax and any health cover.',
    },
    queries: {
      sentOn: 'Query of {{date}}',
      answeredOn: 'Answer of {{date}}',
      statuses: { open: 'Awaiting an answer', answered: 'Answered' },
      empty: {
        title: 'No queries',
        body: 'If a salary looks wrong, open it to write to the agency. The answer is kept here.',
        action: 'See my salaries',
      },
    },
    declaration: {
      title: 'Monthly declaration',
      hours: { label: 'Hours worked', copy: 'Copy the hours' },
      gross: { label: 'Gross pay', copy: 'Copy the gross pay' },
      elsewhere: 'You noted {{hours}} for another employer. Declare them separately.',
      final: { title: 'Final', body: 'From the month’s salaries, with premiums and paid leave.' },
      estimated: {
        title: 'Estimated',
        body: 'A gross estimate from your statements. France Travail adjusts it from your payslip.',
      },
      ifm: 'The end-of-assignment allowance ({{amount}}) is not counted in this gross pay.',
      nothing: 'The agency has sent no hours for this month.',
      unstated:
        'Your diary has {{hours}} more, on days with no statement yet. Remember to add them.',
      help: 'Enter these in your France Travail update, the hours without their minutes. Declare any other employer separately.',
      payslips: 'Share the month’s payslips',
    },
    menuHint: 'Figures for France Travail',
  },
  fr: {
    title: 'Contrôle de paie',
    send: 'Envoyer à l’agence',
    noEarnings: 'Ce que rapporte chaque mission s’affiche ici dès son premier relevé.',
    views: {
      weeks: 'Semaines',
      salaries: 'Salaires',
      assignments: 'Missions',
      queries: 'Questions',
    },
    next: {
      around: 'Prochaine paie, vers le {{date}}',
      for: 'Prochaine paie, pour {{month}}',
      soFar: '{{hours}} sur vos relevés',
      premiums: 'Primes',
      allowances: 'Fin de mission et congés payés',
      contributions: 'Cotisations sociales',
      expenses: 'Repas et trajets',
      advances: 'Acomptes en cours',
      thisAdvance: 'Cet acompte',
      grossSoFar: '{{amount}} brut sur vos relevés à ce jour',
      beforeThis: 'Sans cet acompte',
      afterThis: 'Après cet acompte',
      caveat: 'Estimation avant impôt et mutuelle éventuelle.',
    },
    queries: {
      sentOn: 'Question du {{date}}',
      answeredOn: 'Réponse du {{date}}',
      statuses: { open: 'En attente', answered: 'Réponse reçue' },
      empty: {
        title: 'Aucune question',
        body: 'Un doute sur une paie ? Ouvrez-la pour écrire à l’agence. Sa réponse restera ici.',
        action: 'Voir mes salaires',
      },
    },
    declaration: {
      title: 'Actualisation France Travail',
      hours: { label: 'Heures travaillées', copy: 'Copier les heures' },
      gross: { label: 'Salaire brut', copy: 'Copier le salaire brut' },
      elsewhere: 'Vous avez noté {{hours}} pour un autre employeur. Déclarez-les à part.',
      final: {
        title: 'Définitif',
        body: 'D’après les paies du mois, primes et congés payés compris.',
      },
      estimated: {
        title: 'Estimé',
        body: 'Estimation brute d’après vos relevés. France Travail régularise avec votre bulletin.',
      },
      ifm: 'La prime de fin de mission ({{amount}}) n’est pas comptée dans ce brut.',
      nothing: 'L’agence n’a transmis aucune heure pour ce mois.',
      unstated:
        'Votre carnet compte {{hours}} de plus, sur des jours encore sans relevé. Pensez à les ajouter.',
      help: 'Reportez ces chiffres dans votre actualisation, les heures sans les minutes. Déclarez à part tout autre employeur.',
      payslips: 'Partager les bulletins du mois',
    },
    menuHint: 'Vos chiffres pour France Travail',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    check: typeof texts.en;
  }
}
