import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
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
    },
    cancelBody: 'The agency will be told that you no longer need these days ({{dates}}).',
    correct: 'Correct the request',
    giveUp: 'The agency will get neither this request nor its attachment.',
    draft: {
      notice: 'You began a request, and have not sent it yet.',
      resume: 'Finish it',
      discardTitle: 'Discard the request that you began?',
      discard: 'Discard the request',
      willBeLost: 'The leave request that you have not sent will be lost.',
      wasLost: 'A leave request that you had not sent was lost.',
    },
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
    },
    cancelBody: 'L’agence saura que vous n’avez plus besoin de ces jours ({{dates}}).',
    correct: 'Corriger la demande',
    giveUp: 'L’agence ne recevra ni cette demande ni son justificatif.',
    draft: {
      notice: 'Vous avez commencé une demande. Elle n’est pas encore envoyée.',
      resume: 'La terminer',
      discardTitle: 'Supprimer la demande commencée ?',
      discard: 'Supprimer la demande',
      willBeLost: 'La demande d’absence que vous n’avez pas envoyée sera perdue.',
      wasLost: 'Une demande d’absence que vous n’aviez pas envoyée a été perdue.',
    },
    menuHint: 'Congés payés, arrêt maladie',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    leave: typeof texts.en;
  }
}
