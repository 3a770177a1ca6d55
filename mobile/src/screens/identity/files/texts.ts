import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    share: 'Share',
    download: 'Download',
    openElsewhere: 'Open in another app',
    saved: 'File saved.',
    handOverFailed: 'The file could not be written. Free some space on your phone and try again.',
    loading: 'Loading the document',
    unreadable: {
      title: 'This document cannot be shown',
      body: 'Read it in another app of your phone, then come back here.',
    },
    foreign: {
      title: 'Word document',
      body: 'It opens in another app of your phone.',
    },
  },
  fr: {
    zoomIn: 'Agrandir',
    zoomOut: 'Réduire',
    share: 'Partager',
    download: 'Télécharger',
    openElsewhere: 'Ouvrir dans une autre application',
    saved: 'Fichier enregistré.',
    handOverFailed:
      'Impossible d’écrire le fichier. Libérez de la place sur votre téléphone et réessayez.',
    loading: 'Chargement du document',
    unreadable: {
      title: 'Impossible d’afficher ce document',
      body: 'Lisez-le dans une autre application de votre téléphone, puis revenez ici.',
    },
    foreign: {
      title: 'Document Word',
      body: 'Il s’ouvre dans une autre application de votre téléphone.',
    },
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    files: typeof texts.en;
  }
}
