import { branchMailJob, heldBranchMailJob } from './sending';

export const branchMailDomain = { jobs: [branchMailJob, heldBranchMailJob] };
