import type { Topic } from '@shared/identity/notifications/topics';
import type { Translated } from '@shared/language';

interface Words {
  /** Each completes "e-mails about …". */
  topics: Record<Topic, string>;
  open: string;
  openTitle: string;
  openBody: string;
  stop(topic: string): string;
  stopped(topic: string): string;
  stillInInbox: string;
  unsubscribe: string;
  settings: string;
  deadLink: string;
  deadLinkBody: string;
}

/** What surrounds a notification in a mail, and the pages that its links lead to. */
export const WORDS: Translated<Words> = {
  fr: {
    topics: {
      alerts: 'vos alertes',
      applications: 'vos candidatures',
      documents: 'vos documents',
      messages: 'vos messages',
      assignments: 'vos missions',
      contracts: 'vos contrats',
      pay: 'vos heures et votre paie',
    },
    open: 'Ouvrir dans Jalon',
    openTitle: 'La suite est dans l’application',
    openBody: 'Ouvrez ce lien sur le téléphone où Jalon est installé.',
    stop: (topic) => `Ne plus recevoir d’e-mails sur ${topic}`,
    stopped: (topic) => `Vous ne recevrez plus d’e-mails sur ${topic}`,
    stillInInbox: 'Ces notifications restent visibles dans l’application.',
    unsubscribe: 'Me désabonner',
    settings: 'Régler mes notifications',
    deadLink: 'Ce lien n’est plus valable',
    deadLinkBody: 'Il est incomplet, ou cette adresse n’est plus celle d’un compte Jalon.',
  },
  en: {
    topics: {
      alerts: 'your alerts',
      applications: 'your applications',
      documents: 'your documents',
      messages: 'your messages',
      assignments: 'your assignments',
      contracts: 'your contracts',
      pay: 'your hours and pay',
    },
    open: 'Open in Jalon',
    openTitle: 'Continue in the app',
    openBody: 'Open this link on the phone where Jalon is installed.',
    stop: (topic) => `Stop e-mails about ${topic}`,
    stopped: (topic) => `You will get no more e-mails about ${topic}`,
    stillInInbox: 'These notifications can still be read in the app.',
    unsubscribe: 'Unsubscribe',
    settings: 'Choose my notifications',
    deadLink: 'This link no longer works',
    deadLinkBody: 'It is incomplete, or this address no longer belongs to a Jalon account.',
  },
};
