import { actsAs } from '@shared/identity/staff/role';
import { dayIn } from '@shared/time';
import { assignmentStage } from '@shared/work/assignments/schedule';
import { proposalStatusAt } from '@shared/work/proposals/proposal';
import { minutesOf } from '@shared/work/wages/calculation';
import { statements } from '../../pay/statements/tables';
import { assignments } from '../../work/assignments/tables';
import { availability } from '../../work/availability/tables';
import { contracts } from '../../work/contracts/tables';
import { LEAVE_NAMES } from '../../work/leave/queue';
import { leaveRequests } from '../../work/leave/tables';
import { proposals } from '../../work/proposals/tables';
import {
  ASSIGNMENT_STANDINGS,
  CONTRACT_STANDINGS,
  LEAVE_STANDINGS,
  PROPOSAL_STANDINGS,
  STATEMENT_STANDINGS,
} from '../kit/standings';
import { WORDS } from '../kit/words';
import { attachContractAction, withdrawContractAction } from '../signing/contracts';
import { remindAction } from '../signing/reminders';
import { endAssignmentAction } from './assignments';
import { defineShelf } from './shelf';

export const WORK_SHELVES = [
  defineShelf({
    name: 'assignments',
    title: { fr: 'Missions', en: 'Assignments' },
    role: 'recruiter',
    table: assignments,
    owner: ['workerRef', assignments.workerRef],
    latestBy: assignments.startAt,
    columns: ({ format: { range, money, timeZone }, now }) => [
      [WORDS.assignment, ({ title, client }) => `${title}, ${client}`],
      [WORDS.reference, ({ ref }) => ref],
      ['Dates', ({ startAt, endAt }) => range({ from: dayIn(timeZone, startAt), to: endAt })],
      [WORDS.hourlyRate, ({ hourlyRateCents }) => money(hourlyRateCents)],
      [
        WORDS.status,
        (assignment) => ASSIGNMENT_STANDINGS[assignmentStage(assignment, timeZone, now)],
      ],
    ],
    actions(ctx, assignment) {
      const stage = assignmentStage(assignment, ctx.format.timeZone, ctx.now);
      if (stage === 'cancelled') return null;
      return [
        attachContractAction(ctx, assignment),
        stage === 'ended' ? null : endAssignmentAction(ctx, assignment),
      ];
    },
  }),
  defineShelf({
    name: 'contracts',
    title: { fr: 'Contrats', en: 'Contracts' },
    role: 'recruiter',
    table: contracts,
    owner: ['workerRef', contracts.workerRef],
    latestBy: contracts.createdAt,
    columns: ({ format }) => [
      [WORDS.assignment, ({ terms, title }) => [terms.title, title].filter(Boolean).join(', ')],
      [WORDS.reference, ({ ref }) => ref],
      [WORDS.sentOn, ({ createdAt }) => format.date(createdAt)],
      [WORDS.status, ({ status }) => CONTRACT_STANDINGS[status]],
    ],
    file: ({ pdfKey, ref }) => ({
      key: pdfKey,
      name: { fr: `Contrat ${ref}`, en: `Contract ${ref}` },
    }),
    actions: (ctx, contract) =>
      contract.status === 'toSign'
        ? [remindAction(ctx, 'contracts', contract), withdrawContractAction(ctx, contract)]
        : null,
  }),
  defineShelf({
    name: 'proposals',
    title: { fr: 'Propositions', en: 'Proposals' },
    role: 'recruiter',
    table: proposals,
    owner: ['workerRef', proposals.workerRef],
    latestBy: proposals.respondBy,
    columns: ({ format, now }) => [
      [WORDS.assignment, ({ title, client }) => `${title}, ${client}`],
      [WORDS.firstDay, ({ startDate }) => format.date(startDate)],
      [WORDS.status, (proposal) => PROPOSAL_STANDINGS[proposalStatusAt(proposal, now)]],
      [WORDS.reason, ({ declineReason }) => declineReason],
    ],
  }),
  defineShelf({
    name: 'availability',
    title: { fr: 'Disponibilités', en: 'Availability' },
    role: 'recruiter',
    table: availability,
    owner: ['workerRef', availability.workerRef],
    latestBy: availability.to,
    columns: ({ format }) => [
      ['Dates', format.range],
      [
        WORDS.status,
        ({ kind }) =>
          kind === 'available'
            ? [{ fr: 'Disponible', en: 'Available' }, 'good']
            : [{ fr: 'Indisponible', en: 'Unavailable' }, 'quiet'],
      ],
    ],
  }),
  defineShelf({
    name: 'leave',
    title: { fr: 'Absences', en: 'Leave' },
    role: 'recruiter',
    table: leaveRequests,
    owner: ['workerRef', leaveRequests.workerRef],
    latestBy: leaveRequests.to,
    columns: ({ format, staff }) => [
      ['Dates', format.range],
      // A recruiter needs the dates, and not to know that it is an illness.
      [
        'Type',
        ({ type }) => LEAVE_NAMES[type === 'sick' && !actsAs(staff, 'payroll') ? 'other' : type],
      ],
      [WORDS.status, ({ status }) => LEAVE_STANDINGS[status]],
    ],
    file: ({ attachmentKey, type }) => ({
      key: attachmentKey,
      name: LEAVE_NAMES[type],
      role: type === 'sick' ? 'payroll' : undefined,
    }),
  }),
  defineShelf({
    name: 'statements',
    title: WORDS.statements,
    role: 'recruiter',
    table: statements,
    owner: ['workerRef', statements.workerRef],
    latestBy: statements.weekStart,
    columns: ({ format }) => [
      [WORDS.weekOf, ({ weekStart }) => format.date(weekStart)],
      [WORDS.assignment, ({ assignmentRef }) => assignmentRef],
      [WORDS.hours, ({ days }) => format.duration(minutesOf(days))],
      [WORDS.status, ({ status }) => STATEMENT_STANDINGS[status]],
    ],
    actions: (ctx, statement) =>
      statement.status === 'toSign' ? remindAction(ctx, 'statements', statement) : null,
  }),
];
