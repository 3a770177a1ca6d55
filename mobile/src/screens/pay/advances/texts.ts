import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    title: 'Advances',
    available: 'Available now',
    ceiling: 'Ceiling set by your agency',
    open: {
      requested: 'Waiting for an answer',
      approved: 'Approved, not yet paid',
      paid: 'Paid, not yet deducted',
    },
    exhausted: 'You can ask again once a salary has deducted your advances.',
    noCeiling: 'Your agency has not set an advance ceiling for you.',
    ask: 'Request an advance',
    amount: 'Amount in euros',
    upTo: 'Up to {{amount}}. It will be deducted from your pay.',
    salarySent: '{{amount}} net is due on {{date}}. This advance will come off a later salary.',
    unreadable: 'Enter an amount such as 150 or 150.50.',
    sendAmount: 'Request {{amount}}',
    history: 'Your requests',
    empty: {
      title: 'No advance yet',
      body: 'An advance is part of your pay, sent before pay day.',
    },
    statuses: {
      requested: 'Requested',
      approved: 'Approved',
      refused: 'Refused',
      paid: 'Paid',
      cancelled: 'Cancelled',
      deducted: 'Deducted',
    },
    dated: {
      requested: 'Requested on {{date}}',
      approved: 'Approved on {{date}}',
      refused: 'Refused on {{date}}',
      paid: 'Paid on {{date}}',
      cancelled: 'Cancelled on {{date}}',
    },
    reason: 'Reason: {{reason}}',
    cancelBody:
      'The agency will not pay you these {{amount}} in advance. You can ask again afterwards.',
    menuHint: 'Ask for one, and follow it',
  },
  fr: {
    title: 'Acomptes',
    available: 'Disponible maintenant',
    ceiling: 'Plafond fixé par votre agence',
    open: {
      requested: 'En attente de réponse',
      approved: 'Accepté, pas encore versé',
      paid: 'Versé, pas encore retenu',
    },
    exhausted: 'Vous pourrez refaire une demande quand une paie aura retenu vos acomptes.',
    noCeiling: 'Votre agence ne vous a pas fixé de plafond d’acompte.',
    ask: 'Demander un acompte',
    amount: 'Montant en euros',
    upTo: 'Jusqu’à {{amount}}. Il sera retenu sur votre paie.',
    salarySent:
      '{{amount}} net arrivent le {{date}}. Cet acompte sera retenu sur une paie suivante.',
    unreadable: 'Saisissez un montant comme 150 ou 150,50.',
    sendAmount: 'Demander {{amount}}',
    history: 'Vos demandes',
    empty: {
      title: 'Aucun acompte pour l’instant',
      body: 'Un acompte est une partie de votre salaire, versée avant le jour de paie.',
    },
    statuses: {
      requested: 'Demandé',
      approved: 'Accepté',
      refused: 'Refusé',
      paid: 'Versé',
      cancelled: 'Annulé',
      deducted: 'Retenu sur la paie',
    },
    dated: {
      requested: 'Demandé le {{date}}',
      approved: 'Accepté le {{date}}',
      refused: 'Refusé le {{date}}',
      paid: 'Versé le {{date}}',
      cancelled: 'Annulé le {{date}}',
    },
    reason: 'Motif : {{reason}}',
    cancelBody:
      'L’agence ne vous versera pas cet acompte de {{amount}}. Vous pourrez en redemander un.',
    menuHint: 'Demande et suivi',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    advances: typeof texts.en;
  }
}
