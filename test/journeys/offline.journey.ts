import { demoScreens } from '../../dev/screens';
import { textsIn } from '../../dev/texts';
import { gatherVisitors } from '../../dev/tour';
import { walk } from '../../dev/walk';
import { expect, test } from '../support/journey';

const t = textsIn('en');

/** A screen, the button that opens its form, a field, and the button that sends it. */
// prettier-ignore
const FORMS = [
  ['Profile', null, t.accounts.firstName, t.common.save],
  ['CvBuilder', null, t.cvBuilder.headline, t.cvBuilder.build],
  ['AlertResults', t.common.edit, t.alerts.form.name, t.common.save],
  ['Statement', t.statements.dispute.fromDiary, t.statements.dispute.comment, t.check.send],
  ['Salary', t.salaries.query.ask, t.salaries.query.message, t.check.send],
  ['Proposal', t.proposals.decline.action, t.proposals.decline.reason, t.proposals.decline.confirm],
] as const;

test('with no signal, every screen that was seen is readable after a restart, and a write keeps its form', async ({
  app,
  clock,
  page,
  server,
}) => {
  test.slow();
  await clock.set('2027-03-10T11:00:00Z');
  page.on('dialog', (unlock) => unlock.accept());
  const visitors = await gatherVisitors(server);
  const screens = (await demoScreens(visitors, 'en')).filter(({ file }) => file !== 'vault');

  for (const login of ['candidate', 'worker'] as const) {
    const first = screens.find((screen) => screen.login === login)!;
    const arrive = ({ name, shows }: typeof first) =>
      expect(app.showing(shows), name).toBeVisible();

    await app.open(first.link, visitors[login]);
    await arrive(first);
    await walk(page, screens, first, arrive);
    // On the page's own timers, so after the one that saves the cache.
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 1000)));

    await app.cutOff();
    await app.open(first.link);
    await arrive(first);
    await walk(page, screens, first, arrive);

    for (const [name, opener, field, send] of FORMS) {
      const screen = screens.find((one) => one.name === name)!;
      if (screen.login !== login) continue;
      await page.goto(`/${screen.link}`);
      if (opener) await app.button(opener).click();
      await app.field(field).fill('Typed offline');
      await app.button(send).click();
      await expect(app.text('You are offline.'), name).toBeVisible();
      await expect(app.field(field), name).toHaveValue('Typed offline');
    }

    await page.goto('/metadata.json');
    await page.evaluate('localStorage.clear()');
    await app.reconnect();
  }
});
