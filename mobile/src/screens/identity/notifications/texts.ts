import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    title: 'Notifications',
    unread_one: 'Notifications, {{count}} unread',
    unread_other: 'Notifications, {{count}} unread',
    new: 'New',
    markAllRead: 'Mark all as read',
    empty: {
      title: 'Nothing new',
      body: 'Replies from your agency and the offers that your alerts find will arrive here.',
    },
    unknownLink: 'Update Jalon to open this.',
    settings: {
      title: 'Notification settings',
      intro: 'Whatever you choose here, you can read every notification in the app.',
      phone: 'On your phone',
      push: 'Push notifications',
      pushRefused: 'Notifications are turned off for Jalon in your phone’s settings.',
      sms: 'Proposals by SMS',
      smsTo: 'To {{phone}}',
      mail: 'By e-mail',
    },
    topics: {
      alerts: { title: 'Job alerts', detail: 'New offers that match' },
      applications: { title: 'Applications', detail: 'Each step of the recruiter’s answer' },
      documents: { title: 'Documents', detail: 'Validated, rejected or about to expire' },
      messages: { title: 'Messages', detail: 'When the agency answers you' },
      assignments: { title: 'Assignments', detail: 'Proposals, changes and leave' },
      contracts: { title: 'Contracts', detail: 'When one is ready to sign' },
      pay: { title: 'Hours and pay', detail: 'Statements, advances and payslips' },
    },
    inboxMenu: { title: 'My notifications', hint: 'Everything that Jalon has sent you' },
    settingsMenu: { title: 'Notification settings', hint: 'Choose what you receive' },
  },
  fr: {
    title: 'Notifications',
    unread_one: 'Notifications, {{count}} non lue',
    unread_other: 'Notifications, {{count}} non lues',
    new: 'Nouveau',
    markAllRead: 'Tout marquer comme lu',
    empty: {
      title: 'Rien de nouveau',
      body: 'Les réponses de votre agence et les offres trouvées par vos alertes arriveront ici.',
    },
    unknownLink: 'Mettez Jalon à jour pour ouvrir cet élément.',
    settings: {
      title: 'Réglage des notifications',
      intro: 'Quels que soient vos choix, toutes les notifications restent dans l’application.',
      phone: 'Sur votre téléphone',
      push: 'Notifications push',
      pushRefused: 'Les notifications de Jalon sont désactivées dans les réglages du téléphone.',
      sms: 'Propositions par SMS',
      smsTo: 'Au {{phone}}',
      mail: 'Par e-mail',
    },
    topics: {
      alerts: { title: 'Alertes emploi', detail: 'Les nouvelles offres qui correspondent' },
      applications: { title: 'Candidatures', detail: 'Chaque étape de la réponse' },
      documents: { title: 'Documents', detail: 'Validés, refusés ou bientôt expirés' },
      messages: { title: 'Messages', detail: 'Quand l’agence vous répond' },
      assignments: { title: 'Missions', detail: 'Propositions, changements et absences' },
      contracts: { title: 'Contrats', detail: 'Dès qu’un contrat est à signer' },
      pay: { title: 'Heures et paie', detail: 'Relevés, acomptes et bulletins' },
    },
    inboxMenu: { title: 'Mes notifications', hint: 'Tout ce que Jalon vous a envoyé' },
    settingsMenu: {
      title: 'Réglage des notifications',
      hint: 'Choisir ce que vous recevez',
    },
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    notifications: typeof texts.en;
  }
}
