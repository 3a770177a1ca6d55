import type { Domain } from '../identity/access/domain';
import { sweepJob } from '../platform/jobs/sweep';
import { importJob, sweepImportFoldersJob } from './imports/job';
import { deskImports } from './imports/tables';
import { reminderJob } from './signing/reminders';
import { inviteEveryoneJob } from './workers/linking';

/** What the desk does in the background. Its pages are added by `serveDesk`. */
export function deskDomain(domains: Domain[]): Domain {
  return {
    jobs: [
      importJob(domains),
      sweepImportFoldersJob,
      sweepJob(deskImports),
      reminderJob,
      inviteEveryoneJob,
    ],
  };
}
