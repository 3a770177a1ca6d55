import { expect, test } from 'vitest';
import { sharingRoutes } from '@shared/hiring/sharing/routes';
import { publishOffer } from '../../../../dev/fixtures/offers';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const pageOf = ({ id }, language = 'fr') =>
  fetch(`${server.url}/offers/${encodeURIComponent(id)}`, {
    headers: { 'accept-language': language },
  });

test('anyone reads an offer in their language, and is led to it in the app', async () => {
  const pay = { salaryMaxCents: 230_000, salaryPeriod: 'month' };
  const offer = await publishOffer(server, { id: 'LY/42', hours: 'De nuit', ...pay });
  const french = await (await pageOf(offer)).text();
  expect(french).toContain('<h1>Soudeur TIG (H/F)</h1>');
  expect(french).toMatch(/content="Confidentiel · Lyon · Intérim · Jusqu’à 2\s300\s€\s\/mois"/);
  expect(french).toContain('<dd>De nuit</dd>');
  expect(french).toContain('href="jalon://offers/LY%2F42"');
  expect(await (await pageOf(offer, 'en')).text()).toContain('Up to €2,300');
});

test('what the agency wrote stays text', async () => {
  const text = '"><b>5 < 6';
  const offer = await publishOffer(server, { title: text, company: text, description: text });
  const page = await (await pageOf(offer)).text();
  expect(page).toContain('<h1>&quot;&gt;&lt;b&gt;5 &lt; 6</h1>');
  expect(page).not.toContain('<b>');
});

test('an offer that has closed, or never was, is a page that says so', async () => {
  const dates = { publishedAt: '2020-01-01T00:00:00Z', expiresAt: '2020-02-01T00:00:00Z' };
  for (const params of [await publishOffer(server, dates), { id: 'unknown' }]) {
    const page = await server.stranger.fetch(sharingRoutes.page, { params });
    expect(page.status).toBe(404);
    expect(await page.text()).toContain('href="jalon://offers"');
  }
});
