import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    peak: 'Peak: {{amount}}',
    aboutNet: 'About {{amount}} net',
    paidIn: 'Usually paid in {{last}}',
    paidOver: 'Usually paid each month, from {{first}} to {{last}}',
    showGross: 'See the gross in detail',
    hideGross: 'Hide the detail',
    assumed_one: 'For {{hours}}, on {{count}} day',
    assumed_other: 'For {{hours}}, over {{count}} days',
    estimate: 'Gross estimate',
    estimateAt: 'Gross estimate, at {{rate}} an hour',
    lines: {
      plain: '{{hours}} at the plain rate',
      overtime: '{{hours}} at +{{percent}}%',
      holiday: '{{hours}} of paid public holiday',
      expense: '{{label}}, on top',
      ifm: 'End of assignment ({{percent}}%)',
      iccp: 'Paid leave ({{percent}}%)',
      total: 'Gross total',
    },
    maxima: {
      day: '{{day}}: {{hours}}, past the legal maximum of {{max}} a day.',
      week: '{{hours}} in the week, past the legal maximum of {{max}}.',
    },
  },
  fr: {
    peak: 'Au plus haut : {{amount}}',
    aboutNet: 'Environ {{amount}} net',
    paidIn: 'Versé en général en {{last}}',
    paidOver: 'Versé en général chaque mois, entre {{first}} et {{last}}',
    showGross: 'Voir le détail du brut',
    hideGross: 'Masquer le détail',
    assumed_one: 'Pour {{hours}}, sur {{count}} jour',
    assumed_other: 'Pour {{hours}}, sur {{count}} jours',
    estimate: 'Estimation brute',
    estimateAt: 'Estimation brute, à {{rate}} de l’heure',
    lines: {
      plain: '{{hours}} normales',
      overtime: '{{hours}} à +{{percent}} %',
      holiday: '{{hours}} de jour férié payé',
      expense: '{{label}}, en plus',
      ifm: 'Fin de mission ({{percent}} %)',
      iccp: 'Congés payés ({{percent}} %)',
      total: 'Total brut',
    },
    maxima: {
      day: '{{day}} : {{hours}}, au-delà du maximum légal de {{max}} par jour.',
      week: '{{hours}} dans la semaine, au-delà du maximum légal de {{max}}.',
    },
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    wages: typeof texts.en;
  }
}
