import { defineTexts } from './texts';

export const texts = defineTexts({
  en: {
    back: 'Back',
    cancel: 'Cancel',
    choose: 'Choose',
    chooseDate: 'Choose a date',
    close: 'Close',
    copy: 'Copy',
    copied: '{{figure}} copied',
    delete: 'Delete',
    edit: 'Edit',
    save: 'Save',
    retry: 'Try again',
    loading: 'Loading',
    loadMore: 'Show more',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    noApp: 'No app on this phone can open this.',
    firstDay: 'First day',
    lastDay: 'Last day',
    today: 'Today',
    yesterday: 'Yesterday',
    tomorrow: 'Tomorrow',
    waiting: '{{count}} waiting',
    calendar: {
      add: 'Add to my calendar',
      added: 'Added to your calendar, with an alarm.',
      there: 'In your calendar',
      outdated: 'These times have changed. Delete them from your calendar.',
      denied: 'Jalon is not allowed to add to your calendar.',
      none: 'This phone has no calendar. Open its calendar app to set one up.',
      failed: 'Your calendar did not take it. Try again.',
      again: {
        title: 'Add it again?',
        body: 'Whatever is still in your calendar will be there twice.',
        confirm: 'Add again',
      },
    },
    moment: {
      today: 'today at {{time}}',
      tomorrow: 'tomorrow at {{time}}',
      dated: '{{date}} at {{time}}',
    },
    offlineBanner: 'Offline. This is what you last saw.',
    staleBanner: 'This could not be refreshed',
    serverDownBanner: 'Jalon is not answering. This is what you last saw.',
    serverDown: {
      title: 'Jalon is not answering',
      body: 'Your connection is fine. This will load by itself when the service is back.',
    },
    signedOut: {
      expired:
        'You were signed out after a long time away. Sign in with the address that your account has now.',
      revoked:
        'This phone was signed out from elsewhere, or the account was deleted. What Jalon kept here has been erased. If you changed your address, sign in with the new one.',
      unsent:
        'Something on this phone has not been sent yet. It will be lost if you sign in to another account.',
    },
    lost: {
      title: 'Something was not sent',
      body: 'The account that was on this phone has been signed out, and its data erased from here.',
    },
    offline: { title: 'No connection', body: 'This will load by itself when the signal is back.' },
    openSettings: 'Open settings',
    findSettings: 'Open your phone’s settings, then Jalon.',
    failed: 'This could not be loaded',
    gone: { title: 'No longer available', body: 'It may have expired or been removed.' },
    crash: {
      title: 'Something went wrong',
      body: 'What you had sent is safe.',
      action: 'Restart Jalon',
    },
    code: { label: '6-digit code', resend: 'Resend the code', resent: 'A new code is on its way.' },
    request: {
      send: 'Send the request',
      sent: 'Your request has gone to the agency.',
      cancel: 'Cancel the request',
      cancelTitle: 'Cancel this request?',
      keep: 'Keep it',
      cancelled: 'Your request is withdrawn.',
    },
    unsaved: {
      title: 'Leave without saving?',
      body: 'What you entered here will be lost.',
      leave: 'Leave',
      stay: 'Keep editing',
    },
  },
  fr: {
    back: 'Retour',
    cancel: 'Annuler',
    choose: 'Choisir',
    chooseDate: 'Choisir une date',
    close: 'Fermer',
    copy: 'Copier',
    copied: '{{figure}} copié',
    delete: 'Supprimer',
    edit: 'Modifier',
    save: 'Enregistrer',
    retry: 'Réessayer',
    loading: 'Chargement',
    loadMore: 'Voir la suite',
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
    noApp: 'Aucune application de ce téléphone ne peut l’ouvrir.',
    firstDay: 'Premier jour',
    lastDay: 'Dernier jour',
    today: 'Aujourd’hui',
    yesterday: 'Hier',
    tomorrow: 'Demain',
    waiting: '{{count}} en attente',
    calendar: {
      add: 'Ajouter à mon agenda',
      added: 'Ajouté à votre agenda, avec une alarme.',
      there: 'Dans votre agenda',
      outdated: 'Ces horaires ont changé. Effacez-les de votre agenda.',
      denied: 'Jalon n’a pas le droit d’écrire dans votre agenda.',
      none: 'Ce téléphone n’a pas d’agenda. Ouvrez son application Agenda pour en créer un.',
      failed: 'L’ajout à votre agenda a échoué. Réessayez.',
      again: {
        title: 'Ajouter encore une fois ?',
        body: 'Ce qui est déjà dans votre agenda y sera en double.',
        confirm: 'Ajouter encore',
      },
    },
    moment: {
      today: 'aujourd’hui {{time}}',
      tomorrow: 'demain {{time}}',
      dated: 'le {{date}} à {{time}}',
    },
    offlineBanner: 'Hors ligne. Dernières données reçues.',
    staleBanner: 'Mise à jour impossible',
    serverDownBanner: 'Jalon ne répond pas. Dernières données reçues.',
    serverDown: {
      title: 'Jalon ne répond pas',
      body: 'Votre connexion n’est pas en cause. Le chargement reprendra dès le retour du service.',
    },
    signedOut: {
      expired:
        'Votre connexion a pris fin après une longue absence. Reconnectez-vous avec l’adresse actuelle de votre compte.',
      revoked:
        'Ce téléphone a été déconnecté à distance, ou le compte a été supprimé. Ce que Jalon gardait ici a été effacé. Si vous avez changé d’adresse, connectez-vous avec la nouvelle.',
      unsent:
        'Il reste des envois en attente sur ce téléphone. Ils seront perdus si vous vous connectez à un autre compte.',
    },
    lost: {
      title: 'Tout n’a pas été envoyé',
      body: 'Le compte qui était sur ce téléphone a été déconnecté, et ses données en ont été effacées.',
    },
    offline: {
      title: 'Pas de connexion',
      body: 'Le chargement reprendra dès le retour du réseau.',
    },
    openSettings: 'Ouvrir les réglages',
    findSettings: 'Ouvrez les réglages du téléphone, puis Jalon.',
    failed: 'Chargement impossible',
    gone: { title: 'Plus disponible', body: 'Cet élément a peut-être expiré ou été retiré.' },
    crash: {
      title: 'Un problème est survenu',
      body: 'Ce que vous aviez envoyé est conservé.',
      action: 'Relancer Jalon',
    },
    code: {
      label: 'Code à 6 chiffres',
      resend: 'Renvoyer le code',
      resent: 'Un nouveau code est en route.',
    },
    request: {
      send: 'Envoyer la demande',
      sent: 'Votre demande est partie à l’agence.',
      cancel: 'Annuler la demande',
      cancelTitle: 'Annuler cette demande ?',
      keep: 'La garder',
      cancelled: 'Votre demande est annulée.',
    },
    unsaved: {
      title: 'Quitter sans enregistrer ?',
      body: 'Ce que vous avez saisi ici sera perdu.',
      leave: 'Quitter',
      stay: 'Continuer la saisie',
    },
  },
});

declare module './texts' {
  interface Texts {
    common: typeof texts.en;
  }
}
