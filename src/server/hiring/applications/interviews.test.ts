import { expect, test } from 'vitest';
import { agencyApplicationRoutes } from '@shared/hiring/applications/agencyRoutes';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { agencyEventRoutes } from '@shared/identity/events/agencyRoutes';
import {
  applyTo,
  decideApplication,
  INTERVIEW,
  inviteToInterview,
} from '../../../../dev/fixtures/applications';
import { newColleague } from '../../../../dev/fixtures/desk';
import { publishOffer } from '../../../../dev/fixtures/offers';
import { inboxTitles } from '../../../../dev/fixtures/workers';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const { agency } = server;
const THURSDAY = '2027-01-14T13:00:00.000Z';

async function newApplicant() {
  const user = await server.signUp();
  const { id } = await applyTo(user, (await publishOffer(server)).id);
  const params = { id };
  return {
    user,
    id,
    read: () => user.call(applicationRoutes.read, { params }),
    answer: (answer, more = {}) =>
      user.call(applicationRoutes.answerInterview, {
        params,
        body: { at: INTERVIEW.at, answer, ...more },
      }),
  };
}

test('the mail has the time, the address, the person, what to bring and a number to call', async () => {
  const { user, id } = await newApplicant();
  await inviteToInterview(agency, id);
  await server.settle();
  const { text } = server.mails.findLast(({ to }) => to === user.email);
  expect(text).toMatch(/12 (janvier, 10\sh\s30|January, 10:30)/);
  for (const detail of [
    INTERVIEW.address,
    INTERVIEW.contact,
    INTERVIEW.bring,
    server.env.AGENCY_PHONE,
  ]) {
    expect(text).toContain(detail);
  }
});

test('a repeat keeps the confirmation, and a move asks for it again', async () => {
  const { user, id, answer } = await newApplicant();
  await inviteToInterview(agency, id);
  await answer('confirmed');
  expect((await inviteToInterview(agency, id)).interview.answer).toBe('confirmed');

  const moved = await inviteToInterview(agency, id, { at: THURSDAY });
  expect(moved.interview).toMatchObject({ at: THURSDAY, answer: 'pending' });
  expect(moved.history.map(({ status }) => status)).toEqual(['sent', 'interview']);
  expect(await inboxTitles(user)).toEqual([
    'You are invited to an interview',
    'Your interview has changed',
  ]);
  await expect(answer('confirmed')).rejects.toMatchObject({ code: 'interview_moved' });
});

test('asking for another time reaches the feed and the desk, which moves it', async () => {
  const { id, read, answer } = await newApplicant();
  await inviteToInterview(agency, id);
  await Promise.all([1, 2].map(() => answer('changeRequested', { note: 'Jeudi après-midi' })));
  const events = (await agency.call(agencyEventRoutes.list)).items.filter(
    ({ data }) => data.applicationId === id,
  );
  expect(events.map(({ type }) => type)).toEqual([
    'application.sent',
    'interview.change-requested',
  ]);

  const recruiter = await newColleague(server, 'recruiter');
  const queue = await recruiter.get('/desk');
  expect(queue.text()).toContain('Jeudi après-midi');
  const after = await recruiter.submit(queue, `${id}/interview`, {
    day: '2027-01-14',
    time: '14:00',
  });
  expect(after.text()).not.toContain('Jeudi après-midi');
  expect((await read()).interview).toEqual({
    ...INTERVIEW,
    at: THURSDAY,
    answer: 'pending',
    note: null,
  });
});

test('an invitation may get its time later, but a closed application gets none', async () => {
  const { id, read, answer } = await newApplicant();
  await decideApplication(agency, id, 'interview');
  expect((await read()).interview).toBeNull();
  await expect(answer('confirmed')).rejects.toMatchObject({ status: 409 });
  expect((await inviteToInterview(agency, id)).interview).toMatchObject(INTERVIEW);

  const body = { status: 'rejected', interview: INTERVIEW };
  await expect(
    agency.call(agencyApplicationRoutes.decide, { params: { id }, body }),
  ).rejects.toMatchObject({ field: 'interview', message: expect.stringContaining('statut') });
  await decideApplication(agency, id, 'rejected');
  await expect(inviteToInterview(agency, id, { at: THURSDAY })).rejects.toMatchObject({
    status: 409,
  });
  await expect(answer('confirmed')).rejects.toMatchObject({ status: 409 });
});

test('anyone can read the agency’s name, phone and address', async () => {
  const { AGENCY_NAME: name, AGENCY_PHONE: phone, AGENCY_ADDRESS: address } = server.env;
  expect((await server.stranger.call(accountRoutes.serverSettings)).agency).toEqual({
    name,
    phone,
    address,
  });
});
