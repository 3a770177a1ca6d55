import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { queueMail } from '@server/platform/mail/outbox';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { newEmail } from '../../dev/fixtures/people';
import { startInbox, type ReceivedMail } from '../../dev/inbox';
import { startTestServer } from '../../dev/testServer';

let server, inbox, offered: ReceivedMail[], answer: (mail: ReceivedMail) => unknown;

beforeEach(async () => {
  offered = [];
  inbox = await startInbox({ onMail: (mail) => (offered.push(mail), answer(mail)) });
  server = await startTestServer({}, { settings: { SMTP_URL: inbox.url, LOG_LEVEL: 'silent' } });
  return () => inbox.stop().then(server.stop);
});

const refuse = (responseCode: number) =>
  Promise.reject(Object.assign(new Error('No'), { responseCode }));
const queueNotice = (to = newEmail()) =>
  queueMail(server.ctx(), { to, subject: 'Notice', text: '' });
const queueNotices = (count: number) =>
  Promise.all(Array.from({ length: count }, () => queueNotice()));
const isNotice = ({ subject }) => subject === 'Notice';

async function askForCode(email = newEmail()) {
  await server.stranger.call(accountRoutes.requestCode, { body: { email } });
  return email;
}

test('a recipient who hangs holds up no other code and no other notice', async () => {
  const slow = newEmail();
  const hanging = new Promise((resolve) => onTestFinished(resolve));
  answer = ({ to }) => to === slow && hanging;
  await Promise.all([askForCode(slow), queueNotice(slow)]);
  await expect.poll(() => offered).toHaveLength(2);

  await queueNotices(20);
  await inbox.nextCode(await askForCode());
  await expect.poll(() => inbox.mails).toHaveLength(21);
});

test('a mail that is refused for good is offered once', async () => {
  answer = () => refuse(550);
  await Promise.all([askForCode(), queueNotice()]);
  await server.settle();
  const jobs = await server.db.execute(
    `select state, output from pgboss.job where name like 'send-%'`,
  );
  expect(jobs.rows).toEqual(Array(2).fill({ state: 'completed', output: { refused: 550 } }));
  expect(offered).toHaveLength(2);
});

test('a mail keeps its Message-ID from one try to the next', async () => {
  answer = () => offered.length === 1 && refuse(451);
  await inbox.nextCode(await askForCode());
  await inbox.nextCode(await askForCode());
  const [first, again, other] = offered.map(({ headers }) =>
    headers.find((line) => /^Message-ID/i.test(line)),
  );
  expect(again).toBe(first);
  expect(other).not.toBe(first);
});

test.each([421, 451])(
  'under a %i, notices hold back until the waiting code has left',
  async (reply) => {
    answer = () => refuse(reply);
    const email = await askForCode();
    await queueNotices(40);
    await expect.poll(() => offered.filter(isNotice)).not.toHaveLength(0);
    await expect.poll(() => offered.filter(({ to }) => to === email).length).toBeGreaterThan(1);
    expect(offered.filter(isNotice).length).toBeLessThanOrEqual(3);

    answer = () => undefined;
    await expect.poll(() => inbox.mails, { timeout: 40_000 }).toHaveLength(41);
    expect(inbox.mails[0].to).toBe(email);
  },
);
