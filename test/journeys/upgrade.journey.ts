import { documentRoutes } from '@shared/hiring/documents/routes';
import { diaryRoutes } from '@shared/pay/diary/routes';
import { createClient } from '../../dev/client';
import { expect, test as journey } from '../support/journey';
import { FORMATS, phoneOf, releaseOf, upgradeFrom } from '../upgrade/kept';

for (const format of FORMATS) {
  const { at, worker } = releaseOf(format);
  const test = journey.extend({
    storageState: ({ baseURL }, use) =>
      use({ cookies: [], origins: [{ ...phoneOf(format), origin: baseURL }] }),
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async server({}, use) {
      const { server } = await upgradeFrom(format);
      await use(server);
      await server.stop();
    },
  });

  test(`a phone with stored format ${format} opens with no signal, then sends its upload and its draft`, async ({
    app,
    clock,
    server,
  }) => {
    await clock.set(at);
    await app.cutOff();
    await app.open('documents');
    await expect(app.button(/^Identity.*Uploaded/)).toBeVisible();
    await expect(app.text('Waiting for a connection')).toBeVisible();
    await app.open('offers');
    await expect(app.field('Job title or keyword')).toHaveValue('soudeur');
    await app.field('Job title or keyword').fill('');
    await expect(app.button(/^soudeur/)).toBeVisible();
    await app.open('diary');
    await expect(app.text('Draft')).toBeVisible();

    await app.reconnect();
    const { call } = createClient(server.url, worker.token);
    await expect
      .poll(async () => (await call(documentRoutes.list)).items)
      .toContainEqual(expect.objectContaining({ type: 'bank', fileName: 'rib.pdf' }));
    await expect
      .poll(async () => (await call(diaryRoutes.list)).items)
      .toContainEqual(expect.objectContaining({ date: at.slice(0, 10), minutes: 570 }));
    await expect(app.text('Draft')).toBeHidden();
  });
}
