import type { ApplicationStatus } from '@shared/hiring/applications/application';
import type { DocumentStatus } from '@shared/hiring/documents/document';
import type { AdvanceStatus } from '@shared/pay/advances/advance';
import type { Allowance } from '@shared/pay/allowances/allowance';
import type { StatementStatus } from '@shared/pay/statements/statement';
import type { AssignmentStage } from '@shared/work/assignments/schedule';
import type { Contract } from '@shared/work/contracts/contract';
import type { LeaveStatus } from '@shared/work/leave/leave';
import type { ProposalStatus } from '@shared/work/proposals/proposal';
import type { Standing } from './parts';

const TO_SIGN: Standing = [{ fr: 'À signer', en: 'To sign' }, 'wait'];
const SIGNED: Standing = [{ fr: 'Signé', en: 'Signed' }, 'good'];
const CANCELLED: Standing = [{ fr: 'Annulée', en: 'Cancelled' }, 'quiet'];

export const APPLICATION_STANDINGS: Record<ApplicationStatus, Standing> = {
  sent: [{ fr: 'Reçue', en: 'Received' }, 'wait'],
  viewed: [{ fr: 'Vue', en: 'Viewed' }, 'wait'],
  interview: [{ fr: 'Entretien', en: 'Interview' }, 'plain'],
  hired: [{ fr: 'Embauche', en: 'Hired' }, 'good'],
  rejected: [{ fr: 'Refusée', en: 'Refused' }, 'bad'],
  withdrawn: [{ fr: 'Retirée', en: 'Withdrawn' }, 'quiet'],
};

export const DOCUMENT_STANDINGS: Record<DocumentStatus, Standing> = {
  uploaded: [{ fr: 'À vérifier', en: 'To check' }, 'wait'],
  validated: [{ fr: 'Validé', en: 'Validated' }, 'good'],
  rejected: [{ fr: 'Refusé', en: 'Refused' }, 'bad'],
  expired: [{ fr: 'Expiré', en: 'Expired' }, 'bad'],
};

export const PROPOSAL_STANDINGS: Record<ProposalStatus | 'confirmed', Standing> = {
  pending: [{ fr: 'Sans réponse', en: 'No answer yet' }, 'wait'],
  accepted: [{ fr: 'Acceptée', en: 'Accepted' }, 'plain'],
  confirmed: [{ fr: 'Confirmée', en: 'Confirmed' }, 'good'],
  declined: [{ fr: 'Déclinée', en: 'Declined' }, 'bad'],
  expired: [{ fr: 'Expirée', en: 'Expired' }, 'quiet'],
  cancelled: [{ fr: 'Fermée', en: 'Closed' }, 'quiet'],
};

export const ASSIGNMENT_STANDINGS: Record<AssignmentStage, Standing> = {
  upcoming: [{ fr: 'À venir', en: 'Upcoming' }, 'plain'],
  current: [{ fr: 'En cours', en: 'Under way' }, 'good'],
  ended: [{ fr: 'Terminée', en: 'Ended' }, 'quiet'],
  cancelled: CANCELLED,
};

export const CONTRACT_STANDINGS: Record<Contract['status'], Standing> = {
  toSign: TO_SIGN,
  signed: SIGNED,
  withdrawn: [{ fr: 'Retiré', en: 'Withdrawn' }, 'quiet'],
};

export const STATEMENT_STANDINGS: Record<StatementStatus, Standing> = {
  toSign: TO_SIGN,
  signed: SIGNED,
  disputed: [{ fr: 'Contesté', en: 'Disputed' }, 'bad'],
};

export const LEAVE_STANDINGS: Record<LeaveStatus, Standing> = {
  pending: [{ fr: 'En attente', en: 'Pending' }, 'wait'],
  approved: [{ fr: 'Acceptée', en: 'Approved' }, 'good'],
  refused: [{ fr: 'Refusée', en: 'Refused' }, 'bad'],
  cancelled: CANCELLED,
};

export const ADVANCE_STANDINGS: Record<AdvanceStatus, Standing> = {
  requested: [{ fr: 'Demandé', en: 'Requested' }, 'wait'],
  approved: [{ fr: 'À verser', en: 'To pay' }, 'plain'],
  paid: [{ fr: 'Versé', en: 'Paid' }, 'good'],
  refused: [{ fr: 'Refusé', en: 'Refused' }, 'bad'],
  cancelled: [{ fr: 'Annulé', en: 'Cancelled' }, 'quiet'],
};

export const ALLOWANCE_STANDINGS: Record<Allowance['choice'], Standing> = {
  pending: [{ fr: 'Choix attendu', en: 'No choice yet' }, 'wait'],
  payout: [{ fr: 'Versement', en: 'Paid out' }, 'plain'],
  savings: [{ fr: 'Épargne (CET)', en: 'Time savings' }, 'plain'],
};
