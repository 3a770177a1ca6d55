import { deskDomain } from './desk';
import { alertsDomain } from './hiring/alerts';
import { applicationsDomain } from './hiring/applications';
import { citiesDomain } from './hiring/cities';
import { findHome } from './hiring/cities/home';
import { cvBuilderDomain } from './hiring/cvBuilder';
import { cvsDomain } from './hiring/cvs';
import { documentsDomain } from './hiring/documents';
import { offersDomain } from './hiring/offers';
import { openApplicationsDomain } from './hiring/openApplications';
import { postingsDomain } from './hiring/postings';
import { searchDomain } from './hiring/search';
import { sharingDomain } from './hiring/sharing';
import { wishesDomain } from './hiring/wishes';
import { homeDomain } from './home';
import { accessDomain } from './identity/access';
import type { Domain } from './identity/access/domain';
import { accountsDomain, emailChangeDomain } from './identity/accounts';
import { branchMailDomain } from './identity/branchMail';
import { codesDomain } from './identity/codes';
import { eventsDomain } from './identity/events';
import { filesDomain } from './identity/files';
import { keysDomain } from './identity/keys';
import { notificationsDomain } from './identity/notifications';
import { staffDomain } from './identity/staff';
import { messagesDomain } from './messages';
import { advancesDomain } from './pay/advances';
import { allowancesDomain } from './pay/allowances';
import { checkDomain } from './pay/check';
import { diaryDomain } from './pay/diary';
import { formalitiesDomain } from './pay/formalities';
import { payrollDomain } from './pay/payroll';
import { salariesDomain } from './pay/salaries';
import { savingsDomain } from './pay/savings';
import { statementsDomain } from './pay/statements';
import { timesheetsDomain } from './pay/timesheets';
import { withdrawalsDomain } from './pay/withdrawals';
import { limitsDomain } from './platform/limits';
import { mailDomain } from './platform/mail';
import { privacyDomain } from './privacy';
import { assignmentsDomain } from './work/assignments';
import { pastJobs } from './work/assignments/pastJobs';
import { availabilityDomain } from './work/availability';
import { contractsDomain } from './work/contracts';
import { incidentsDomain } from './work/incidents';
import { leaveDomain } from './work/leave';
import { payslipsDomain } from './work/payslips';
import { proposalsDomain } from './work/proposals';
import { signaturesDomain } from './work/signatures';
import { vaultDomain } from './work/vault';
import { wagesDomain } from './work/wages';
import { workersDomain } from './work/workers';
import { linkIfInvited } from './work/workers/invitations';

const OF_THE_AREAS: Domain[] = [
  limitsDomain,
  mailDomain,

  accessDomain,
  accountsDomain(findHome, linkIfInvited),
  codesDomain,
  emailChangeDomain,
  eventsDomain,
  filesDomain,
  keysDomain,
  notificationsDomain,
  staffDomain,
  branchMailDomain,

  alertsDomain,
  applicationsDomain,
  citiesDomain,
  cvBuilderDomain(pastJobs),
  cvsDomain,
  documentsDomain,
  offersDomain,
  openApplicationsDomain,
  postingsDomain,
  searchDomain,
  sharingDomain,
  wishesDomain,

  assignmentsDomain,
  availabilityDomain,
  contractsDomain,
  incidentsDomain,
  leaveDomain,
  payslipsDomain,
  proposalsDomain,
  signaturesDomain,
  vaultDomain,
  wagesDomain,
  workersDomain,

  advancesDomain,
  allowancesDomain,
  checkDomain,
  diaryDomain,
  formalitiesDomain,
  payrollDomain,
  salariesDomain,
  savingsDomain,
  statementsDomain,
  timesheetsDomain,
  withdrawalsDomain,

  messagesDomain,
];

export const DOMAINS = [
  ...OF_THE_AREAS,
  homeDomain,
  privacyDomain(OF_THE_AREAS),
  deskDomain(OF_THE_AREAS),
];
export const ENDPOINTS = DOMAINS.flatMap((domain) => domain.endpoints ?? []);
export const IMPORTERS = DOMAINS.flatMap((domain) => domain.imports ?? []);
export const JOBS = DOMAINS.flatMap((domain) => domain.jobs ?? []);
