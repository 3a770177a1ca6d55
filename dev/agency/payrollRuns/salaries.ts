import { agencySalaryRoutes } from '@shared/pay/salaries/agencyRoutes';
import { agencyDay, monthOf, type Month } from '@shared/time';
import { agencyVaultRoutes } from '@shared/work/vault/agencyRoutes';
import { everyItem } from '../../client';
import { readBooks, type Books } from '../books';
import { sendPayslip } from '../papers';
import { payFor, sendSalary } from '../payroll';
import { format, newRef, workerRun } from './run';

const FORGOTTEN_MINUTES = 135;

/** A month stays listed until it has the right salary and a payslip. */
export const salariesRun = workerRun('Salaries', async ({ agency }, worker) => {
  const books = await readBooks(agency, worker);
  const salaries = await everyItem(agency, agencySalaryRoutes.listForWorker, worker);
  const vault = await everyItem(agency, agencyVaultRoutes.listForWorker, worker);
  const dates = books.statements.flatMap(({ days }) => days.map(({ date }) => date));
  const choices = books.allowances.flatMap(({ decidedAt }) => decidedAt ?? []).map(agencyDay);
  const periods = new Set([...dates, ...choices].sort().map(monthOf));

  return [...periods].flatMap((period) => {
    const right = payFor(books, period);
    const short = payFor(forgettingHours(books, period), period);
    const sent = salaries.find((salary) => salary.period === period);
    const isRight = sent?.netCents === right.salary.netCents;
    const hasPayslip = vault.some((item) => item.kind === 'payslip' && item.period === period);
    if (right.totalGrossCents === 0 || (isRight && hasPayslip)) return [];

    const slip = sent?.netCents === short.salary.netCents ? short : right;
    const state = sent ? `${format.money(sent.netCents)} sent` : 'not sent';
    return {
      id: period,
      label: `${format.month(period)}, ${format.money(right.salary.netCents)} net · ${state}`,
      actions: {
        ...(!isRight && { 'Pay right': () => sendSalary(agency, worker, right) }),
        ...(slip !== short && { 'Pay short': () => sendSalary(agency, worker, short) }),
        'Send a payslip': () => sendPayslip(agency, worker, slip, newRef('B')),
      },
    };
  });
});

function forgettingHours(books: Books, period: Month): Books {
  const statements = structuredClone(books.statements);
  const day = statements
    .flatMap(({ days }) => days)
    .find(({ date, minutes }) => monthOf(date) === period && minutes > FORGOTTEN_MINUTES);
  if (day) day.minutes -= FORGOTTEN_MINUTES;
  return { ...books, statements };
}
