import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts('files', {
  en: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    share: 'Share',
    download: 'Download',
    saved: 'File saved.',
    handOverFailed: 'The file could not be written. Free some space on your phone and try again.',
    loading: 'Loading the document',
    unreadable: {
      title: 'This document cannot be shown',
      body: 'It may be damaged or protected by a password, or your phone may need an update.',
    },
    foreign: {
      title: 'Word document',
      body: 'It opens in another app of your phone.',
      action: 'Open in another app',
    },
  },
  fr: {
    zoomIn: 'Agrandir',
    zoomOut: 'Réduire',
    share: 'Partager',
    download: 'Télécharger',
    saved: 'Fichier enregistré.',
    handOverFailed:
      'Impossible d’écrire le fichier. Libérez de la place sur votre téléphone et réessayez.',
    loading: 'Chargement du document',
    unreadable: {
      title: 'Impossible d’afficher ce document',
      body: 'Il est peut-être abîmé ou protégé par un mot de passe, ou votre téléphone doit être mis à jour.',
    },
    foreign: {
      title: 'Document Word',
      body: 'Il s’ouvre dans une autre application de votre téléphone.',
      action: 'Ouvrir dans une autre application',
    },
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    files: typeof texts.en;
  }
}
