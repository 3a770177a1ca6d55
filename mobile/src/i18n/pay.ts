import { defineTexts } from './texts';

export const pay = defineTexts({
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
  },
  fr: {
    estimate: 'Estimation brute',
    estimateAt: 'Estimation brute, à {{rate}} de l’heure',
    lines: {
      plain: '{{hours}} normales',
      overtime: '{{hours}} à +{{percent}} %',
      ifm: 'Fin de mission ({{percent}} %)',
      iccp: 'Congés payés ({{percent}} %)',
      total: 'Total brut',
    },
  },
});
