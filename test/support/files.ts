import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import type { RouteInput } from '@shared/api/route';
import { cvRoutes } from '@shared/cvs/routes';
import { documentRoutes } from '@shared/documents/routes';
import type { FilePurpose } from '@shared/files/file';
import { agencyFileRoutes, fileRoutes } from '@shared/files/routes';
import type { Client } from '../../dev/client';

/** The same text always gives the same bytes. */
export async function makePdf(text = 'Curriculum vitae', pages = 1) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (let page = 0; page < pages; page++) pdf.addPage().drawText(text, { x: 60, y: 760 });
  return Buffer.from(await pdf.save());
}

export const blankImage = (width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const makeJpeg = () => blankImage().jpeg().toBuffer();

/** Uploads as a user or, for the purpose `agency`, as the agency. The default is a small PDF. */
export async function uploadFile(
  client: Client,
  purpose: FilePurpose,
  content?: Uint8Array,
  name = `${purpose}.pdf`,
) {
  const file = { name, content: content ?? (await makePdf()) };
  return purpose === 'agency'
    ? client.call(agencyFileRoutes.upload, { file })
    : client.call(fileRoutes.upload, { query: { purpose }, file });
}

export async function addCv(user: Client, name = 'CV.pdf', content?: Uint8Array) {
  const { storageKey } = await uploadFile(user, 'cv', content, name);
  return user.call(cvRoutes.create, { body: { storageKey } });
}

export async function addDocument(
  user: Client,
  details: Omit<RouteInput<typeof documentRoutes.create>['body'], 'storageKey'>,
) {
  const { storageKey } = await uploadFile(user, 'document');
  return user.call(documentRoutes.create, { body: { ...details, storageKey } });
}
