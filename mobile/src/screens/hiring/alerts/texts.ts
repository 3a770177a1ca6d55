import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    tab: 'Alerts',
    create: 'Create alert',
    signIn: 'Sign in to see your alerts',
    active_one: '{{count}} active alert out of {{max}}',
    active_other: '{{count}} active alerts out of {{max}}',
    frequencies: { instant: 'Instant', daily: 'Daily at 08:00' },
    off: 'Off',
    lastSent: 'Last sent {{date}}',
    empty: {
      title: 'Let the offers come to you',
      body: 'Choose a job or a place. We tell you of each new offer that matches, at once or every morning.',
    },
    form: {
      new: 'New alert',
      edit: 'Edit alert',
      name: 'Alert name',
      frequency: 'Frequency',
      saved: 'Your alert is saved.',
    },
    results: {
      title: 'Alert',
      off: 'This alert is off, so it sends you nothing.',
      empty: {
        title: 'No offers for now',
        body: 'New ones will appear here. A wider radius or fewer filters would find more.',
      },
    },
    notice: {
      title: 'New offers',
      count_one: '{{count}} new offer',
      count_other: '{{count}} new offers',
      sentOn: 'From the alert of {{date}}',
      all: 'See all the alert’s offers',
      empty: { title: 'These offers have closed', body: 'Your alert may have found others.' },
    },
    deletion: {
      title: 'Delete “{{name}}”?',
      body: 'Its criteria will be lost, and you will no longer be told of its offers.',
      confirm: 'Delete the alert',
      done: 'The alert is deleted.',
    },
  },
  fr: {
    tab: 'Alertes',
    create: 'Créer une alerte',
    signIn: 'Me connecter pour voir mes alertes',
    active_one: '{{count}} alerte active sur {{max}} possibles',
    active_other: '{{count}} alertes actives sur {{max}} possibles',
    frequencies: { instant: 'Immédiate', daily: 'Chaque jour à 8 h' },
    off: 'Désactivée',
    lastSent: 'Envoyée le {{date}}',
    empty: {
      title: 'Laissez les offres venir à vous',
      body: 'Choisissez un métier ou un lieu. Nous vous signalons chaque nouvelle offre, tout de suite ou chaque matin.',
    },
    form: {
      new: 'Nouvelle alerte',
      edit: 'Modifier l’alerte',
      name: 'Nom de l’alerte',
      frequency: 'Fréquence',
      saved: 'Votre alerte est enregistrée.',
    },
    results: {
      title: 'Alerte',
      off: 'Cette alerte est désactivée : elle ne vous envoie rien.',
      empty: {
        title: 'Aucune offre pour l’instant',
        body: 'Les nouvelles offres apparaîtront ici. Un rayon plus large ou moins de filtres en trouveraient davantage.',
      },
    },
    notice: {
      title: 'Nouvelles offres',
      count_one: '{{count}} nouvelle offre',
      count_other: '{{count}} nouvelles offres',
      sentOn: 'Alerte du {{date}}',
      all: 'Voir toutes les offres de l’alerte',
      empty: {
        title: 'Ces offres sont clôturées',
        body: 'Votre alerte en a peut-être trouvé d’autres.',
      },
    },
    deletion: {
      title: 'Supprimer « {{name}} » ?',
      body: 'Ses critères seront perdus, et ses offres ne vous seront plus signalées.',
      confirm: 'Supprimer l’alerte',
      done: 'L’alerte est supprimée.',
    },
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    alerts: typeof texts.en;
  }
}
