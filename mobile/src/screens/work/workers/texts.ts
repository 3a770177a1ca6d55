import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    link: {
      body: 'This part of Jalon is for the agency’s temporary workers. If your agency has given you a code, enter it here.',
      code: 'Link code',
      confirm: 'Link my account',
      done: 'Your account is linked.',
      gainTitle: 'Once you are linked',
      gain: 'Sign your contracts, check your hours and pay, ask for an advance and keep your payslips.',
    },
    branch: { title: 'My branch', call: 'Call', write: 'Write' },
  },
  fr: {
    link: {
      body: 'Cette partie de Jalon est réservée aux intérimaires de l’agence. Si elle vous a remis un code, saisissez-le ici.',
      code: 'Code de liaison',
      confirm: 'Relier mon compte',
      done: 'Votre compte est relié.',
      gainTitle: 'Une fois votre compte relié',
      gain: 'Signez vos contrats, vérifiez vos heures et votre paie, demandez un acompte et gardez vos bulletins.',
    },
    branch: { title: 'Mon agence', call: 'Appeler', write: 'Écrire' },
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    workers: typeof texts.en;
  }
}
