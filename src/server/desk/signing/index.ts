import { found } from '../../platform/db/rows';
import type { Content } from '../../platform/http/endpoint';
import { branchField } from '../kit/branches';
import { exportButton, exportList, shownSlice } from '../kit/excel';
import { filters } from '../kit/forms';
import { deskPage } from '../kit/layout';
import { chip, row } from '../kit/parts';
import { withQuery, type DeskContext, type StaffRoute } from '../kit/route';
import { pagedTable } from '../kit/table';
import { WORDS } from '../kit/words';
import { UNSIGNED_LISTS } from './lists';
import { remindByHand } from './reminders';

const PATH = '/desk/signatures';

function chosenList({
  query: { kind = 'contracts' },
}: DeskContext): (typeof UNSIGNED_LISTS)[number] {
  return found(UNSIGNED_LISTS.filter(({ name }) => name === kind));
}

async function unsignedPage(ctx: DeskContext): Promise<Content> {
  const list = chosenList(ctx);
  const { branch } = ctx.query;
  return deskPage(ctx, {
    under: 'signatures',
    tools: exportButton(ctx, `${PATH}.xlsx`),
    body: [
      filters(ctx, [await branchField(ctx)], { kind: list.name }),
      row(
        UNSIGNED_LISTS.map(({ name, title }) =>
          chip(withQuery(PATH, { kind: name, branch }), ctx.say(title), name === list.name),
        ),
      ),
      pagedTable(ctx, await list.read(ctx, shownSlice(ctx)), {
        columns: list.columns(ctx),
        actions: (item) => list.action(ctx, item),
        empty: { fr: 'Rien n’est en attente ici.', en: 'Nothing is waiting here.' },
      }),
    ],
  });
}

function exportUnsigned(ctx: DeskContext): Promise<Content> {
  const list = chosenList(ctx);
  return exportList(
    ctx,
    list.title,
    [...list.columns(ctx), [WORDS.reference, ({ ref }) => ref]],
    list.read,
  );
}

export const signingRoutes: StaffRoute[] = [
  { method: 'GET', path: PATH, role: 'recruiter', handle: unsignedPage },
  { method: 'GET', path: `${PATH}.xlsx`, role: 'recruiter', handle: exportUnsigned },
  { method: 'POST', path: `${PATH}/:kind/:id/reminder`, role: 'recruiter', handle: remindByHand },
];
