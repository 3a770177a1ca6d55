import { z } from 'zod';
import { instantField } from '../../api/fields';

/** Ids and references only: an event outlives the account that it is about. */
type Ids<Name extends `${string}${'Id' | 'Ref' | 'Key'}`> = Record<Name, string>;

type OfApplication = Ids<'applicationId' | 'profileId' | 'offerId'>;
type OfCv = Ids<'cvId' | 'profileId'>;
type OfDocument = Ids<'documentId' | 'profileId'>;
type OfProposal = Ids<'workerRef' | 'proposalId' | 'proposalRef'>;
type OfContract = Ids<'workerRef' | 'contractId' | 'contractRef'>;
type OfStatement = Ids<'workerRef' | 'statementId' | 'statementRef'>;

/** Every event of the agency's feed, with its `data`. */
export interface AgencyEvents {
  'account.deleted': Ids<'profileId'>;
  'message.sent': Ids<'messageId' | 'profileId'> & Partial<Ids<'workerRef'>>;

  'application.sent': OfApplication & Ids<'storageKey'>;
  'application.withdrawn': OfApplication;
  'interview.confirmed': OfApplication;
  'interview.change-requested': OfApplication;
  'open-application.sent': Ids<'openApplicationId' | 'profileId'>;
  'open-application.withdrawn': Ids<'openApplicationId' | 'profileId'>;
  'cv.added': OfCv;
  'cv.deleted': OfCv;
  'document.uploaded': OfDocument;
  'document.updated': OfDocument;
  'document.replaced': OfDocument;
  'document.deleted': OfDocument;
  'document.expired': OfDocument;
  'bank-details.changed': OfDocument;

  'worker.linked': Ids<'workerRef' | 'profileId'>;
  'worker.unlinked': Ids<'workerRef' | 'profileId'>;
  'availability.changed': Ids<'workerRef'>;
  'proposal.accepted': OfProposal;
  'proposal.declined': OfProposal;
  'contract.opened': OfContract;
  'contract.signed': OfContract;
  'incident.reported': Ids<'workerRef' | 'incidentId' | 'assignmentRef'>;
  'incident.updated': Ids<'workerRef' | 'incidentId'>;
  'leave.requested': Ids<'workerRef' | 'leaveRequestId'>;
  'leave.cancelled': Ids<'workerRef' | 'leaveRequestId'>;
  'payslip-objection.raised': Ids<'workerRef'>;
  'payslip-objection.lifted': Ids<'workerRef'>;

  'statement.signed': OfStatement;
  'statement.disputed': OfStatement;
  'advance.requested': Ids<'workerRef' | 'advanceId'>;
  'advance.cancelled': Ids<'workerRef' | 'advanceId'>;
  'savings-withdrawal.requested': Ids<'workerRef' | 'withdrawalId'>;
  'savings-withdrawal.cancelled': Ids<'workerRef' | 'withdrawalId'>;
  'allowance.placed': Ids<'workerRef' | 'allowanceId' | 'allowanceRef'>;
  'pay-query.sent': Ids<'workerRef' | 'payQueryId' | 'salaryRef'>;
}

export const agencyEventSchema = z.object({
  id: z.string(),
  type: z.string(),
  at: instantField,
  data: z.record(z.string(), z.string()),
});
export type AgencyEvent = z.infer<typeof agencyEventSchema>;
