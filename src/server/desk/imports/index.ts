import { and, desc, eq, gt } from 'drizzle-orm';
import type { Content } from '../../platform/http/endpoint';
import type { Field } from '../../platform/pages/field';
import { form } from '../kit/forms';
import { deskPage } from '../kit/layout';
import { card, dateAndTime, section, type Standing } from '../kit/parts';
import type { DeskContext, StaffRoute } from '../kit/route';
import { table } from '../kit/table';
import { WORDS } from '../kit/words';
import { importerField, importPage } from './importPage';
import { exportRemarks } from './reportView';
import { confirm, drop, importPath, tryAgain } from './steps';
import { deskImports, type ImportRow } from './tables';

const PATH = '/desk/imports';
const ONE_DROP = { megabytes: 100, count: 2000 };

const STANDINGS: Record<ImportRow['stage'], Standing> = {
  trying: [{ fr: 'En lecture', en: 'Being read' }, 'plain'],
  tried: [{ fr: 'Pas importé', en: 'Not imported' }, 'wait'],
  importing: [{ fr: 'Import en cours', en: 'Importing' }, 'plain'],
  imported: [{ fr: 'Importé', en: 'Imported' }, 'good'],
};

const FILE: Field = {
  name: 'file',
  type: 'file',
  label: { fr: 'Déposez ou choisissez un fichier', en: 'Drop or choose a file' },
  hint: {
    fr: `Excel, CSV, JSON ou PDF, ${ONE_DROP.megabytes} Mo au plus. Si une liste nomme des PDF, déposez-les avec elle.`,
    en: `Excel, CSV, JSON or PDF, up to ${ONE_DROP.megabytes} MB. If a list names PDFs, drop them with it.`,
  },
  multiple: true,
  required: true,
};

async function dropPage(ctx: DeskContext): Promise<Content> {
  const { id, fileName, stage, createdAt, staffId, expiresAt } = deskImports;
  const recent = await ctx.db
    .select({ id, fileName, stage, createdAt })
    .from(deskImports)
    .where(and(eq(staffId, ctx.staff.id), gt(expiresAt, ctx.now)))
    .orderBy(desc(createdAt));
  const list = table(ctx, recent, {
    columns: [
      [WORDS.file, (one) => one.fileName, importPath],
      [WORDS.sentOn, (one) => dateAndTime(ctx, one.createdAt)],
      [WORDS.status, (one) => STANDINGS[one.stage]],
    ],
  });
  const label = { fr: 'Voir ce qu’il ferait', en: 'See what it would do' };
  return deskPage(ctx, {
    under: 'imports',
    body: [
      card(form(ctx, { to: PATH, fields: [FILE, importerField(ctx)], label })),
      recent.length > 0
        ? section(
            ctx,
            { fr: 'Vos fichiers des dernières 24 heures', en: 'Your files of the last 24 hours' },
            list,
          )
        : null,
    ],
  });
}

/** Each importer asks for its own role as well. */
const role = 'recruiter';

export const importRoutes: StaffRoute[] = [
  { method: 'GET', path: PATH, role, handle: dropPage },
  { method: 'POST', path: PATH, role, handle: drop, takesFiles: ONE_DROP, formPage: dropPage },
  { method: 'GET', path: `${PATH}/:id`, role, handle: importPage },
  { method: 'GET', path: `${PATH}/:id/remarks.xlsx`, role, handle: exportRemarks },
  { method: 'POST', path: `${PATH}/:id`, role, handle: tryAgain, formPage: importPage },
  { method: 'POST', path: `${PATH}/:id/confirmation`, role, handle: confirm, formPage: importPage },
];
