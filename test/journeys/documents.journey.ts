import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { agencyDocumentRoutes } from '@shared/hiring/documents/agencyRoutes';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { fileRoutes } from '@shared/identity/files/routes';
import { addDocument, makePdf } from '../../dev/fixtures/files';
import { expect, test } from '../support/journey';
import { importFile, takePhoto } from '../support/uploading';

test('acceptance 6: Document upload', async ({ app, page, server }) => {
  const user = await server.signUp();
  await page.context().grantPermissions(['camera']);
  await app.open('documents', user);
  await expect(app.text('Missing')).toHaveCount(7);

  await app.button('Take a photo, Identity').click();
  await takePhoto(page);
  await takePhoto(page);
  await app.button('Use these 2 pages').click();
  await expect(app.button(/^Identity.*Uploaded/)).toBeVisible();

  const { items } = await user.call(documentRoutes.list);
  const file = await user.fetch(fileRoutes.download, { params: items[0]! });
  const bytes = Buffer.from(await file.arrayBuffer());
  const photo = await sharp(bytes.subarray(bytes.indexOf('ffd8ff', 'hex'))).metadata();
  const sheet = { width: 842, height: expect.closeTo((842 * photo.height) / photo.width, 0) };
  const pages = (await PDFDocument.load(bytes)).getPages();
  expect(pages.map((one) => one.getSize())).toEqual([sheet, sheet]);
});

test('pages photographed with no signal stay when it comes back', async ({ app, page, server }) => {
  await page.context().grantPermissions(['camera']);
  await app.cutOff();
  await app.open('documents', await server.signUp());
  await app.button('Take a photo, Identity').click();
  await takePhoto(page);

  await Promise.all([page.waitForResponse('**/v1/documents'), app.reconnect()]);
  await app.button('Use this page').click();
  await expect(app.button(/^Identity.*Uploaded/)).toBeVisible();
});

test('a refused camera leads to import and to the settings', async ({ app, page, server }) => {
  await page.context().grantPermissions([]);
  await app.open('documents', await server.signUp());
  await app.button('Take a photo, Bank details').click();
  await expect(app.text('Jalon is not allowed to use the camera')).toBeVisible();
  await app.button('Open settings').click();

  await importFile(page, 'Bank details');
  await expect(app.button(/^Bank details.*Uploaded/)).toBeVisible();
});

test('a rejection shows its reason at once, and a new file answers it', async ({
  app,
  page,
  server,
}) => {
  const user = await server.signUp();
  const params = await addDocument(user, { type: 'address' });
  await app.open('documents', user);
  await expect(app.button(/^Proof of address.*Uploaded/)).toBeVisible();

  await server.agency.call(agencyDocumentRoutes.decide, {
    params,
    body: { status: 'rejected', reason: 'Too old' },
  });
  await app.button(/^Proof of address.*Too old.*Rejected/).click();
  await importFile(page, 'Proof of address');
  await expect(app.button(/^Proof of address.*Uploaded/)).toBeVisible();
});

test('a named certificate is added, reads as expired past its date, and is deleted', async ({
  app,
  page,
  server,
}) => {
  await app.open('documents', await server.signUp());
  await app.button('Add a certificate').click();
  await app.role('radio', 'CACES R489').click();
  await importFile(page, 'CACES R489');
  await app.button(/^CACES R489.*Uploaded/).click();

  await app.field('Expiry date').fill('2020-05-03');
  await app.button('Save the date').click();
  await expect(app.text('This document has expired.')).toBeVisible();

  await app.button('Delete').click();
  await app.button('Delete the document').click();
  await expect(app.button('Add a certificate')).toBeVisible();
  await expect(app.button(/^CACES R489/)).toHaveCount(0);
});

test('photographed pages survive a restart, with the name of their certificate', async ({
  app,
  page,
  server,
}) => {
  const user = await server.signUp();
  await page.context().grantPermissions(['camera']);
  await app.open('documents', user);
  await app.button('Add a certificate').click();
  await app.role('radio', 'SST').click();
  await app.button('Take a photo, SST').click();
  await takePhoto(page);
  await app.stored('certificate/SST');
  await page.reload();

  await app.button('Go back to the photos, SST').click();
  await app.role('radio', 'New page').click();
  await takePhoto(page);
  await app.button('Use these 2 pages').click();
  await expect(app.button(/^SST Add its expiry date.*Uploaded/)).toBeVisible();
});

test('a renewed document takes the date that was just given', async ({ app, page, server }) => {
  const user = await server.signUp();
  await addDocument(user, { type: 'identity', expiresOn: '2020-05-03' });
  await app.open('documents', user);
  await app.button(/^Identity.*Expired/).click();
  await app.field('Expiry date').fill('2099-05-03');
  await importFile(page, 'Identity');
  await app.button(/^Identity Expires on 3 May 2099.*Uploaded/).click();

  // Another phone replaces it while it is open.
  const params = await addDocument(user, { type: 'identity', expiresOn: '2098-01-01' });
  await server.agency.call(agencyDocumentRoutes.decide, { params, body: { status: 'validated' } });
  await expect(app.field('Expiry date')).toHaveValue('2098-01-01');
});

test('a refused replacement leaves the valid document in view', async ({ app, page, server }) => {
  const user = await server.signUp();
  const params = await addDocument(user, { type: 'identity' });
  await server.agency.call(agencyDocumentRoutes.decide, { params, body: { status: 'validated' } });
  await app.open('documents', user);
  await app.button(/^Identity.*Validated/).click();
  await importFile(page, 'Identity', 'carte.pdf', (await makePdf()).subarray(0, 400));
  await expect(app.text('This file is incomplete or damaged.')).toBeVisible();
  await expect(app.button(/^Identity.*Validated/)).toBeVisible();
});
