import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    title: 'Open application',
    hint: 'To the agency, with or without a CV',
    intro: 'The agency learns what you are looking for, and contacts you when a job suits you.',
    empty: 'First say what you are looking for',
    anyTrade: 'Any trade',
    transport: 'Transport',
    start: 'Availability',
    noCv: 'Without a CV',
    addCv: 'Add a CV',
    messageExample: 'Your experience, your certificates…',
    consent: 'I agree to share all this and my contact details with the agency.',
    send: 'Send to the agency',
    done: 'The agency has your open application.',
    sentOn: 'Sent on {{date}}',
    message: 'Your message',
    answer: 'The agency’s answer',
    statuses: {
      sent: 'Sent',
      viewed: 'Viewed',
      shortlisted: 'Shortlisted',
      closed: 'Closed',
      withdrawn: 'Withdrawn',
    },
    withdraw: {
      action: 'Withdraw',
      title: 'Withdraw your open application?',
      body: 'The agency is told that it no longer stands. You can send a new one afterwards.',
      confirm: 'Withdraw my application',
      done: 'Your open application is withdrawn.',
    },
  },
  fr: {
    title: 'Candidature spontanée',
    hint: 'À l’agence, avec ou sans CV',
    intro:
      'L’agence apprend ce que vous cherchez. Elle vous contacte quand un poste vous correspond.',
    empty: 'Dites d’abord ce que vous cherchez',
    anyTrade: 'Tous métiers',
    transport: 'Déplacements',
    start: 'Disponibilité',
    noCv: 'Sans CV',
    addCv: 'Ajouter un CV',
    messageExample: 'Votre expérience, vos habilitations…',
    consent: 'J’accepte de transmettre tout cela et mes coordonnées à l’agence.',
    send: 'Envoyer à l’agence',
    done: 'L’agence a reçu votre candidature spontanée.',
    sentOn: 'Envoyée le {{date}}',
    message: 'Votre message',
    answer: 'Réponse de l’agence',
    statuses: {
      sent: 'Envoyée',
      viewed: 'Consultée',
      shortlisted: 'Profil retenu',
      closed: 'Clôturée',
      withdrawn: 'Retirée',
    },
    withdraw: {
      action: 'Retirer',
      title: 'Retirer votre candidature spontanée ?',
      body: 'L’agence saura qu’elle ne tient plus. Vous pourrez en envoyer une nouvelle.',
      confirm: 'Retirer ma candidature',
      done: 'Votre candidature spontanée est retirée.',
    },
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    openApplications: typeof texts.en;
  }
}
