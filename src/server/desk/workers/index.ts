import type { StaffRoute } from '../kit/route';
import { attachContract, CONTRACT_FILE, takeContractBack } from '../signing/contracts';
import {
  changeAccountAddress,
  eraseOnRequest,
  exportOnRequest,
  signOutEverywhere,
} from './accountActs';
import { endAssignment } from './assignments';
import { createWorker, newWorkerPage, saveAddress, saveDetails } from './details';
import { invite, inviteEveryone, link, linkPage, unlink } from './linking';
import { exportWorkers, workersPage } from './listPage';
import { accountPage, findAccountPage, SHELVES, workerPage } from './personPages';
import { retract, retractionPage } from './retraction';
import { shelvedFile } from './shelf';

const WORKER = '/desk/workers/:workerRef';
const ACCOUNT = '/desk/accounts/:id';
const fromWorkerPage = { method: 'POST', formPage: workerPage } as const;
const fromAccountPage = { method: 'POST', formPage: accountPage } as const;

export const workerRoutes: StaffRoute[] = [
  { method: 'GET', path: '/desk/workers', role: 'recruiter', handle: workersPage },
  { method: 'GET', path: '/desk/workers.xlsx', role: 'recruiter', handle: exportWorkers },
  { method: 'POST', path: '/desk/invitations', role: 'recruiter', handle: inviteEveryone },
  { method: 'GET', path: WORKER, role: 'recruiter', handle: workerPage },
  { method: 'GET', path: ACCOUNT, role: 'recruiter', handle: accountPage },
  {
    method: 'GET',
    path: '/desk/files/:shelf/:id',
    role: 'recruiter',
    handle: (ctx) => shelvedFile(ctx, SHELVES),
  },
  { ...fromWorkerPage, path: `${WORKER}/invitation`, role: 'recruiter', handle: invite },
  {
    ...fromWorkerPage,
    path: `${WORKER}/assignments/:ref/contract`,
    role: 'recruiter',
    handle: attachContract,
    takesFiles: CONTRACT_FILE,
  },
  {
    ...fromWorkerPage,
    path: `${WORKER}/assignments/:ref/cancellation`,
    role: 'recruiter',
    handle: endAssignment,
  },
  {
    ...fromWorkerPage,
    path: `${WORKER}/contracts/:ref/withdrawal`,
    role: 'recruiter',
    handle: takeContractBack,
  },
  { ...fromAccountPage, path: `${ACCOUNT}/sign-out`, role: 'recruiter', handle: signOutEverywhere },

  // Whoever creates a worker gives the address that will open their payslips.
  { method: 'GET', path: '/desk/new-worker', role: 'payroll', handle: newWorkerPage },
  {
    method: 'POST',
    path: '/desk/new-worker',
    role: 'payroll',
    handle: createWorker,
    formPage: newWorkerPage,
  },
  { ...fromWorkerPage, path: WORKER, role: 'payroll', handle: saveDetails },
  {
    method: 'GET',
    path: `${WORKER}/vault/:ref/retraction`,
    role: 'payroll',
    handle: retractionPage,
  },
  {
    method: 'POST',
    path: `${WORKER}/vault/:ref/retraction`,
    role: 'payroll',
    handle: retract,
    formPage: retractionPage,
  },

  { ...fromWorkerPage, path: `${WORKER}/email`, role: 'admin', handle: saveAddress },
  { method: 'GET', path: `${WORKER}/link`, role: 'admin', handle: linkPage },
  { method: 'POST', path: `${WORKER}/link`, role: 'admin', handle: link, formPage: linkPage },
  { ...fromWorkerPage, path: `${WORKER}/unlink`, role: 'admin', handle: unlink },
  { method: 'GET', path: '/desk/accounts', role: 'admin', handle: findAccountPage },
  { ...fromAccountPage, path: `${ACCOUNT}/email`, role: 'admin', handle: changeAccountAddress },
  {
    ...fromAccountPage,
    path: `${ACCOUNT}/export`,
    role: 'admin',
    handle: exportOnRequest,
    isSlow: true,
  },
  { ...fromAccountPage, path: `${ACCOUNT}/erasure`, role: 'admin', handle: eraseOnRequest },
];
