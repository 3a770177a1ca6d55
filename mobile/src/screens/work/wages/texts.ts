import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts('wages', {
  en: {
    estimate: 'Gross estimate',
    estimateAt: 'Gross estimate, at {{rate}} an hour',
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
  },
  fr: {
    estimate: 'Estimation brute',
    estimateAt: 'Estimation brute, à {{rate}} de l’heure',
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
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    wages: typeof texts.en;
  }
}
