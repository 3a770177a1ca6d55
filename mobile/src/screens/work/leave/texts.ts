import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts('leave', {
  en: {
    title: 'Leave and absences',
    empty: {
      title: 'No request yet',
      body: 'Ask for leave or report an absence, and follow the agency’s answer here.',
    },
    request: 'New request',
    type: 'Type',
    types: { paid: 'Paid leave', sick: 'Sickness', other: 'Other' },
    statuses: {
      pending: 'Pending',
      approved: 'Approved',
      refused: 'Refused',
      cancelled: 'Cancelled',
    },
    reason: 'The agency says: {{reason}}',
    sickNote:
      'Send only the employer’s part of your sick note (volet 3). Parts 1 and 2 are for your health insurance.',
    attachment: {
      name: 'Attachment',
      required: 'Sick note (required)',
      optional: 'Attachment (optional)',
      ready: 'Ready to go with the request',
      remove: 'Remove the attachment',
    },
    cancelBody: 'The agency will be told that you no longer need these days ({{dates}}).',
    menuHint: 'Paid leave, sickness',
  },
  fr: {
    title: 'Congés et absences',
    empty: {
      title: 'Aucune demande',
      body: 'Demandez un congé ou signalez une absence, puis suivez ici la réponse de l’agence.',
    },
    request: 'Nouvelle demande',
    type: 'Motif',
    types: { paid: 'Congés payés', sick: 'Maladie', other: 'Autre' },
    statuses: {
      pending: 'En attente',
      approved: 'Acceptée',
      refused: 'Refusée',
      cancelled: 'Annulée',
    },
    reason: 'Réponse de l’agence : {{reason}}',
    sickNote:
      'N’envoyez que le volet 3 de l’arrêt, celui de l’employeur. Les volets 1 et 2 sont pour l’Assurance maladie.',
    attachment: {
      name: 'Justificatif',
      required: 'Arrêt de travail (obligatoire)',
      optional: 'Justificatif (facultatif)',
      ready: 'Prêt à partir avec la demande',
      remove: 'Retirer le justificatif',
    },
    cancelBody: 'L’agence saura que vous n’avez plus besoin de ces jours ({{dates}}).',
    menuHint: 'Congés payés, arrêt maladie',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    leave: typeof texts.en;
  }
}
