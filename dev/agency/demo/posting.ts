import { formatFor } from '@shared/format';
import { allowanceRoutes } from '@shared/pay/allowances/routes';
import { agencyStatementRoutes } from '@shared/pay/statements/agencyRoutes';
import { statementRoutes } from '@shared/pay/statements/routes';
import type { Statement } from '@shared/pay/statements/statement';
import { daysFromTo, mondayOf, shiftDay } from '@shared/time';
import { agencyAssignmentRoutes } from '@shared/work/assignments/agencyRoutes';
import type { Assignment } from '@shared/work/assignments/assignment';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import type { Contract } from '@shared/work/contracts/contract';
import { contractRoutes } from '@shared/work/contracts/routes';
import { agencyProposalRoutes } from '@shared/work/proposals/agencyRoutes';
import type { Proposal } from '@shared/work/proposals/proposal';
import { proposalRoutes } from '@shared/work/proposals/routes';
import { sendContract } from '../papers';
import { sendAllowance, wagesOf } from '../payroll';
import { assignmentConfirming, MEAL, proposalAt } from '../sites';
import { RENEWAL_RANK, workedIn, type Posting } from './career';
import { askAdvance, askLeave } from './requests';
import type { Employee, Story } from './story';

/** One assignment, from its proposal to its allowance, as far as it has got by today. */
export function postingStory(story: Story, karim: Employee, posting: Posting): void {
  const { rank, from, sickLeave } = posting;
  hire(story, karim, posting);
  stateWeeks(story, karim, posting);
  if (rank !== RENEWAL_RANK + 1) offerAllowance(story, karim, posting);
  askAdvance(story, karim, shiftDay(from, 15), 150_00 + 50_00 * (rank % 3), 'Pay');
  if (rank === 2) askAdvance(story, karim, shiftDay(from, 1), 300_00, 'Refuse');
  if (sickLeave) askLeave(story, karim, sickLeave.from, { type: 'sick', ...sickLeave });
}

function assignmentRefOf({ from }: Posting): string {
  return `M-${from}`;
}

function hire({ agency, today, on }: Story, karim: Employee, posting: Posting): void {
  const { site, from, hourlyRateCents } = posting;
  const { workerRef } = karim.record;
  const isNext = from > today;
  const proposedOn = isNext ? shiftDay(today, -3) : shiftDay(from, -6);
  const contractedOn = shiftDay(proposedOn, 2);
  let proposal: Proposal;
  let assignment: Assignment;
  let contract: Contract;

  on(proposedOn, '10:10', async () => {
    proposal = await agency.call(agencyProposalRoutes.put, {
      params: { workerRef, ref: `P-${from}` },
      body: {
        ...proposalAt(site, posting, shiftDay(proposedOn, 1)),
        hourlyRateCents,
        // The next one's hours are left for the developer to give.
        ...(isNext && { shifts: [] }),
      },
    });
  });
  on(proposedOn, '14:25', async () => {
    if (proposal.status !== 'pending') return;
    await karim.call(proposalRoutes.accept, { params: proposal, body: {} });
  });
  on(contractedOn, '11:30', async () => {
    assignment = await agency.call(agencyAssignmentRoutes.put, {
      params: { workerRef, ref: assignmentRefOf(posting) },
      body: {
        ...assignmentConfirming(proposal),
        renews: posting.renews && assignmentRefOf(posting.renews),
      },
    });
    karim.books.assignments.push(assignment);
    contract = await sendContract(agency, karim.record, assignment, { ref: `C-${from}` });
  });
  on(contractedOn, '17:50', async () => {
    for (const { label } of assignment.checklist.slice(0, isNext ? 1 : undefined)) {
      await karim.call(assignmentRoutes.tick, { params: assignment, body: { label, done: true } });
    }
    if (isNext || contract.status !== 'toSign') return;
    await karim.call(contractRoutes.open, { params: contract, body: {} });
    await karim.call(contractRoutes.requestCode, { params: contract });
    const body = { code: await karim.nextCode() };
    await karim.call(contractRoutes.sign, { params: contract, body });
  });
}

/** Every week before this one has its statement, and all but the last are signed. */
function stateWeeks({ agency, today, on }: Story, karim: Employee, posting: Posting): void {
  const lastWeek = shiftDay(mondayOf(today), -7);
  const mondays = new Set(daysFromTo(posting.from, posting.to).map(mondayOf));
  for (const weekStart of [...mondays].filter((monday) => monday <= lastWeek)) {
    let statement: Statement;
    on(shiftDay(weekStart, 4), '17:00', async () => {
      const ref = formatFor('fr').pattern(weekStart, "'R'-RRRR-'S'II");
      const days = workedIn(posting, weekStart, today);
      const meals = days.filter(({ minutes }) => minutes > 0).length;
      const extras = posting.site.premiums.flatMap((premium) =>
        premium === MEAL ? { ...MEAL, cents: meals * MEAL.cents } : [],
      );
      statement = await agency.call(agencyStatementRoutes.put, {
        params: { workerRef: karim.record.workerRef, ref },
        body: { assignmentRef: assignmentRefOf(posting), weekStart, days, extras },
      });
      karim.books.statements.push(statement);
    });
    on(shiftDay(weekStart, 5), '10:40', async () => {
      if (weekStart === lastWeek) return;
      const body = { version: statement.version };
      await karim.call(statementRoutes.sign, { params: statement, body });
    });
  }
}

/** The latest one is left for the developer to place. */
function offerAllowance({ agency, on }: Story, karim: Employee, posting: Posting): void {
  const { rank, to } = posting;
  const { books } = karim;
  const assignmentRef = assignmentRefOf(posting);
  on(to, '17:30', async () => {
    const assignment = books.assignments.find(({ ref }) => ref === assignmentRef)!;
    const offered = await sendAllowance(agency, wagesOf(books, assignment));
    const body = { choice: rank % 2 === 0 ? 'savings' : 'payout' } as const;
    books.allowances.push(
      rank > 1 && offered.choice === 'pending'
        ? await karim.call(allowanceRoutes.choose, { params: offered, body })
        : offered,
    );
  });
}
