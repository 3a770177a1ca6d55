import { agencyPayQueryRoutes } from '@shared/pay/check/agencyRoutes';
import { agencyDisputeRoutes } from '@shared/pay/statements/agencyRoutes';
import { workerOnAssignment } from '../../dev/fixtures/pay';
import { expect, test } from '../support/journey';

const THURSDAY_EVENING = '2027-01-07T18:00:00Z';

test.beforeEach(({ clock }) => clock.set(THURSDAY_EVENING));

test('note 9 h 30, dispute a statement of 8 h, sign the correction, query a short salary and read the answer', async ({
  app,
  page,
  server,
}) => {
  const { worker, putStatement, putSalary } = await workerOnAssignment(server);
  await app.open('activity', worker);
  await app.button('Hours diary').click();
  await app.button('Note my hours').click();
  await app.field('Start').fill('8');
  await app.field('End').fill('1800');
  await app.field('Break (min)').fill('30');
  await app.button('Save').click();
  await expect(app.button(/Thursday 7 January 08:00 – 18:00.*9\sh\s30/)).toBeVisible();
  await app.button('Back').click();

  const params = await putStatement();
  await app.button(/Week of 4 January.*1 day differs/).click();
  await expect(app.text('Thursday: 1 h 30 missing')).toBeVisible();
  await expect(app.text('€629.20')).toBeVisible();
  await app.button('Report the gap').click();
  await app.button('Send to the agency').click();
  await expect(app.text('Waiting for the agency')).toBeVisible();
  const { dispute } = await server.agency.call(agencyDisputeRoutes.read, { params });
  expect(dispute?.days).toEqual([{ date: '2027-01-07', minutes: 570 }]);

  await putStatement([8, 8, 8, 9.5, 7]);
  await expect(app.text('Corrected by the agency')).toBeVisible();
  await app.button('Sign').click();
  await app.button('Sign the statement').click();
  await expect(app.text(/^Signed$/)).toBeVisible();
  await app.button('Back').click();

  await putSalary();
  await app.role('radio', 'Salaries').click();
  await app.button(/January 2027 Shortfall/).click();
  await expect(app.text('€29.50 is missing')).toBeVisible();
  await app.button('Query the shortfall').click();
  await expect(app.field('Your message')).toHaveValue(/1\sh\s30 and €24.38 are missing/);
  await app.button('Send to the agency').click();
  await expect(app.text('Awaiting an answer')).toBeVisible();

  const [query] = (await server.agency.call(agencyPayQueryRoutes.list)).items;
  const answer = 'You are right. It will be paid in February.';
  await server.agency.call(agencyPayQueryRoutes.answer, { params: query!, body: { answer } });
  await expect(app.text(answer)).toBeVisible();
  await app.button('See the payslip').click();
  await expect(page).toHaveURL(/payslips\/2027-01/);
});

test('a day is disputed with no diary, and the agency’s reason for turning it down is shown', async ({
  app,
  server,
}) => {
  const { worker, putStatement } = await workerOnAssignment(server);
  const params = await putStatement();
  await app.open(`statements/${params.id}`, worker);
  await app.button('Dispute').click();
  await app.button('Send to the agency').click();
  await expect(app.text('Give at least one day')).toBeVisible();
  await app.role('checkbox', 'Sat 9').click();
  await app.field('Hours worked on Saturday').fill('4,25');
  await expect(app.text(/Do you mean 4\sh\s15 or 4\sh\s25/)).toBeVisible();
  await app.button(/4\sh\s15/).click();
  await app.field('Comment').fill('Stocktaking');
  await app.button('Send to the agency').click();
  await expect(app.text('Saturday: 4 h 15 instead of 0 h')).toBeVisible();

  await server.agency.call(agencyDisputeRoutes.decide, {
    params,
    body: { status: 'refused', reason: 'The site was shut.' },
  });
  await expect(app.text('The site was shut.')).toBeVisible();
  await expect(app.button('Sign')).toBeEnabled();
});

test('a holiday that a statement omits is flagged, then is to check on the salary, beside what is not checked', async ({
  app,
  server,
}) => {
  const { worker, putStatement, putSalary } = await workerOnAssignment(server, {
    startAt: '2026-12-21T05:00:00.000Z',
  });
  const statement = await putStatement([7, 7, 7, 7], { weekStart: '2026-12-21' });
  await putStatement([7, 7, 7, 7], { weekStart: '2026-12-28' });
  await app.open(`statements/${statement.id}`, worker);
  await expect(app.text(/25\sDecember is a public holiday.*€91.00/)).toBeVisible();

  await putSalary({
    periodFrom: '2026-12-01',
    periodTo: '2026-12-31',
    minutes: 56 * 60,
    grossCents: 728_00,
    premiumsCents: 50_00,
    ifmCents: 0,
    iccpCents: 0,
    netCents: 615_86,
    paidOn: '2027-01-12',
  });
  await app.button('Back').click();
  await app.button(/€615.86/).click();
  await expect(app.text('€110.11 to check')).toBeVisible();
  await expect(app.text('€50.00 not checked')).toBeVisible();
  await app.button('Ask the agency for the detail').click();
  await app.field('Your message').fill('Which premium is this?');
  await app.button('Close').last().click();
  await app.button('Ask the agency to check').click();
  await app.button('Send to the agency').click();
  await expect(app.text('Awaiting an answer')).toBeVisible();
  const { items } = await server.agency.call(agencyPayQueryRoutes.list);
  expect(items.find(({ workerRef }) => workerRef === worker.workerRef)?.message).toMatch(/€110.11/);
});

test('the advance form shows what the next pay would be, and a salary that is on its way', async ({
  app,
  server,
}) => {
  const { worker, putStatement, putSalary } = await workerOnAssignment(server);
  await putStatement();
  await app.open('advances', worker);
  await app.button(/an advance/).click();
  await app.field(/Amount/).fill('150,50');
  await expect(app.text('After this advance')).toBeVisible();
  await expect(app.text('About €355 net')).toBeVisible();
  await app.button('See the gross in detail').click();
  await expect(app.text('€629.20')).toBeVisible();

  await putSalary();
  await expect(app.text(/€490.78 net is due on 12\sFebruary/)).toBeVisible();
});

test('the month’s declaration is estimated, then final, and its figures are copied', async ({
  app,
  context,
  page,
  server,
}) => {
  const { worker, putStatement, putSalary } = await workerOnAssignment(server);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await putStatement();
  await app.open('declaration', worker);
  await app.button('Next month').click();
  await expect(app.text('€577.20')).toBeVisible();
  await expect(app.text(/^Estimated$/)).toBeVisible();

  await putSalary({ premiumsCents: 2000 });
  await expect(app.text(/^Final$/)).toBeVisible();
  await app.button('Copy the gross pay').click();
  await expect(app.text('597,20 copied')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe('597,20');
});
