import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts('documents', {
  en: {
    title: 'Documents',
    statuses: {
      missing: 'Missing',
      uploaded: 'Uploaded',
      validated: 'Validated',
      rejected: 'Rejected',
      expired: 'Expired',
    },
    examples: {
      identity: 'ID card or passport',
      address: 'Under 3 months old',
      bank: 'A RIB in your name',
      healthCard: 'Carte Vitale or certificate',
      medicalCheck: 'From occupational health',
      drivingLicence: 'If you have one',
      residencePermit: 'If you need one to work',
      certificate: 'CACES, electrical authorisation, first aid: they open up more assignments.',
    },
    received: 'Received on {{date}}',
    expiresOn: 'Expires on {{date}}',
    renewBy: 'Renew by {{date}}',
    expiredOn: 'Ended on {{date}}',
    checking: 'Your agency has received it, and will tell you once it is checked.',
    rejected: 'Your agency needs another one',
    expired: 'This document has expired. Send the new one.',
    open: 'View the file',
    expiry: {
      label: 'Expiry date',
      wanted: 'Add its expiry date',
      hint: 'We remind you 30 days before.',
      goesBack: 'Your agency will check the document again.',
      none: 'It has no expiry date',
      save: 'Save the date',
      saved: 'Date saved',
    },
    replace: { title: 'Send a new one', body: 'It replaces this one, and your agency checks it.' },
    delete: {
      title: 'Delete this document?',
      body: 'Its file is erased, and your agency can no longer open it.',
      confirm: 'Delete the document',
      done: 'Document deleted',
    },
    certificates: {
      title: 'Trade certificates',
      add: 'Add a certificate',
      name: 'Name of the certificate',
      nameHint: 'Name it first, with its category if it has one.',
      replaces: 'This replaces your certificate of the same name.',
      usual: 'Usual certificates',
    },
    menu: { title: 'My documents', hint: 'Identity, bank details, licences' },
  },
  fr: {
    title: 'Mes documents',
    statuses: {
      missing: 'Manquant',
      uploaded: 'Envoyé',
      validated: 'Validé',
      rejected: 'Refusé',
      expired: 'Expiré',
    },
    examples: {
      identity: 'Carte ou passeport',
      address: 'De moins de 3 mois',
      bank: 'À votre nom',
      healthCard: 'Ou attestation de droits',
      medicalCheck: 'Attestation de suivi',
      drivingLicence: 'Si vous l’avez',
      residencePermit: 'S’il vous en faut un',
      certificate: 'CACES, habilitation électrique, SST : ils donnent accès à plus de missions.',
    },
    received: 'Reçu le {{date}}',
    expiresOn: 'Expire le {{date}}',
    renewBy: 'À renouveler avant le {{date}}',
    expiredOn: 'Expiré le {{date}}',
    checking: 'Votre agence l’a reçu. Elle vous préviendra après l’avoir vérifié.',
    rejected: 'Votre agence en demande un autre',
    expired: 'Ce document a expiré. Envoyez le nouveau.',
    open: 'Voir le fichier',
    expiry: {
      label: 'Date d’expiration',
      wanted: 'Ajoutez sa date de fin',
      hint: 'Nous vous prévenons 30 jours avant.',
      goesBack: 'Votre agence vérifiera de nouveau le document.',
      none: 'Il n’a pas de date d’expiration',
      save: 'Enregistrer la date',
      saved: 'Date enregistrée',
    },
    replace: {
      title: 'En envoyer un nouveau',
      body: 'Il remplace celui-ci, et votre agence le vérifie.',
    },
    delete: {
      title: 'Supprimer ce document ?',
      body: 'Son fichier sera effacé, et votre agence ne pourra plus l’ouvrir.',
      confirm: 'Supprimer le document',
      done: 'Document supprimé',
    },
    certificates: {
      title: 'Habilitations',
      add: 'Ajouter une habilitation',
      name: 'Nom de l’habilitation',
      nameHint: 'Indiquez d’abord son nom, avec sa catégorie s’il y en a une.',
      replaces: 'Elle remplacera votre habilitation du même nom.',
      usual: 'Habilitations courantes',
    },
    menu: { title: 'Mes documents', hint: 'Identité, RIB, permis' },
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    documents: typeof texts.en;
  }
}
