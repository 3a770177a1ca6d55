import { enforce } from '@shared/api/refusal';
import { bullets, linesOf } from '@shared/hiring/cvBuilder/lines';
import type { CvContent } from '@shared/hiring/cvs/content';
import { checkRoomForCv } from '@shared/hiring/cvs/cv';
import { cvRefusals } from '@shared/hiring/cvs/refusals';
import { MIMES, type StoredFile } from '@shared/platform/files/file';
import { fileNameFor } from '@shared/platform/files/names';
import { HOUR_MS } from '@shared/time';
import type { AccountContext } from '../../identity/access/callers';
import { attachUpload } from '../../identity/files/attach';
import { storeUpload } from '../../identity/files/transfers';
import { checkPhone } from '../../identity/profiles/phone';
import { spend, type RateLimit } from '../../platform/limits/spend';
import { loadPdfTools, type PdfTools } from '../../platform/pdf/load';
import { addCv, changeCv, lockCv, lockCvs } from '../cvs/cvs';
import type { CvRow } from '../cvs/tables';

const MAX_LINES = 30;
const BUILDS: RateLimit = { name: 'built CVs', max: 20, windowMs: HOUR_MS };

/** Someone writes a CV in order to send it, so it becomes the default. */
export async function buildCv(ctx: AccountContext, content: CvContent): Promise<CvRow> {
  // Laying a PDF out is costly, so whatever can refuse it comes first.
  enforce(checkRoomForCv((await lockCvs(ctx)).length));
  const { storageKey } = await storePdf(ctx, content);
  return changeCv(ctx, await addCv(ctx, storageKey), { content, isDefault: true });
}

export async function rewriteCv(
  ctx: AccountContext,
  id: string,
  content: CvContent,
): Promise<CvRow> {
  const cv = await lockCv(ctx, id);
  const { storageKey, mime, sizeBytes } = await storePdf(ctx, content);
  await attachUpload(ctx, { storageKey, field: 'storageKey', purpose: 'cv' });
  const file = { storageKey, mime, sizeBytes, fileName: fileNameFor(cv.fileName, mime) };
  return changeCv(ctx, cv, { ...file, content, uploadedAt: ctx.now });
}

async function storePdf(ctx: AccountContext, content: CvContent): Promise<StoredFile> {
  enforce(checkPhone(content.phone, ctx.profile.phone));
  await spend(ctx, BUILDS, ctx.profile.id);
  const tools = await loadPdfTools();
  refuseUnprintable(tools, content, []);

  const { language } = ctx.profile;
  const title = `CV ${content.name}`;
  const pdf = await tools.writePdf({
    title,
    language,
    createdAt: ctx.now,
    blocks: linesOf(content, language),
  });
  return storeUpload(ctx, 'cv', { name: title, mime: MIMES.pdf, content: pdf });
}

/** A recruiter must not be the first to see that a character could not be drawn. */
function refuseUnprintable(tools: PdfTools, value: unknown, path: string[]): void {
  if (typeof value === 'string') {
    const character = tools.firstUnprintable(value);
    if (character) throw cvRefusals.cv_unprintable({ character }).at(path.join('.'));
    if (bullets(value).length > MAX_LINES) {
      throw cvRefusals.cv_too_many_lines({ max: MAX_LINES }).at(path.join('.'));
    }
    return;
  }
  for (const [key, inner] of Object.entries(value ?? {})) {
    refuseUnprintable(tools, inner, [...path, key]);
  }
}
