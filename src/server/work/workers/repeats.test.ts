import { expect, test } from 'vitest';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { HOUR_MS } from '@shared/time';
import { agencyAssignmentRoutes } from '@shared/work/assignments/agencyRoutes';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { agencyLeaveRoutes } from '@shared/work/leave/agencyRoutes';
import { leaveRoutes } from '@shared/work/leave/routes';
import { agencyProposalRoutes } from '@shared/work/proposals/agencyRoutes';
import { proposalRoutes } from '@shared/work/proposals/routes';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import {
  eventsAbout,
  inboxTitles,
  putAssignment,
  putProposal,
} from '../../../../dev/fixtures/workers';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const { agency } = server;

test('the agency sending everything a second time changes nothing and notifies nobody', async () => {
  server.clock.set('2027-01-02T09:00:00Z');
  const worker = await server.signUpWorker({ phone: '06 39 98 12 34' });
  const { workerRef, email, profile } = worker;
  const params = { workerRef };
  await worker.call(notificationRoutes.setToggles, { body: { sms: true } });
  const leave = await worker.call(leaveRoutes.request, {
    body: { type: 'paid', from: '2027-05-01', to: '2027-05-05' },
  });

  async function sendEverything() {
    const respondBy = '2027-01-03T12:00:00+01:00';
    await agency.call(agencyWorkerRoutes.put, {
      params,
      body: { firstName: 'Awa', lastName: 'Diallo', advanceCeilingCents: 100 },
    });
    await agency.call(agencyWorkerRoutes.link, { params, body: { profileId: profile.id, email } });
    await putAssignment(server, workerRef, { ref: 'dropped' });
    await agency.call(agencyAssignmentRoutes.cancel, { params: { workerRef, ref: 'dropped' } });
    await putProposal(server, workerRef, { ref: 'dropped', respondBy });
    await agency.call(agencyProposalRoutes.cancel, { params: { workerRef, ref: 'dropped' } });
    await agency.call(agencyLeaveRoutes.decide, { params: leave, body: { status: 'approved' } });
    return {
      assignment: await putAssignment(server, workerRef, {
        ref: 'kept',
        checklist: [{ label: 'Badge' }],
      }),
      proposal: await putProposal(server, workerRef, { ref: 'kept', respondBy }),
    };
  }

  async function everything() {
    await server.settle();
    return {
      worker: await agency.call(agencyWorkerRoutes.read, { params }),
      assignments: await agency.call(agencyAssignmentRoutes.listForWorker, { params }),
      proposals: await agency.call(agencyProposalRoutes.listForWorker, { params }),
      leave: await agency.call(agencyLeaveRoutes.list),
      events: await eventsAbout(server, workerRef),
      inbox: await inboxTitles(worker),
      mails: server.mails.length,
      texts: server.texts.length,
    };
  }

  const { assignment, proposal } = await sendEverything();
  await worker.call(assignmentRoutes.tick, {
    params: assignment,
    body: { label: 'Badge', done: true },
  });
  await worker.call(proposalRoutes.accept, { params: proposal, body: {} });
  const before = await everything();
  expect(before).toMatchObject({ inbox: { length: 7 }, texts: 2 });

  server.clock.advance(HOUR_MS);
  await sendEverything();
  expect(await everything()).toEqual(before);
});
