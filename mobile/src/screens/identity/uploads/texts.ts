import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts('uploads', {
  en: {
    willBeLost_one: '{{count}} file has not been sent yet, and will be lost.',
    willBeLost_other: '{{count}} files have not been sent yet, and will be lost.',
    wasLost_one: '{{count}} file had not been sent, and was lost.',
    wasLost_other: '{{count}} files had not been sent, and were lost.',
    photograph: 'Take a photo',
    import: 'Import',
    cvFormats: 'PDF, Word or photos of its pages. 5 MB at most.',
    unreadable:
      'This file could not be prepared. Check that the phone has free space, and try again.',
    offline: 'Offline. Uploads resume by themselves.',
    queued: 'Waiting its turn',
    waitingForNetwork: 'Waiting for a connection',
    sending: 'Sending, {{percent}}%',
    interrupted: 'Interrupted. It will try again shortly.',
    refused: 'Not sent',
    done: 'File sent',
    failed: '{{name}} could not be sent.',
    dismiss: 'Dismiss {{name}}',
    cancel: {
      of: 'Cancel sending {{name}}',
      title: 'Cancel this upload?',
      body: 'To send it later, you will have to photograph or import it again.',
      confirm: 'Cancel the upload',
      keep: 'Keep sending',
    },
    camera: {
      refused:
        'Jalon is not allowed to use the camera. Import a file instead, or allow it in the settings.',
      unavailable: 'The camera will not start. Go back and import a file instead.',
      missed: 'The photo was not taken. Try again.',
      sidesHint: 'Lay it flat, in good light. Take the front, then the back if it has one.',
      pagesHint: 'Lay it flat, in good light. Take one photo of each page.',
      shoot: 'Take the photo',
      torch: 'Light',
      pages: 'Pages',
      page: 'Page {{number}}',
      newPage: 'New page',
      position: 'Page {{number}} of {{total}}. Is it easy to read?',
      earlier: 'Move this page earlier',
      later: 'Move this page later',
      retake: 'Retake',
      remove: 'Remove this page',
      use_one: 'Use this page',
      use_other: 'Use these {{count}} pages',
      leave: { title: 'Leave the camera?', body: 'The photos that you took will be lost.' },
    },
  },
  fr: {
    willBeLost_one: '{{count}} fichier n’est pas encore envoyé et sera perdu.',
    willBeLost_other: '{{count}} fichiers ne sont pas encore envoyés et seront perdus.',
    wasLost_one: '{{count}} fichier n’était pas envoyé et a été perdu.',
    wasLost_other: '{{count}} fichiers n’étaient pas envoyés et ont été perdus.',
    photograph: 'Photographier',
    import: 'Importer',
    cvFormats: 'PDF, Word ou photos des pages. 5 Mo au plus.',
    unreadable:
      'Impossible de préparer ce fichier. Vérifiez qu’il reste de la place sur le téléphone, puis réessayez.',
    offline: 'Hors ligne. L’envoi reprendra tout seul.',
    queued: 'En file d’attente',
    waitingForNetwork: 'En attente du réseau',
    sending: 'Envoi en cours, {{percent}} %',
    interrupted: 'Envoi interrompu. Il reprendra tout seul.',
    refused: 'Non envoyé',
    done: 'Fichier envoyé',
    failed: '{{name}} n’a pas pu être envoyé.',
    dismiss: 'Retirer {{name}}',
    cancel: {
      of: 'Annuler l’envoi : {{name}}',
      title: 'Annuler cet envoi ?',
      body: 'Pour l’envoyer plus tard, il faudra le photographier ou l’importer de nouveau.',
      confirm: 'Annuler l’envoi',
      keep: 'Continuer l’envoi',
    },
    camera: {
      refused:
        'Jalon n’a pas accès à l’appareil photo. Importez un fichier, ou autorisez l’accès dans les réglages.',
      unavailable: 'L’appareil photo ne démarre pas. Revenez en arrière et importez un fichier.',
      missed: 'La photo n’a pas été prise. Réessayez.',
      sidesHint:
        'Posez le document à plat, bien éclairé. Prenez le recto, puis le verso s’il y en a un.',
      pagesHint: 'Posez le document à plat, bien éclairé. Prenez une photo par page.',
      shoot: 'Prendre la photo',
      torch: 'Lampe',
      pages: 'Pages',
      page: 'Page {{number}}',
      newPage: 'Nouvelle page',
      position: 'Page {{number}} sur {{total}}. Est-elle bien lisible ?',
      earlier: 'Placer cette page avant',
      later: 'Placer cette page après',
      retake: 'Reprendre',
      remove: 'Retirer cette page',
      use_one: 'Utiliser cette page',
      use_other: 'Utiliser ces {{count}} pages',
      leave: { title: 'Quitter l’appareil photo ?', body: 'Les photos prises seront perdues.' },
    },
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    uploads: typeof texts.en;
  }
}
