import { enforce } from '@shared/api/refusal';
import { bullets, linesOf } from '@shared/hiring/cvBuilder/lines';
import type { CvContent } from '@shared/hiring/cvs/content';
import { checkRoomForCv } from '@shared/hiring/cvs/cv';
import { cvRefusals } from '@shared/hiring/cvs/refusals';
import { MIMES } from '@shared/platform/files/file';
import { fileNameFor } from '@shared/platform/files/names';
import { HOUR_MS } from '@shared/time';
import type { AccountContext } from '../../identity/access/callers';
import { attachUpload } from '../../identity/files/attach';
import { storeUpload } from '../../identity/files/transfers';
import { checkPhone } from '../../identity/profiles/phone';
import type { Upload } from '../../platform/files/receive';
import type { Prepared } from '../../platform/http/endpoint';
import { spend, type RateLimit } from '../../platform/limits/spend';
import type { PdfTools } from '../../platform/pdf/threads';
import { addCv, changeCv, lockCv, lockCvs } from '../cvs/cvs';
import type { CvRow } from '../cvs/tables';

const MAX_LINES = 30;
const BUILDS: RateLimit = { name: 'built CVs', max: 20, windowMs: HOUR_MS };

export type CvPdf = Upload & Prepared;

/** Someone writes a CV in order to send it, so it becomes the default. */
export async function buildCv(ctx: AccountContext, content: CvContent, pdf: CvPdf): Promise<CvRow> {
  enforce(checkRoomForCv((await lockCvs(ctx)).length));
  const { storageKey } = await storeUpload(ctx, 'cv', pdf);
  return changeCv(ctx, await addCv(ctx, storageKey), { content, isDefault: true });
}

export async function rewriteCv(
  ctx: AccountContext,
  id: string,
  content: CvContent,
  pdf: CvPdf,
): Promise<CvRow> {
  const cv = await lockCv(ctx, id);
  const { storageKey, mime, sizeBytes } = await storeUpload(ctx, 'cv', pdf);
  await attachUpload(ctx, { storageKey, field: 'storageKey', purpose: 'cv' });
  const file = { storageKey, mime, sizeBytes, fileName: fileNameFor(cv.fileName, mime) };
  return changeCv(ctx, cv, { ...file, content, uploadedAt: ctx.now });
}

export async function layOutCv(ctx: AccountContext, content: CvContent): Promise<CvPdf> {
  const { profile, pdf, lanes, now } = ctx;
  enforce(checkPhone(content.phone, profile.phone));
  const { language } = profile;
  const title = `CV ${content.name}`;

  return lanes.builtCvs.run(profile.id, async () => {
    await refuseUnprintable(pdf, content, []);
    await spend(ctx, BUILDS, profile.id);
    const blocks = linesOf(content, language);
    return {
      name: title,
      mime: MIMES.pdf,
      content: await pdf.write({ title, language, createdAt: now, blocks }),
    };
  });
}

/** A recruiter must not be the first to see that a character could not be drawn. */
async function refuseUnprintable(tools: PdfTools, value: unknown, path: string[]): Promise<void> {
  if (typeof value === 'string') {
    const character = await tools.firstUnprintable(value);
    if (character) throw cvRefusals.cv_unprintable({ character }).at(path.join('.'));
    if (bullets(value).length > MAX_LINES) {
      throw cvRefusals.cv_too_many_lines({ max: MAX_LINES }).at(path.join('.'));
    }
    return;
  }
  for (const [key, inner] of Object.entries(value ?? {})) {
    await refuseUnprintable(tools, inner, [...path, key]);
  }
}
