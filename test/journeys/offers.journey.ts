import type { Page } from '@playwright/test';
import { DAY_MS, MINUTE_MS, shiftInstant } from '@shared/time';
import { applyTo } from '../../dev/fixtures/applications';
import { publishOffer } from '../../dev/fixtures/offers';
import { expect, offerCards, test, type DrivenApp } from '../support/journey';

const NOON = '2027-03-10T11:00:00.000Z';

test.beforeEach(({ clock }) => clock.set(NOON));

test('a card gives the hours, the start, a lone maximum, and says if I applied', async ({
  app,
  server,
}) => {
  const user = await server.signUp();
  const { id } = await publishOffer(server, {
    hours: '6 h – 13 h',
    startDate: '2027-03-15',
    salaryMaxCents: 1600,
    salaryPeriod: 'hour',
  });
  await applyTo(user, id);
  await app.open('offers', user);
  await expect(offerCards(app)).toHaveText([/6 h – 13 h.*From 15 Mar.*Up to €16\s\/hApplied$/]);
});

test('an offer leads to similar ones, and is shared as a page that anyone can read', async ({
  app,
  page,
  server,
}) => {
  const { id } = await publishOffer(server);
  await publishOffer(server, { title: 'Soudeuse inox', city: 'Bron' });
  await publishOffer(server, { title: 'Comptable' });
  await page.addInitScript('navigator.share = async ({ text }) => { window.shared = text; }');
  await app.open(`offers/${id}`);
  await expect(offerCards(app)).toHaveText([/Soudeuse inox/]);
  await offerCards(app).click();
  await expect(app.role('heading', 'Soudeuse inox')).toBeVisible();
  await app.button('Back').click();

  await app.button('Share').click();
  const [title, link] = (await page.evaluate<string>('window.shared')).split('\n');
  expect(title).toBe('Soudeur TIG (H/F) · Lyon');
  await page.goto(link!);
  await expect(app.role('heading', 'Soudeur TIG (H/F)')).toBeVisible();
  await expect(app.role('link', 'Apply in Jalon')).toHaveAttribute('href', `jalon://offers/${id}`);
});

test.describe('a long list', () => {
  async function scrollTo(app: DrivenApp, page: Page, name: RegExp, step: number) {
    await page.mouse.move(150, 500);
    await expect(async () => {
      await page.mouse.wheel(0, step);
      await expect(app.button(name)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [100] });
  }

  test.beforeEach(({ server }) =>
    Promise.all(
      Array.from({ length: 85 }, (_, age) =>
        publishOffer(server, {
          title: `Maçon ${age}`,
          publishedAt: shiftInstant(NOON, -age * DAY_MS),
        }),
      ),
    ),
  );

  test('is counted whole on the map', async ({ app }) => {
    await app.open('offers');
    await app.button('Map').click();
    await expect(app.button('Lyon · 85 offers')).toBeVisible();
  });

  test('keeps its place after an offer, and still learns of new ones', async ({
    app,
    page,
    server,
    clock,
  }) => {
    await app.open('offers');
    await scrollTo(app, page, /^Maçon 84 /, 3000);
    await app.button(/^Maçon 82 /).click();
    await expect(app.text('Workplace')).toBeVisible();

    await clock.advance(2 * MINUTE_MS);
    await publishOffer(server, { title: 'Coffreur' });
    await app.button('Back').click();
    await expect(app.role('checkbox', 'New today · 2')).toBeAttached();
    await expect(app.button(/^Maçon 82 /)).toBeInViewport();
    await scrollTo(app, page, /^Coffreur/, -3000);
  });
});
