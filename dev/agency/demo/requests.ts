import { fileRoutes } from '@shared/identity/files/routes';
import type { Advance } from '@shared/pay/advances/advance';
import { agencyAdvanceRoutes } from '@shared/pay/advances/agencyRoutes';
import { advanceRoutes } from '@shared/pay/advances/routes';
import { agencyDay, shiftDay, type Day, type DayRange } from '@shared/time';
import { agencyLeaveRoutes } from '@shared/work/leave/agencyRoutes';
import type { LeaveRequest, LeaveType } from '@shared/work/leave/leave';
import { leaveRoutes } from '@shared/work/leave/routes';
import { everyItem } from '../../client';
import { DECISIONS, type DecisionOn } from '../decisions';
import { paper } from '../papers';
import type { Employee, Story } from './story';

/** The agency answers on the next day. */
export function askAdvance(
  { agency, on }: Story,
  worker: Employee,
  day: Day,
  amountCents: number,
  decision: DecisionOn<'advance'>,
): void {
  let advance: Advance;
  on(day, '15:05', async () => {
    const held = await everyItem(worker, advanceRoutes.list);
    advance =
      held.find(({ createdAt }) => agencyDay(createdAt) === day) ??
      (await worker.call(advanceRoutes.request, { body: { amountCents } }));
  });
  on(shiftDay(day, 1), '11:00', async () => {
    const body = DECISIONS.advance[decision];
    worker.books.advances.push(
      await agency.call(agencyAdvanceRoutes.decide, { params: advance, body }),
    );
  });
}

/** The agency approves it on the next day. */
export function askLeave(
  { agency, on }: Story,
  worker: Employee,
  day: Day,
  wanted: DayRange & { type: LeaveType },
): void {
  async function sickNote(): Promise<string> {
    const file = await paper('Avis d’arrêt de travail', day, [
      { style: 'subtitle', text: 'Volet 3, à adresser à l’employeur' },
    ]);
    return (await worker.call(fileRoutes.upload, { query: { purpose: 'leave' }, file })).storageKey;
  }

  let leave: LeaveRequest;
  on(day, '16:20', async () => {
    const held = await everyItem(worker, leaveRoutes.list);
    leave =
      held.find(({ from }) => from === wanted.from) ??
      (await worker.call(leaveRoutes.request, {
        body: { ...wanted, attachmentKey: wanted.type === 'sick' ? await sickNote() : null },
      }));
  });
  on(shiftDay(day, 1), '09:45', () =>
    agency.call(agencyLeaveRoutes.decide, { params: leave, body: DECISIONS.leave.Approve }),
  );
}
