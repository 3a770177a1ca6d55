import { decodeHTML } from 'entities';
import { expect, test } from 'vitest';
import type { Route } from '@shared/api/route';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { agencyOfferRoutes } from '@shared/hiring/postings/agencyRoutes';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { advanceRoutes } from '@shared/pay/advances/routes';
import { allowanceRoutes } from '@shared/pay/allowances/routes';
import { payRoutes } from '@shared/pay/check/routes';
import { salaryRoutes } from '@shared/pay/check/salaryRoutes';
import { savingsRoutes } from '@shared/pay/savings/routes';
import { statementRoutes } from '@shared/pay/statements/routes';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { contractRoutes } from '@shared/work/contracts/routes';
import { leaveRoutes } from '@shared/work/leave/routes';
import { proposalRoutes } from '@shared/work/proposals/routes';
import { vaultRoutes } from '@shared/work/vault/routes';
import { workerRoutes } from '@shared/work/workers/routes';
import { serverForSuite } from '../../test/support/suite';
import { DESKS } from '../agency/desks';
import { everyItem } from '../client';
import { applyTo } from '../fixtures/applications';
import { addDocument } from '../fixtures/files';
import { buildConsole } from '.';

const server = await serverForSuite();
const pages = buildConsole(DESKS, server, []);
const [shown, pressed] = [new Set<string>(), new Set<string>()];

/** Presses the first button named "Desk: Button", and gives what the console says. */
async function press(name: string) {
  const { body } = await pages.inject('/');
  const buttons = [...body.matchAll(/formaction="(.+?)"/g)].map(([, target]) => {
    const url = decodeHTML(target!);
    const query = new URLSearchParams(url.split('?')[1]);
    return { url, name: `${query.get('desk')}: ${query.get('action')}` };
  });
  for (const button of buttons) shown.add(button.name);
  expect(buttons.map((button) => button.name)).toContain(name);
  pressed.add(name);

  const { url } = buttons.find((button) => button.name === name)!;
  const { headers } = await pages.inject({ method: 'POST', url });
  return new URL(headers.location!, server.url).searchParams.get('said')!.replace(/^.*?: /, '');
}

test('every button does what it says, from an offer to a corrected salary', async () => {
  server.clock.set('2031-03-03T09:00:00.000Z');
  const user = await server.signUp();
  const first = async <R extends Route>(route: R) => (await everyItem(user, route))[0]!;
  async function expectAfter(button: string, route: Route, item: object) {
    expect(await press(button)).toBe('done');
    expect(await everyItem(user, route)).toContainEqual(expect.objectContaining(item));
  }

  async function apply() {
    await press('Offers: Publish');
    await applyTo(user, (await everyItem(server.agency, agencyOfferRoutes.list)).at(-1)!.id);
  }
  await apply();
  await expectAfter('Applications: Reject', applicationRoutes.list, { status: 'rejected' });
  await apply();
  await expectAfter('Applications: View', applicationRoutes.list, { status: 'viewed' });
  await expectAfter('Applications: Invite', applicationRoutes.list, { status: 'interview' });
  await expectAfter('Applications: Hire', applicationRoutes.list, { status: 'hired' });

  for (const type of ['identity', 'bank'] as const) await addDocument(user, { type });
  await expectAfter('Documents: Validate', documentRoutes.list, { status: 'validated' });
  await expectAfter('Documents: Reject', documentRoutes.list, { status: 'rejected' });

  async function link(button: string) {
    const [, code, firstName, lastName] = /^(\S+), .* named (\S+) (.+)$/.exec(await press(button));
    await user.call(accountRoutes.update, { body: { firstName, lastName } });
    return user.call(workerRoutes.link, { body: { code } });
  }
  await link('Workers: Add, with a link code');
  await press('Workers: Unlink');
  expect(await user.call(accountRoutes.read)).toMatchObject({ role: 'candidate' });
  expect(await link('Workers: Get a link code')).toMatchObject({ role: 'worker' });

  await user.call(advanceRoutes.request, { body: { amountCents: 300_00 } });
  await expectAfter('Advances: Refuse', advanceRoutes.list, { status: 'refused' });
  await user.call(advanceRoutes.request, { body: { amountCents: 100_00 } });
  await expectAfter('Advances: Approve', advanceRoutes.list, { status: 'approved' });
  await expectAfter('Advances: Pay', advanceRoutes.list, { status: 'paid' });

  for (const day of ['2031-05-02', '2031-05-09']) {
    await user.call(leaveRoutes.request, { body: { type: 'paid', from: day, to: day } });
  }
  await expectAfter('Leave: Refuse', leaveRoutes.list, { status: 'refused' });
  await expectAfter('Leave: Approve', leaveRoutes.list, { status: 'approved' });
  await expectAfter('Leave: Cancel', leaveRoutes.list, { status: 'cancelled' });

  async function acceptProposal() {
    await press('Proposals: Propose');
    const proposals = await everyItem(user, proposalRoutes.list);
    const params = proposals.find(({ status }) => status === 'pending')!;
    await user.call(proposalRoutes.accept, { params, body: {} });
  }
  await press('Proposals: Propose');
  await expectAfter('Proposals: Cancel', proposalRoutes.list, { status: 'cancelled' });
  await acceptProposal();
  await press('Proposals: Confirm at a lower rate');
  await press('Assignments: Send a contract');
  const contract = await user.call(contractRoutes.read, {
    params: await first(contractRoutes.list),
  });
  expect(contract.differences).toHaveLength(1);
  const cancelledAt = expect.any(String);
  await expectAfter('Assignments: Cancel', assignmentRoutes.list, { cancelledAt });
  expect(await everyItem(user, contractRoutes.list)).toEqual([]);
  await acceptProposal();
  await expectAfter('Proposals: Confirm', assignmentRoutes.list, { cancelledAt: null });

  await expectAfter('Statements: Send the statement', statementRoutes.list, { version: 1 });
  const dispute = {
    params: await first(statementRoutes.list),
    body: { version: 1, days: [{ date: '2031-03-05', minutes: 570 }], comment: 'Inventaire' },
  };
  await user.call(statementRoutes.dispute, dispute);
  await expectAfter('Statements: Turn down', statementRoutes.list, { status: 'toSign' });
  await user.call(statementRoutes.dispute, dispute);
  const days = expect.arrayContaining(dispute.body.days);
  await expectAfter('Statements: Correct', statementRoutes.list, { version: 2, days });

  const judged = (verdict: string) => ({ check: expect.objectContaining({ verdict }) });
  await expectAfter('Salaries: Pay short', salaryRoutes.list, judged('short'));
  const salaryId = (await first(salaryRoutes.list)).id;
  await user.call(payRoutes.sendQuery, { body: { salaryId, message: '<b>2 h 15</b> en moins' } });
  expect((await pages.inject('/')).body).toContain('&lt;b&gt;2 h 15');
  await expectAfter('Pay queries: Answer', payRoutes.listQueries, { status: 'answered' });
  await expectAfter('Salaries: Pay right', salaryRoutes.list, judged('right'));
  await expectAfter('Salaries: Send a payslip', vaultRoutes.list, { period: '2031-03' });

  const desk = 'Allowances and savings';
  await expectAfter(`${desk}: Send the allowance`, allowanceRoutes.list, { choice: 'pending' });
  await expectAfter(`${desk}: Add the movement`, savingsRoutes.list, { amountCents: 91_00 });
  await expectAfter(`${desk}: Reverse`, savingsRoutes.list, { amountCents: -91_00 });

  expect(pressed).toEqual(shown);
}, 180_000);
