import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    title: 'I’m looking for work',
    hint: 'See what suits you first',
    menuHint: 'Trades, place, hours and pay',
    intro: 'Tap what suits you. You may skip a question.',
    trades: {
      title: 'My trades',
      unknown: 'No other trade has this name. Try another word.',
      full: 'You have chosen {{max}} trades. Remove one to add another.',
    },
    transport: 'How I get around',
    transports: {
      car: 'Car',
      scooter: 'Scooter',
      transit: 'Bus or train',
      foot: 'On foot or by bike',
    },
    noLicence: 'Offers that ask for a driving licence are left out.',
    start: 'I can start',
    starts: { now: 'Right away', month: 'In a month', later: 'Later' },
    startsSoon: 'Only offers that start within {{days}} days are shown.',
    next: 'Let work come to you',
    alert: { make: 'Tell me of new offers', made: 'Your alert is on' },
    forget: {
      action: 'I’m no longer looking',
      title: 'Erase your answers?',
      body: 'Offers will open on every offer again. Your alerts and your open application stay.',
      confirm: 'Erase my answers',
    },
  },
  fr: {
    title: 'Je cherche du travail',
    hint: 'Voyez d’abord ce qui vous va',
    menuHint: 'Métiers, lieu, horaires et salaire',
    intro: 'Touchez ce qui vous convient. Vous pouvez sauter une question.',
    trades: {
      title: 'Mes métiers',
      unknown: 'Aucun autre métier ne porte ce nom. Essayez un autre mot.',
      full: 'Vous avez choisi {{max}} métiers. Retirez-en un pour en ajouter un autre.',
    },
    transport: 'Je me déplace',
    transports: {
      car: 'En voiture',
      scooter: 'En scooter',
      transit: 'En bus ou en train',
      foot: 'À pied ou à vélo',
    },
    noLicence: 'Les offres qui demandent le permis sont écartées.',
    start: 'Je peux commencer',
    starts: { now: 'Tout de suite', month: 'Dans un mois', later: 'Plus tard' },
    startsSoon: 'Vous verrez les offres qui commencent d’ici {{days}} jours.',
    next: 'Laissez le travail venir à vous',
    alert: { make: 'Me signaler les nouvelles offres', made: 'Votre alerte est active' },
    forget: {
      action: 'Je ne cherche plus',
      title: 'Effacer vos réponses ?',
      body: 'Vous verrez de nouveau toutes les offres. Vos alertes et votre candidature spontanée restent.',
      confirm: 'Effacer mes réponses',
    },
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    wishes: typeof texts.en;
  }
}
