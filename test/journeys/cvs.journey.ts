import sharp from 'sharp';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { fileRoutes } from '@shared/identity/files/routes';
import { addCv, blankImage } from '../../dev/fixtures/files';
import { expect, test } from '../support/journey';
import { importFile, takePhoto } from '../support/uploading';

test('a fifth CV is imported, renamed, made the default, opened and deleted', async ({
  app,
  page,
  server,
}) => {
  const user = await server.signUp();
  for (const name of ['A', 'B', 'C', 'D']) await addCv(user, name);
  await app.open('cvs', user);
  await importFile(page, 'CV', 'trop lourd.pdf', Buffer.alloc(6_000_000));
  await expect(app.text('This file is too large: 5 MB at most.')).toBeVisible();
  await importFile(page, 'CV', 'scan.pdf');
  await expect(app.text('You already have 5 CVs.')).toBeVisible();

  await app.button(/^scan\.pdf/).click();
  await app.field('Name').fill('Cariste');
  await app.button('Close').click();
  await app.button(/^scan\.pdf/).click();
  await expect(app.field('Name')).toHaveValue('Cariste');
  await app.button('Save the name').click();
  await app.button(/^Cariste\.pdf/).click();
  await app.button('Set as default').click();
  await app.button(/^Cariste\.pdf.*Default/).click();
  await app.button('Open').click();
  await expect(app.button('Share')).toBeVisible();

  await app.button('Back').click();
  await app.button('Delete').click();
  await app.button('Delete the CV').click();
  await expect(app.button(/^D\.pdf.*Default/)).toBeVisible();
  await expect(app.button(/^Import/)).toBeVisible();
});

test('photographed pages are retaken, reordered and removed, and become one PDF', async ({
  app,
  page,
  server,
}) => {
  const user = await server.signUp();
  const thumbnail = (number: number) => app.role('radio', `Page ${number}`);
  const photoOf = async (number: number) =>
    (await thumbnail(number).locator('img').getAttribute('src'))!.split(',')[1]!;
  await page.context().grantPermissions(['camera']);
  await app.open('cvs', user);
  await app.button(/^Take a photo/).click();
  for (let count = 0; count < 3; count++) await takePhoto(page);
  const [first, third] = [await photoOf(1), await photoOf(3)];
  const cameraTime = `document.querySelector('video')?.currentTime`;
  const filmed = await page.evaluate<number>(cameraTime);

  await thumbnail(1).click();
  await app.button('Retake').click();
  // Chromium's pretend camera starts its film again, so only a later frame is another picture.
  await page.waitForFunction(`${cameraTime} > ${filmed + 0.5}`);
  await takePhoto(page);
  await expect.poll(() => photoOf(1)).not.toBe(first);
  const retaken = await photoOf(1);
  await thumbnail(2).click();
  await app.button('Remove this page').click();
  await thumbnail(2).click();
  await app.button('Move this page earlier').click();
  await app.button('Use these 2 pages').click();
  await expect(app.button(/^CV Camille Durand\.pdf.*Default/)).toBeVisible();

  const { items } = await user.call(cvRoutes.list);
  const pdf = Buffer.from(
    await (await user.fetch(fileRoutes.download, { params: items[0]! })).arrayBuffer(),
  );
  expect(pdf.indexOf(third, 0, 'base64')).toBeGreaterThan(0);
  expect(pdf.lastIndexOf(retaken, -1, 'base64')).toBeGreaterThan(pdf.indexOf(third, 0, 'base64'));
});

test('a photo over the limit is made smaller on the phone, stays upright, and zooms', async ({
  app,
  page,
  server,
}) => {
  const user = await server.signUp();
  const photo = await blankImage(4000, 2000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await app.open('cvs', user);
  await importFile(page, 'CV', 'IMG_1.jpg', Buffer.concat([photo], 6_000_000));
  await expect(app.button(/^IMG_1\.jpg/)).toBeVisible();

  const { items } = await user.call(cvRoutes.list);
  const stored = await user.fetch(fileRoutes.download, { params: items[0]! });
  expect(await sharp(await stored.arrayBuffer()).metadata()).toMatchObject({
    width: 877,
    height: 1754,
  });

  await app.button(/^IMG_1\.jpg/).click();
  await app.button('Open').click();
  await expect(app.button('Zoom in')).toBeVisible();
  const box = async () => (await app.role('img', 'IMG_1.jpg').boundingBox())!;
  const { width } = await box();
  await app.button('Zoom in').click();
  await expect.poll(box).toMatchObject({ x: -width / 4, width: 1.5 * width });
  await page.mouse.move(20, 300);
  await page.mouse.down();
  await page.mouse.move(width - 20, 300, { steps: 10 });
  await page.mouse.up();
  await expect.poll(box).toMatchObject({ x: 0 });
});

test('the viewfinder keeps its room on the smallest phone', async ({ app, page, server }) => {
  const height = async () => (await page.locator('video').boundingBox()).height;
  await page.setViewportSize({ width: 320, height: 568 });
  await page.context().grantPermissions(['camera']);
  await app.open('cvs', await server.signUp());
  await app.button(/^Take a photo/).click();
  expect(await height()).toBeGreaterThan(250);
  for (let count = 0; count < 5; count++) await takePhoto(page);
  await expect(app.role('radio', 'Page 5')).toBeVisible();
  await expect(app.role('radio', 'New page')).toBeInViewport();
  expect(await height()).toBeGreaterThan(250);
});
