import { agencyApplicationRoutes } from '@shared/hiring/applications/agencyRoutes';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import { fileRoutes } from '@shared/identity/files/routes';
import { agencyMessageRoutes } from '@shared/messages/agencyRoutes';
import { messageRoutes } from '@shared/messages/routes';
import { withdrawalRoutes } from '@shared/pay/withdrawals/routes';
import type { UploadPurpose } from '@shared/platform/files/file';
import { DEFAULT_TIME_ZONE, instantAt, mondayOf, shiftDay, type Day } from '@shared/time';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { agencyIncidentRoutes } from '@shared/work/incidents/agencyRoutes';
import { incidentRoutes } from '@shared/work/incidents/routes';
import { everyItem } from '../../client';
import { paper } from '../papers';
import type { Employee, Person, Story } from './story';

/** A small accident, a message that follows from it, and a withdrawal that still waits. */
export function workerContacts({ agency, on, today }: Story, worker: Employee): void {
  const day: Day = shiftDay(mondayOf(today), -6);

  async function upload(purpose: UploadPurpose, title: string): Promise<string> {
    const file = await paper(title, day, []);
    return (await worker.call(fileRoutes.upload, { query: { purpose }, file })).storageKey;
  }

  on(day, '14:10', async (now) => {
    if ((await worker.call(incidentRoutes.list)).items.length > 0) return;
    const assignments = await everyItem(worker, assignmentRoutes.list);
    const { id: assignmentId } = assignments.find(
      ({ startAt, endAt }) => startAt < now && day <= endAt,
    )!;
    const params = await worker.call(incidentRoutes.report, {
      body: {
        kind: 'accident',
        assignmentId,
        occurredAt: instantAt(DEFAULT_TIME_ZONE, day, '11:40'),
        text: 'Je me suis coupé la main sur un feuillard, au quai 4. Soigné à l’infirmerie.',
        witness: 'Sofiane, chef de quai',
      },
    });
    const storageKey = await upload('accident', 'Registre de l’infirmerie');
    await worker.call(incidentRoutes.addPhoto, { params, body: { storageKey } });
    await agency.call(agencyIncidentRoutes.decide, {
      params,
      body: { status: 'seen', reason: 'La déclaration est faite. Prenez soin de vous.' },
    });
  });

  on(day, '17:25', async () => {
    if ((await worker.call(messageRoutes.list)).items.length > 0) return;
    const [accident] = (await worker.call(incidentRoutes.list)).items;
    await worker.call(messageRoutes.send, {
      body: {
        text: 'Bonjour, j’ai racheté des gants. Pouvez-vous me les rembourser ?',
        attachmentKey: await upload('message', 'Ticket de caisse'),
        about: { kind: 'assignment', id: accident!.assignmentId },
      },
    });
  });
  on(shiftDay(day, 1), '09:15', async () => {
    const params = (await everyItem(worker, messageRoutes.list)).at(-1)!;
    const answer = 'Bonjour Karim, oui. Passez à l’agence, une paire neuve vous attend aussi.';
    await agency.call(agencyMessageRoutes.answer, { params, body: { answer } });
  });

  on(shiftDay(today, -1), '18:40', async () => {
    const { items, availableCents } = await worker.call(withdrawalRoutes.list);
    if (items.length > 0) return;
    await worker.call(withdrawalRoutes.request, {
      body: { amountCents: Math.min(availableCents, 100_00) },
    });
  });
}

/** The agency gives a time to the interview that it had offered. */
export function setInterview({ agency, on, today }: Story, candidate: Person): void {
  on(shiftDay(today, -1), '08:50', async () => {
    const { items } = await candidate.call(applicationRoutes.list);
    const params = items.find(({ status, interview }) => status === 'interview' && !interview);
    if (!params) return;
    const interview = {
      at: instantAt(DEFAULT_TIME_ZONE, shiftDay(mondayOf(today), 8), '10:30'),
      address: '12 rue de l’Exemple, 69007 Lyon',
      contact: 'Mme Roux',
      bring: 'Pièce d’identité, qualification de soudage',
    };
    await agency.call(agencyApplicationRoutes.decide, {
      params,
      body: { status: 'interview', interview },
    });
  });
}
