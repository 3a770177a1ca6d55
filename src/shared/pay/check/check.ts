import { groupBy } from '../../lists';
import { centsOf } from '../../work/wages/calculation';
import type { Account } from '../account/account';
import { onLine, unpaidOf, type Entry } from '../account/entries';
import { rankOfRun } from '../account/runs';
import type { Settlement } from '../account/settlement';
import { figuresBy, isAllowance, totalCentsOf, type PayFigures } from '../salaries/payLines';
import type { Note, SalaryCheck } from './figures';
import { notesOf } from './notes';

/** What the account says of each salary, by its id, earliest first. */
export function checksOf({ settlements }: Account): Map<string, SalaryCheck> {
  const runs = settlements.map(({ run }) => run);
  const notDue = settlements.at(-1)?.payable.filter(({ line }) => isAllowance(line)) ?? [];
  const held = groupBy(notDue, ({ engagement }) => rankOfRun(runs, engagement.to));

  const checks = new Map<string, SalaryCheck>();
  for (const [rank, settlement] of settlements.entries()) {
    const check = checkOf(settlement, held.get(rank) ?? []);
    const { salaries, latest } = settlement.run;
    for (const { id } of salaries)
      checks.set(id, id === latest.id ? check : besides(check, latest.id));
  }
  return checks;
}

function checkOf(settlement: Settlement, held: readonly Entry[]): SalaryCheck {
  const { run, due, expected, spare, backPayCents, prepaidCents } = settlement;
  const missing = missingOf(settlement);
  const notes = notesOf(settlement, held);
  const brought = due.filter(({ line, date }) => date < run.from && !isAllowance(line));
  return {
    verdict: verdictOf(settlement, missing, notes),
    summaries: run.salaries.length,
    shownOn: null,
    expected,
    paid: run.paid,
    missing,
    shortfallCents: totalCentsOf(missing),
    notes,
    uncheckedMinutes: spare.minutes,
    uncheckedCents: spare.minutes && Math.max(0, spare.grossCents),
    backPayCents,
    broughtForwardCents: centsOf(brought) - prepaidCents,
    deferredCents: centsOf(run.wait.entries),
    setAsideCents: settlement.setAsideCents,
  };
}

export function missingOf({ due, shortLines, missingMinutes }: Settlement): PayFigures {
  const missing = figuresBy((name) =>
    name !== 'minutes' && shortLines.has(name) ? unpaidOf(onLine(due, name)) : 0,
  );
  return { ...missing, minutes: missing.grossCents && missingMinutes };
}

function verdictOf(
  { shortLines, spare }: Settlement,
  missing: PayFigures,
  notes: readonly Note[],
): SalaryCheck['verdict'] {
  if (totalCentsOf(missing) > 0) return 'short';
  if (shortLines.size > 0) return 'madeUp';
  const inDoubt = notes.some(({ code }) => code !== 'allowance_waiting');
  return inDoubt || spare.minutes > 0 ? 'partial' : 'right';
}

/** Of summaries that are judged together, one shows what was found, so that no euro shows twice. */
function besides(check: SalaryCheck, shownOn: string): SalaryCheck {
  const hasFindings =
    check.shortfallCents > 0 || check.notes.length > 0 || check.uncheckedMinutes > 0;
  if (!hasFindings) return check;
  return {
    ...check,
    verdict: check.verdict === 'short' ? 'partial' : check.verdict,
    shownOn,
    missing: figuresBy(() => 0),
    shortfallCents: 0,
    notes: [],
    uncheckedMinutes: 0,
    uncheckedCents: 0,
  };
}
