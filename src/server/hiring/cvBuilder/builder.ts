import { enforce } from '@shared/api/refusal';
import type { CvContent } from '@shared/hiring/cvBuilder/builder';
import { checkRoomForCv } from '@shared/hiring/cvs/cv';
import { cvRefusals } from '@shared/hiring/cvs/refusals';
import type { Language } from '@shared/language';
import { HOUR_MS } from '@shared/time';
import type { AccountContext } from '../../identity/access/callers';
import { spend, type RateLimit } from '../../platform/limits/spend';
import { loadPdfTools, type PdfTools } from '../../platform/pdf/load';
import type { Block } from '../../platform/pdf/writePdf';
import { addGeneratedCv, lockCvs } from '../cvs/cvs';
import type { CvRow } from '../cvs/tables';

const MAX_LINES = 30;
const BUILDS: RateLimit = { name: 'built CVs', max: 20, windowMs: HOUR_MS };

const HEADINGS = {
  jobs: { fr: 'Expérience', en: 'Experience' },
  certificates: { fr: 'Habilitations et permis', en: 'Certificates and licences' },
  education: { fr: 'Formation', en: 'Education' },
  skills: { fr: 'Compétences et langues', en: 'Skills and languages' },
};

export async function buildCv(ctx: AccountContext, content: CvContent): Promise<CvRow> {
  // Laying a PDF out is costly, so whatever can refuse it comes first.
  enforce(checkRoomForCv((await lockCvs(ctx)).length));
  await spend(ctx, BUILDS, ctx.profile.id);
  const tools = await loadPdfTools();
  refuseUnprintable(tools, content, []);

  const { language } = ctx.profile;
  const title = `CV ${content.name}`;
  const pdf = await tools.writePdf({
    title,
    language,
    createdAt: ctx.now,
    blocks: blocksOf(content, language),
  });
  return addGeneratedCv(ctx, title, pdf);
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

function blocksOf(content: CvContent, language: Language): Block[] {
  const { name, headline, city, phone, email, jobs } = content;

  function section(part: keyof typeof HEADINGS, blocks: Block[]): Block[] {
    return blocks.length > 0
      ? [{ style: 'heading', text: HEADINGS[part][language] }, ...blocks]
      : [];
  }

  return [
    { style: 'title', text: name },
    { style: 'subtitle', text: headline },
    { style: 'label', text: [city, phone, email].filter(Boolean).join(' · ') },
    ...section('jobs', jobs.flatMap(jobBlocks)),
    ...(['certificates', 'education', 'skills'] as const).flatMap((part) =>
      section(part, bullets(content[part])),
    ),
  ];
}

function jobBlocks({ title, employer, dates, tasks }: CvContent['jobs'][number]): Block[] {
  const where: Block[] = employer ? [{ style: 'note', text: employer }] : [];
  return [{ style: 'strong', text: title, aside: dates }, ...where, ...bullets(tasks)];
}

function bullets(lines: string): Block[] {
  return lines
    .split('\n')
    .map((line) => line.replace(/^\s*[-–•*]/, '').trim())
    .filter(Boolean)
    .map((line) => ({ style: 'body', text: `• ${line}` }));
}
