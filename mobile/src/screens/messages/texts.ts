import { defineTexts } from '../../i18n/texts';

export const texts = defineTexts({
  en: {
    title: 'Messages',
    menuHint: 'Write to the agency, read its answers',
    unread_one: 'The agency has answered',
    unread_other: '{{count}} answers from the agency',
    empty: {
      title: 'A question for the agency?',
      body: 'Write it below. The answer will come here. If it is urgent, call.',
    },
    earlier: 'Show earlier messages',
    authors: { user: 'You', agency: 'The agency' },
    statuses: { open: 'Sent', answered: 'Read', closed: 'Read' },
    field: 'Your message',
    send: 'Send',
    attach: 'Attach a file',
    file: 'Attached file',
    about: 'About: {{subject}}',
    forgetSubject: 'Write about something else',
    loss: 'Your message and its file will not be sent.',
  },
  fr: {
    title: 'Messages',
    menuHint: 'Écrire à l’agence, lire ses réponses',
    unread_one: 'L’agence vous a répondu',
    unread_other: '{{count}} réponses de l’agence',
    empty: {
      title: 'Une question pour l’agence ?',
      body: 'Écrivez-la ci-dessous. La réponse arrivera ici. Si c’est urgent, appelez.',
    },
    earlier: 'Voir les messages précédents',
    authors: { user: 'Vous', agency: 'L’agence' },
    statuses: { open: 'Envoyé', answered: 'Lu', closed: 'Lu' },
    field: 'Votre message',
    send: 'Envoyer',
    attach: 'Joindre un fichier',
    file: 'Fichier joint',
    about: 'Sujet : {{subject}}',
    forgetSubject: 'Écrire sur un autre sujet',
    loss: 'Votre message et son fichier ne seront pas envoyés.',
  },
});

declare module '../../i18n/texts' {
  interface Texts {
    messages: typeof texts.en;
  }
}
