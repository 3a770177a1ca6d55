import { decodeHTML } from 'entities';
import { expect, test } from 'vitest';
import type { Route } from '@shared/api/route';
import { allowanceRoutes } from '@shared/pay/allowances/routes';
import { salaryRoutes } from '@shared/pay/check/salaryRoutes';
import { savingsRoutes } from '@shared/pay/savings/routes';
import { statementRoutes } from '@shared/pay/statements/routes';
import { vaultRoutes } from '@shared/work/vault/routes';
import { serverForSuite } from '../../test/support/suite';
import { PAYROLL_RUNS } from '../agency/payrollRuns';
import { everyItem } from '../client';
import { putAssignment } from '../fixtures/workers';
import { buildConsole } from '.';

const server = await serverForSuite();
const pages = buildConsole(PAYROLL_RUNS, server, []);
const [shown, pressed] = [new Set<string>(), new Set<string>()];

/** Presses the first button named "Run: Button", and gives what the console says. */
async function press(name: string) {
  const { body } = await pages.inject('/');
  const buttons = [...body.matchAll(/formaction="(.+?)"/g)].map(([, target]) => {
    const url = decodeHTML(target!);
    const query = new URLSearchParams(url.split('?')[1]);
    return { url, name: `${query.get('run')}: ${query.get('action')}` };
  });
  for (const button of buttons) shown.add(button.name);
  expect(buttons.map((button) => button.name)).toContain(name);
  pressed.add(name);

  const { url } = buttons.find((button) => button.name === name)!;
  const { headers } = await pages.inject({ method: 'POST', url });
  return new URL(headers.location!, server.url).searchParams.get('said')!.replace(/^.*?: /, '');
}

test('every button does what it says, from a statement to a corrected salary', async () => {
  server.clock.set('2031-03-03T09:00:00.000Z');
  const user = await server.signUpWorker({ lastName: '<b>Durand</b>' });
  await putAssignment(server, user.workerRef, {
    startAt: '2031-03-03T07:00:00.000Z',
    endAt: '2031-03-21',
  });
  async function expectAfter(button: string, route: Route, item: object) {
    expect(await press(button)).toBe('done');
    expect(await everyItem(user, route)).toContainEqual(expect.objectContaining(item));
  }

  await expectAfter('Statements: Send the statement', statementRoutes.list, { version: 1 });
  expect((await pages.inject('/')).body).toContain('&lt;b&gt;Durand');

  const judged = (verdict: string) => ({ check: expect.objectContaining({ verdict }) });
  await expectAfter('Salaries: Pay short', salaryRoutes.list, judged('short'));
  await expectAfter('Salaries: Pay right', salaryRoutes.list, judged('right'));
  await expectAfter('Salaries: Send a payslip', vaultRoutes.list, { period: '2031-03' });

  const run = 'Allowances and savings';
  await expectAfter(`${run}: Send the allowance`, allowanceRoutes.list, { choice: 'pending' });
  await expectAfter(`${run}: Add the movement`, savingsRoutes.list, { amountCents: 91_00 });
  await expectAfter(`${run}: Reverse`, savingsRoutes.list, { amountCents: -91_00 });

  expect(pressed).toEqual(shown);
}, 180_000);
