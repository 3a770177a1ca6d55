import type { AgencyEvents } from '@shared/identity/events/event';
import type { Translated } from '@shared/language';

interface News {
  /** The mailbox is shared, so this gives no amount and says nothing of anyone's health. */
  what: Translated;
  /** It does not wait for the quarter of an hour to end. */
  atOnce?: true;
}

const PAYSLIP_FORM = {
  what: { fr: 'choix du format des bulletins', en: 'choice of payslip format' },
};

/** The events that a branch is mailed about. */
export const BRANCH_NEWS: Partial<Record<keyof AgencyEvents, News>> = {
  'application.sent': { what: { fr: 'candidature', en: 'application' } },
  'interview.change-requested': { what: { fr: 'entretien à déplacer', en: 'interview to move' } },
  'message.sent': { what: { fr: 'message', en: 'message' } },
  'open-application.sent': { what: { fr: 'candidature spontanée', en: 'open application' } },
  'document.uploaded': { what: { fr: 'document à vérifier', en: 'document to check' } },
  'proposal.accepted': { what: { fr: 'proposition acceptée', en: 'accepted proposal' } },
  'incident.reported': { what: { fr: 'signalement', en: 'report' }, atOnce: true },
  'leave.requested': { what: { fr: 'demande d’absence', en: 'leave request' } },
  'payslip-objection.raised': PAYSLIP_FORM,
  'payslip-objection.lifted': PAYSLIP_FORM,
  'statement.disputed': { what: { fr: 'relevé d’heures contesté', en: 'disputed statement' } },
  'advance.requested': { what: { fr: 'demande d’acompte', en: 'advance request' } },
  'savings-withdrawal.requested': { what: { fr: 'retrait d’épargne', en: 'savings withdrawal' } },
  'allowance.placed': {
    what: { fr: 'choix pour une prime de fin de mission', en: 'allowance choice' },
  },
  'pay-query.sent': { what: { fr: 'question sur la paie', en: 'pay query' } },
};
