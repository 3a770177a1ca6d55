import { applicationRoutes } from '@shared/hiring/applications/routes';
import { wishRoutes } from '@shared/hiring/wishes/routes';
import { linkTo } from '@shared/links';
import { agencyAllowanceRoutes } from '@shared/pay/allowances/agencyRoutes';
import { addCv, makePdf } from '../../dev/fixtures/files';
import { workerOnAssignment } from '../../dev/fixtures/pay';
import { decide, expect, fileOfItem, fill, follow, press, test } from '../support/deskJourney';
import { importFile } from '../support/uploading';

test('an offer written at the desk is applied to, and both kinds of application are answered', async ({
  app,
  desk,
  server,
}) => {
  await follow(desk, 'Offers');
  await follow(desk, 'New offer');
  await fill(
    desk,
    { 'Job title': 'Soudeur TIG', Town: 'Lyon', Description: 'Inox, en atelier.' },
    'Publish the offer',
  );
  await expect(desk.getByRole('status')).toHaveText('Saved.');

  const user = await server.signUp();
  await addCv(user, 'Camille.pdf');
  await user.call(wishRoutes.put, { body: { location: 'Lyon' } });
  await app.open('offers', user);
  await app
    .button(/^Soudeur TIG/)
    .first()
    .click();
  await app.button('Apply').click();
  await app.role('checkbox', /^I agree/).click();
  await app.button('Send my application').click();
  await expect(app.button('Applied')).toBeDisabled();
  expect(await fileOfItem(desk)).toBe('Camille.pdf');
  await decide(desk, /Camille Durand.*Soudeur TIG/s, 'Hire', 'Bienvenue');
  const [{ id }] = (await user.call(applicationRoutes.list)).items;
  await app.open(linkTo('Application', { id }), user);
  await expect(app.text('Bienvenue')).toBeVisible();

  await app.open('looking-for-work', user);
  await app.button(/^Open application/).click();
  await app.role('checkbox', /^I agree/).click();
  await app.button('Send to the agency').click();
  await expect(app.text(/^Sent on/)).toBeVisible();
  await decide(desk, /Any trade.*Lyon/s, 'Shortlist', 'Passez nous voir.');
  await expect(app.text('Passez nous voir.')).toBeVisible();
});

test('a document, a sick note and an advance reach the desk, and its answers the open screen', async ({
  app,
  desk,
  page,
  worker,
}) => {
  await app.open('documents', worker);
  await importFile(page, 'Bank details', 'rib.pdf');
  await expect(app.button(/^Bank details.*Uploaded/)).toBeVisible();
  await decide(desk, /Bank details/, 'Validate');
  await expect(app.button(/^Bank details.*Validated/)).toBeVisible();

  await app.open('leave', worker);
  await app.button('New request').click();
  await app.role('radio', 'Sickness').click();
  await app.field('First day').fill('2027-01-02');
  await importFile(page, 'Attachment', 'arret.pdf');
  await app.button('Send the request').click();
  await expect(app.button(/^Attachment, 2 Jan/)).toBeVisible();
  expect(await fileOfItem(desk)).toBe('arret.pdf');
  await decide(desk, /Urgent.*Sick leave/s, 'Approve');
  await expect(app.text(/^Approved$/)).toBeVisible();

  await app.open('advances', worker);
  await app.button('Request an advance').click();
  await app.field('Amount in euros').fill('80');
  await app.button('Request €80').click();
  await expect(app.button('Cancel the request')).toBeVisible();
  await decide(desk, /€80.*Ceiling.*€300/s, 'Refuse', 'No statement yet');
  await expect(app.text('Reason: No statement yet')).toBeVisible();
});

test('a dispute, a pay query, an allowance choice and an objection reach payroll', async ({
  app,
  desk,
  server,
}) => {
  const { worker, putStatement, putSalary } = await workerOnAssignment(server);
  await app.open(`statements/${(await putStatement()).id}`, worker);
  await app.button('Dispute').click();
  await app.role('checkbox', 'Sat 9').click();
  await app.field('Hours worked on Saturday').fill('4');
  await app.field('Comment').fill('Stocktaking');
  await app.button('Send to the agency').click();
  await expect(app.text('Waiting for the agency')).toBeVisible();
  await decide(desk, /4\sh instead of 0\sh.*Stocktaking/s, 'Correct with these hours');
  await expect(app.text('Corrected by the agency')).toBeVisible();

  await app.open(`salaries/${(await putSalary()).id}`, worker);
  await app.button('Query the shortfall').click();
  await app.button('Send to the agency').click();
  await expect(app.text('Awaiting an answer')).toBeVisible();
  await decide(desk, /What Jalon found.*missing/s, 'Answer', 'It will be paid in February.');
  await expect(app.text('It will be paid in February.')).toBeVisible();

  await server.agency.call(agencyAllowanceRoutes.put, {
    params: { workerRef: worker.workerRef, ref: 'IFM-1' },
    body: { assignmentRef: 'A', amountCents: 20_150 },
  });
  await app.open('allowances', worker);
  await app.button('Move to time savings').click();
  await app.button('Confirm the move').click();
  await expect(app.text('Chosen on')).toBeVisible();
  await decide(desk, /€201.50 to move to time savings/, 'Noted');

  await app.open('paper-payslips', worker);
  await app.role('switch', 'I want my payslips on paper').click();
  await expect(app.text('Agency told on')).toBeVisible();
  await decide(desk, /Wants payslips on paper/, 'Noted');
});

test('a free worker is found, accepts a proposal, is confirmed and gets the contract', async ({
  app,
  desk,
  worker,
}) => {
  await follow(desk, 'Workers');
  await fill(desk, { 'Free on': '2027-01-04' }, 'Search');
  await expect(desk.getByText('Nothing planned')).toBeVisible();
  await desk.getByRole('checkbox', { name: 'Choose Camille Durand' }).check();
  await press(desk, 'Propose a job to those chosen');
  await fill(
    desk,
    {
      'Job title': 'Cariste',
      Client: 'Quai Sud',
      'Site address': '1 rue du Quai',
      Town: 'Corbas',
      'Last day': '2027-01-08',
      'Gross hourly rate (€)': '13',
    },
    'Send the proposal',
  );
  await expect(desk.getByText('No answer yet')).toBeVisible();

  await app.open('proposals', worker);
  await app.button(/Cariste/).click();
  await app.button('Accept').click();
  await app.button('Accept the proposal').click();
  await expect(app.text('awaiting the agency’s confirmation')).toBeVisible();
  await decide(desk, /Cariste.*Quai Sud/s, 'Confirm the assignment', '');
  await expect(app.button('See the assignment')).toBeVisible();

  await follow(desk, 'Unsigned');
  await follow(desk, 'Assignments with no contract');
  await press(desk, 'Attach a contract…');
  await desk.getByLabel('The contract, as a PDF').setInputFiles({
    name: 'contrat.pdf',
    mimeType: 'application/pdf',
    buffer: await makePdf('Contrat'),
  });
  await press(desk, 'Attach a contract');
  await press(desk, 'Remind');
  await expect(desk.getByRole('status')).toHaveText('The reminder has been sent.');
  await app.open('contracts', worker);
  await expect(app.button(/Cariste/)).toContainText('To sign');
});
