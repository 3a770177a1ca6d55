import { defineTexts } from '../../i18n/texts';

export const texts = defineTexts({
  en: {
    displayMenu: { title: 'Language and appearance', hint: 'Français, English, light or dark' },
    tab: 'Account',
    guest: {
      title: 'Your Jalon account',
      body: 'To apply, get alerts and follow your assignments.',
    },
    sections: { file: 'My file', settings: 'Settings', data: 'My data' },
    profile: { title: 'My profile', city: 'Home city (optional)', saved: 'Your profile is saved.' },
    display: {
      language: 'Language',
      mails: 'Language of your e-mails: {{language}}. It follows what you choose here.',
      appearance: 'Appearance',
      system: 'Same as the phone',
      light: 'Light',
      dark: 'Dark',
    },
    bug: {
      title: 'Report a bug',
      hint: 'Tell us by e-mail',
      subject: 'Jalon: bug report',
      prompt: 'What were you doing, and what went wrong?',
      noMailApp: 'No mail app on this phone',
      writeTo: 'Write to {{email}}, and give these details:',
      copy: 'Copy the address',
      copied: 'The address is copied.',
    },
  },
  fr: {
    displayMenu: { title: 'Langue et apparence', hint: 'Français, English, clair ou sombre' },
    tab: 'Compte',
    guest: {
      title: 'Votre compte Jalon',
      body: 'Pour postuler, recevoir des alertes et suivre vos missions.',
    },
    sections: { file: 'Mon dossier', settings: 'Réglages', data: 'Mes données' },
    profile: {
      title: 'Mon profil',
      city: 'Ville de résidence (facultatif)',
      saved: 'Votre profil est enregistré.',
    },
    display: {
      language: 'Langue',
      mails: 'Langue de vos e-mails : {{language}}. Elle suit le choix que vous faites ici.',
      appearance: 'Apparence',
      system: 'Comme le téléphone',
      light: 'Claire',
      dark: 'Sombre',
    },
    bug: {
      title: 'Signaler un problème',
      hint: 'Écrivez-nous par e-mail',
      subject: 'Jalon : signalement d’un problème',
      prompt: 'Que faisiez-vous, et que s’est-il passé ?',
      noMailApp: 'Aucune messagerie sur ce téléphone',
      writeTo: 'Écrivez à {{email}}, en précisant ceci :',
      copy: 'Copier l’adresse',
      copied: 'L’adresse est copiée.',
    },
  },
});

declare module '../../i18n/texts' {
  interface Texts {
    settings: typeof texts.en;
  }
}
