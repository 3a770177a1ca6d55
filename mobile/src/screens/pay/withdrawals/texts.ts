import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    title: 'Withdrawals from savings',
    open: 'Withdraw money',
    available: 'You can withdraw, gross',
    waiting: 'Requested, not yet paid',
    gross: 'Savings are gross: contributions come off before the money reaches your bank.',
    ask: 'Request a withdrawal',
    upTo: 'Up to {{amount}}, gross.',
    cancelBody: 'These {{amount}} will stay in your savings. You can ask again afterwards.',
    empty: {
      title: 'No withdrawal yet',
      body: 'Ask the agency to pay you some or all of your savings.',
    },
  },
  fr: {
    title: 'Retraits d’épargne',
    open: 'Faire un retrait',
    available: 'Vous pouvez retirer, en brut',
    waiting: 'Demandé, pas encore versé',
    gross: 'L’épargne est en brut : les cotisations sont enlevées avant le virement.',
    ask: 'Demander un retrait',
    upTo: 'Jusqu’à {{amount}}, en brut.',
    cancelBody: 'Ces {{amount}} restent dans votre épargne. Vous pourrez refaire une demande.',
    empty: {
      title: 'Aucun retrait pour l’instant',
      body: 'Demandez à l’agence de vous verser votre épargne, en tout ou en partie.',
    },
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    withdrawals: typeof texts.en;
  }
}
