import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    title: 'End-of-assignment allowances',
    gross: 'gross',
    choice: { pending: 'Your choice', payout: 'Payout', savings: 'In time savings' },
    decided: 'Chosen on {{date}}',
    payout: {
      action: 'Pay out',
      title: 'Have {{amount}} paid out?',
      body: 'The agency will add it to your pay. This choice is final.',
      confirm: 'Confirm the payout',
      done: 'The agency will pay this allowance out.',
    },
    savings: {
      action: 'Move to time savings',
      title: 'Move {{amount}} to time savings?',
      body: 'It will add {{hours}} to your account, and will not be in your pay. This choice is final.',
      confirm: 'Confirm the move',
      done: 'The allowance is in your time savings.',
    },
    empty: {
      title: 'No allowance yet',
      body: 'When an assignment ends, you choose here between having its allowance paid out and saving it.',
      action: 'See my assignments',
    },
    menuHint: 'Take them or save them',
  },
  fr: {
    title: 'Primes de fin de mission',
    gross: 'brut',
    choice: { pending: 'À placer', payout: 'Versement', savings: 'Épargnée' },
    decided: 'Choix fait le {{date}}',
    payout: {
      action: 'Faire verser',
      title: 'Faire verser {{amount}} ?',
      body: 'L’agence ajoutera cette prime à votre paie. Ce choix est définitif.',
      confirm: 'Confirmer le versement',
      done: 'L’agence va verser cette prime.',
    },
    savings: {
      action: 'Placer en épargne (CET)',
      title: 'Placer {{amount}} en épargne (CET) ?',
      body: 'Cette prime ajoutera {{hours}} à votre compte, et ne sera pas sur votre paie. Ce choix est définitif.',
      confirm: 'Confirmer le placement',
      done: 'La prime est sur votre épargne (CET).',
    },
    empty: {
      title: 'Aucune prime pour l’instant',
      body: 'À la fin d’une mission, vous choisissez ici de faire verser votre prime (IFM) ou de l’épargner.',
      action: 'Voir mes missions',
    },
    menuHint: 'À verser ou à épargner',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    allowances: typeof texts.en;
  }
}
