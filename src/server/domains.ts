import type { Domain } from './domain';
import { accountsDomain } from './accounts';
import { exportEndpoint } from './accounts/export';
import { advancesDomain } from './advances';
import { agencyDomain } from './agency';
import { alertsDomain } from './alerts';
import { allowancesDomain } from './allowances';
import { applicationsDomain } from './applications';
import { assignmentsDomain } from './assignments';
import { availabilityDomain } from './availability';
import { citiesDomain } from './cities';
import { codesDomain } from './codes';
import { contractsDomain } from './contracts';
import { cvsDomain } from './cvs';
import { diaryDomain } from './diary';
import { documentsDomain } from './documents';
import { filesDomain } from './files';
import { idempotencyDomain } from './idempotency';
import { leaveDomain } from './leave';
import { limitsDomain } from './limits';
import { mailDomain } from './mail';
import { notificationsDomain } from './notifications';
import { offersDomain } from './offers';
import { payDomain } from './pay';
import { proposalsDomain } from './proposals';
import { salariesDomain } from './salaries';
import { savingsDomain } from './savings';
import { searchDomain } from './search';
import { statementsDomain } from './statements';
import { vaultDomain } from './vault';
import { workersDomain } from './workers';

export const DOMAINS: Domain[] = [
  accountsDomain,
  advancesDomain,
  agencyDomain,
  alertsDomain,
  allowancesDomain,
  applicationsDomain,
  assignmentsDomain,
  availabilityDomain,
  citiesDomain,
  codesDomain,
  contractsDomain,
  cvsDomain,
  diaryDomain,
  documentsDomain,
  filesDomain,
  idempotencyDomain,
  leaveDomain,
  limitsDomain,
  mailDomain,
  notificationsDomain,
  offersDomain,
  payDomain,
  proposalsDomain,
  salariesDomain,
  savingsDomain,
  searchDomain,
  statementsDomain,
  vaultDomain,
  workersDomain,
];

export const ENDPOINTS = [
  ...DOMAINS.flatMap((domain) => domain.endpoints ?? []),
  exportEndpoint(DOMAINS),
];
export const JOBS = DOMAINS.flatMap((domain) => domain.jobs ?? []);
