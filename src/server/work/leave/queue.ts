import { and, eq, ne } from 'drizzle-orm';
import type { Translated } from '@shared/language';
import type { LeaveType } from '@shared/work/leave/leave';
import { refusing } from '../../identity/queue/choices';
import { defineQueueKind } from '../../identity/queue/kind';
import { assignmentsDuring } from '../assignments/find';
import { decideLeave } from './agency';
import { leaveRequests } from './tables';

export const LEAVE_NAMES: Record<LeaveType, Translated> = {
  paid: { fr: 'Congés payés', en: 'Paid leave' },
  sick: { fr: 'Arrêt maladie', en: 'Sick leave' },
  other: { fr: 'Autre absence', en: 'Other absence' },
};

const leave = defineQueueKind({
  name: 'leave',
  title: { fr: 'Absence', en: 'Leave' },
  role: 'recruiter',
  rank: 'normal',
  table: leaveRequests,
  waiting: () => and(eq(leaveRequests.status, 'pending'), ne(leaveRequests.type, 'sick')),
  since: leaveRequests.createdAt,
  sender: { workerRef: leaveRequests.workerRef },
  async describe({ id, workerRef, type, from, to, attachmentKey }, { range }, reader) {
    const missed = (await assignmentsDuring(reader, workerRef, { from, to })).map(
      ({ title, client }) => `${title}, ${client}`,
    );
    return {
      summary: range({ from, to }),
      facts: [
        ['Type', LEAVE_NAMES[type]],
        [{ fr: 'Mission à ces dates', en: 'Assignment on those days' }, missed.join('\n')],
      ],
      fileKey: attachmentKey,
      choices: [
        {
          name: 'approve',
          label: { fr: 'Accepter', en: 'Approve' },
          decide: (ctx) => decideLeave(ctx, id, { status: 'approved' }),
        },
        refusing((ctx, reason) => decideLeave(ctx, id, { status: 'refused', reason })),
      ],
    };
  },
});

export const leaveQueue = [
  leave,
  defineQueueKind({
    ...leave,
    name: 'sick-leave',
    title: LEAVE_NAMES.sick,
    role: 'payroll',
    rank: 'urgent',
    waiting: () => and(eq(leaveRequests.status, 'pending'), eq(leaveRequests.type, 'sick')),
  }),
];
