import { defineTexts } from './texts';

export const pay = defineTexts({
  en: {
    title: 'Pay check',
    estimate: 'Gross estimate',
    estimateAt: 'Gross estimate, at {{rate}} an hour',
    send: 'Send to the agency',
    noEarnings: 'What each assignment earns shows here from its first statement.',
    views: { weeks: 'Weeks', salaries: 'Salaries', assignments: 'Assignments', queries: 'Queries' },
    lines: {
      plain: '{{hours}} at the plain rate',
      overtime: '{{hours}} at +{{percent}}%',
      ifm: 'End of assignment ({{percent}}%)',
      iccp: 'Paid leave ({{percent}}%)',
      total: 'Gross total',
    },
    maxima: {
      day: '{{day}}: {{hours}}, past the legal maximum of {{max}} a day.',
      week: '{{hours}} in the week, past the legal maximum of {{max}}.',
    },
    next: {
      around: 'Next pay, around {{date}}',
      for: 'Next pay, for {{month}}',
      soFar: '{{hours}} on your statements',
      allowances: 'IFM and ICCP',
      advances: 'Open advances',
      left: 'After advances',
      afterThis: 'After this advance',
      gross: 'Gross estimate: contributions and tax are still to come off.',
    },
    queries: {
      sentOn: 'Query of {{date}}',
      answeredOn: 'Answer of {{date}}',
      status: { open: 'Awaiting an answer', answered: 'Answered' },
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
      copy: 'Copy',
      copied: '{{figure}} copied',
      final: { title: 'Final', body: 'From the month’s salaries, with premiums and allowances.' },
      estimated: {
        title: 'Estimated',
        body: 'A gross estimate from your statements. France Travail adjusts it from your payslip.',
      },
      nothing: 'The agency has sent no hours for this month.',
      unstated:
        'Your diary has {{hours}} more, on days with no statement yet. Remember to add them.',
      help: 'Enter these in your France Travail update, and add any work for other employers.',
      payslips: 'Share the month’s payslips',
    },
  },
  fr: {
    title: 'Contrôle de paie',
    estimate: 'Estimation brute',
    estimateAt: 'Estimation brute, à {{rate}} de l’heure',
    send: 'Envoyer à l’agence',
    noEarnings: 'Ce que rapporte chaque mission s’affiche ici dès son premier relevé.',
    views: {
      weeks: 'Semaines',
      salaries: 'Salaires',
      assignments: 'Missions',
      queries: 'Questions',
    },
    lines: {
      plain: '{{hours}} normales',
      overtime: '{{hours}} à +{{percent}} %',
      ifm: 'Fin de mission ({{percent}} %)',
      iccp: 'Congés payés ({{percent}} %)',
      total: 'Total brut',
    },
    maxima: {
      day: '{{day}} : {{hours}}, au-delà du maximum légal de {{max}} par jour.',
      week: '{{hours}} dans la semaine, au-delà du maximum légal de {{max}}.',
    },
    next: {
      around: 'Prochaine paie, vers le {{date}}',
      for: 'Prochaine paie, pour {{month}}',
      soFar: '{{hours}} sur vos relevés',
      allowances: 'IFM et congés payés',
      advances: 'Acomptes en cours',
      left: 'Après acomptes',
      afterThis: 'Après cet acompte',
      gross: 'Estimation brute : cotisations et impôt restent à déduire.',
    },
    queries: {
      sentOn: 'Question du {{date}}',
      answeredOn: 'Réponse du {{date}}',
      status: { open: 'En attente', answered: 'Réponse reçue' },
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
      copy: 'Copier',
      copied: '{{figure}} copié',
      final: {
        title: 'Définitif',
        body: 'D’après les paies du mois, primes et indemnités comprises.',
      },
      estimated: {
        title: 'Estimé',
        body: 'Estimation brute d’après vos relevés. France Travail régularise avec votre bulletin.',
      },
      nothing: 'L’agence n’a transmis aucune heure pour ce mois.',
      unstated:
        'Votre carnet compte {{hours}} de plus, sur des jours encore sans relevé. Pensez à les ajouter.',
      help: 'Reportez ces chiffres dans votre actualisation, et ajoutez vos autres employeurs s’il y en a.',
      payslips: 'Partager les bulletins du mois',
    },
  },
});
