import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    title: 'Time-savings account',
    hours: 'Balance in hours',
    euros: 'Balance in euros, gross',
    chart: 'Balance over 12 months',
    coming: 'To come',
    movements: 'Movements',
    origin: {
      allowance: 'Allowance · {{label}}',
      withdrawal: 'Withdrawal',
      reversal: 'Reversal · {{label}}',
      agency: '{{label}}',
    },
    reversed: 'Reversed',
    empty: {
      title: 'Nothing saved yet',
      body: 'At the end of an assignment, you can move your allowance here instead of having it paid out.',
      action: 'See my allowances',
    },
    menuHint: 'Balance and movements',
  },
  fr: {
    title: 'Compte épargne-temps',
    hours: 'Solde en heures',
    euros: 'Solde en euros, brut',
    chart: 'Solde sur 12 mois',
    coming: 'À venir',
    movements: 'Mouvements',
    origin: {
      allowance: 'Fin de mission · {{label}}',
      withdrawal: 'Retrait',
      reversal: 'Annulation · {{label}}',
      agency: '{{label}}',
    },
    reversed: 'Annulé',
    empty: {
      title: 'Votre épargne (CET) est vide',
      body: 'En fin de mission, vous pouvez y placer votre prime (IFM) au lieu de la faire verser.',
      action: 'Voir mes primes',
    },
    menuHint: 'Solde et mouvements',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    savings: typeof texts.en;
  }
}
