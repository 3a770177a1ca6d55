import { expect, test } from 'vitest';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { linkRoutes } from '@shared/identity/notifications/linkRoutes';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { MINUTE_MS } from '@shared/time';
import { serverForSuite } from '../../../../test/support/suite';
import { transact } from '../../platform/context';
import { notify } from './notify';

const server = await serverForSuite();

const notice = (title, extras = {}) => ({
  topic: 'contracts',
  link: 'contracts/42',
  wording: () => ({
    fr: { title: `${title} (fr)`, body: 'À signer.' },
    en: { title, body: 'To sign.' },
  }),
  ...extras,
});

async function tell(user, title, extras) {
  await transact(server.ctx(), (ctx) =>
    notify(ctx, { profileId: user.profile.id }, notice(title, extras)),
  );
  await server.settle();
}

const subjectsTo = (user) =>
  server.mails
    .filter(({ to, subject }) => to === user.email && !/^\d{6} /.test(subject))
    .map(({ subject }) => subject);

const local = (url) => url.replace(server.env.PUBLIC_URL, server.url);

async function unsubscribeLink(user) {
  await tell(user, 'First');
  const { headers } = await server.nextMail(user.email);
  expect(headers).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
  return local(/^List-Unsubscribe:\s*<(.+)>/m.exec(headers.join('\n'))[1]);
}

test('a notice reaches the inbox, and the mail in the user’s language with a link to the app', async () => {
  const user = await server.signUp({ language: 'fr' });
  await tell(user, 'Contract');
  const { items } = await user.call(notificationRoutes.list);
  expect(items).toMatchObject([{ link: 'contracts/42', wording: { en: { title: 'Contract' } } }]);

  const { subject, text } = await server.nextMail(user.email);
  expect(subject).toBe('Contract (fr)');
  const page = await fetch(local(/https:\S+/.exec(text)[0]));
  expect(await page.text()).toContain('href="jalon://contracts/42"');
});

test('nothing is told of a change that was rolled back', async () => {
  const user = await server.signUp();
  const failing = transact(server.ctx(), async (ctx) => {
    await notify(ctx, { profileId: user.profile.id }, notice('Never'));
    throw new Error('rolled back');
  });
  await expect(failing).rejects.toThrow('rolled back');
  await server.settle();
  expect(subjectsTo(user)).toEqual([]);
  expect(await user.call(notificationRoutes.unread)).toMatchObject({ count: 0 });
});

test('reading marks what was seen, and neither what came later nor someone else’s', async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  await tell(other, 'Theirs');
  await tell(user, 'Seen');
  const [seen] = (await user.call(notificationRoutes.list)).items;
  server.clock.advance(MINUTE_MS);
  await tell(user, 'Later');

  await user.call(notificationRoutes.markRead, { body: { until: seen.createdAt } });
  expect(await user.call(notificationRoutes.unread)).toMatchObject({ count: 1 });
  expect(await other.call(notificationRoutes.unread)).toMatchObject({ count: 1 });
});

test('each topic is counted, and can be read alone', async () => {
  const user = await server.signUp();
  for (const topic of ['alerts', 'alerts', 'applications']) await tell(user, 'News', { topic });

  const body = { topic: 'applications', until: server.ctx().now } as const;
  await user.call(notificationRoutes.markRead, { body });
  expect(await user.call(notificationRoutes.unread)).toEqual({ count: 2, byTopic: { alerts: 2 } });
});

test('opening one notice leaves the others unread, the older ones too', async () => {
  const user = await server.signUp();
  for (const title of ['Older', 'Newer']) await tell(user, title);
  const [params] = (await user.call(notificationRoutes.list)).items;
  const read = await user.call(notificationRoutes.markOneRead, { params });
  expect(await user.call(notificationRoutes.markOneRead, { params })).toEqual(read);
  expect(await user.call(notificationRoutes.unread)).toMatchObject({ count: 1 });
});

test('a toggle stops the mail of its topic alone, and the inbox still gets it', async () => {
  const user = await server.signUp();
  await user.call(notificationRoutes.setToggles, { body: { contracts: false } });
  await user.call(notificationRoutes.setToggles, { body: { alerts: false } });
  await tell(user, 'Contract');
  await tell(user, 'Payslip', { topic: 'pay' });
  expect(subjectsTo(user)).toEqual(['Payslip']);
  expect(await user.call(notificationRoutes.unread)).toMatchObject({ count: 2 });
});

test('following the unsubscribe link changes nothing, and posting to it unsubscribes', async () => {
  const user = await server.signUp();
  const link = await unsubscribeLink(user);
  expect(await (await fetch(link)).text()).toContain('<form method="post">');
  expect(await user.call(notificationRoutes.toggles)).toMatchObject({ contracts: true });

  for (const body of [new URLSearchParams(), new FormData()]) {
    await user.call(notificationRoutes.setToggles, { body: { contracts: true } });
    body.set('List-Unsubscribe', 'One-Click');
    expect((await fetch(link, { method: 'POST', body })).status).toBe(200);
    const toggles = await user.call(notificationRoutes.toggles);
    expect(toggles).toMatchObject({ contracts: false, pay: true });
  }
});

test('an unsubscribe link works for its own topic only', async () => {
  const user = await server.signUp();
  const link = (await unsubscribeLink(user)).replace('/contracts/', '/pay/');
  expect(await (await fetch(link, { method: 'POST' })).text()).toContain('plus valable');
  expect(await user.call(notificationRoutes.toggles)).toMatchObject({ pay: true });
});

test('an urgent notice goes by SMS, only to someone who has opted in', async () => {
  const user = await server.signUp({ phone: '06 39 98 12 34' });
  await tell(user, 'Before', { sms: true });
  await user.call(notificationRoutes.setToggles, { body: { sms: true } });
  await tell(user, 'Calm');
  await tell(user, 'Urgent', { sms: true });
  expect(server.texts).toEqual([
    {
      to: '06 39 98 12 34',
      text: 'Jalon - Urgent\nTo sign.\nhttps://jalon.example/open?to=contracts/42',
    },
  ]);
});

test('SMS cannot be switched on without a phone number', async () => {
  const user = await server.signUp();
  await expect(
    user.call(notificationRoutes.setToggles, { body: { sms: true } }),
  ).rejects.toMatchObject({ code: 'phone_needed' });
});

test('a deep link stays text in its page', async () => {
  const page = await server.stranger.fetch(linkRoutes.open, { query: { to: '"><b>x' } });
  expect(await page.text()).toContain('href="jalon://&quot;&gt;&lt;b&gt;x"');
});

test('a form sent to a route that wants JSON is refused', async () => {
  const user = await server.signUp();
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const answer = await user.fetch(accountRoutes.update, { body: { firstName: 'Awa' }, headers });
  expect(answer.status).toBe(400);
});
