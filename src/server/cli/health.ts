import type { Command } from 'commander';
import { checkFiles, sampleOfFiles } from '../identity/files/check';
import { mailNotificationJob } from '../identity/notifications/delivery';
import type { Context, RunCommand } from '../platform/context';
import {
  hasScheduleStopped,
  healthOfQueues,
  retryJobsNow,
  type QueueHealth,
} from '../platform/jobs/health';
import { mailJob, noticeMailJob } from '../platform/mail/outbox';

const MAIL_JOBS = [mailJob, noticeMailJob, mailNotificationJob].map(({ name }) => name);

interface Verdict {
  figures: string;
  faults: string[];
}

export function addHealthCommands(program: Command, run: RunCommand): void {
  program
    .command('health')
    .description('Say whether jobs, mail and files are healthy, and fail if they are not')
    .action(() =>
      run(async (ctx) => {
        for (const [part, { figures, faults }] of Object.entries(await checkHealth(ctx))) {
          console.log(`${part}: ${faults.length > 0 ? 'NOT HEALTHY' : 'healthy'} (${figures})`);
          for (const fault of faults) console.log(`  ${fault}`);
          if (faults.length > 0) process.exitCode = 1;
        }
      }),
    );

  program
    .command('jobs')
    .description('Look after the job queue')
    .command('retry')
    .description('Try every job that has failed again, now')
    .action(() => run(async (ctx) => console.log(`${await retryJobsNow(ctx)} queued again.`)));
}

export async function checkHealth(
  ctx: Context,
): Promise<Record<'jobs' | 'mail' | 'files', Verdict>> {
  const queues = await healthOfQueues(ctx);
  const mail = queues.filter(({ name }) => MAIL_JOBS.includes(name));
  const others = queues.filter((queue) => !mail.includes(queue));
  const stopped = (await hasScheduleStopped(ctx))
    ? ['No scheduled job is being queued. Is a server running?']
    : [];
  const { checked, lost } = await checkFiles(ctx, sampleOfFiles(ctx));

  return {
    jobs: {
      figures: `${total(others, 'waiting')} waiting`,
      faults: [...stopped, ...others.flatMap(faultsOf)],
    },
    mail: {
      figures: `${total(mail, 'waiting')} waiting, ${total(mail, 'refused')} refused in 12 hours`,
      faults: mail.flatMap(faultsOf),
    },
    files: {
      figures: `${checked} read`,
      faults:
        lost.length > 0 ? [`${lost.length} missing or damaged: "files check" lists them`] : [],
    },
  };
}

function total(queues: QueueHealth[], figure: 'waiting' | 'refused'): number {
  return queues.reduce((sum, queue) => sum + queue[figure], 0);
}

function faultsOf({ name, stalled, failing, failed, error }: QueueHealth): string[] {
  return [
    stalled && `${name}: jobs are due, and none is being started`,
    failing > 0 && `${name}: ${failing} failing (${error})`,
    failed > 0 && `${name}: ${failed} failed for good (${error})`,
  ].filter((fault) => fault !== false);
}
