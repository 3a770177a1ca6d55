import { and, eq, getTableColumns, gte, or } from 'drizzle-orm';
import { dayField } from '@shared/api/fields';
import type { Page } from '@shared/api/list';
import { fullName } from '@shared/identity/accounts/profile';
import { DEFAULT_TIME_ZONE, instantAt } from '@shared/time';
import { profiles, type ProfileRow } from '../../identity/profiles/tables';
import { readPage } from '../../platform/db/page';
import type { Content } from '../../platform/http/endpoint';
import { workers, type WorkerRow } from '../../work/workers/tables';
import { exportButton, exportList, shownSlice, type Slice } from '../kit/excel';
import { filters } from '../kit/forms';
import { deskPage, MENU } from '../kit/layout';
import { dateAndTime } from '../kit/parts';
import { personPath, type DeskContext, type StaffRoute } from '../kit/route';
import { pagedTable, type Column } from '../kit/table';
import { deskLog } from '../kit/tables';
import { valueIn } from '../kit/typed';
import { WORDS } from '../kit/words';

type Entry = typeof deskLog.$inferSelect & { worker: WorkerRow | null; account: ProfileRow | null };

function readLog({ db, query }: DeskContext, slice: Slice): Promise<Page<Entry>> {
  const { staff, worker } = query;
  const since = valueIn(query, 'since', dayField.optional());
  const entries = db
    .select({ ...getTableColumns(deskLog), worker: workers, account: profiles })
    .from(deskLog)
    .leftJoin(workers, eq(workers.workerRef, deskLog.workerRef))
    .leftJoin(profiles, eq(profiles.id, deskLog.profileId))
    .$dynamic();
  const where = and(
    since ? gte(deskLog.at, instantAt(DEFAULT_TIME_ZONE, since)) : undefined,
    staff ? eq(deskLog.staffEmail, staff.toLowerCase()) : undefined,
    worker ? or(eq(deskLog.workerRef, worker), eq(profiles.workerRef, worker)) : undefined,
  );
  return readPage(entries, { ...slice, where, by: { id: deskLog.id } });
}

function columnsFor(ctx: DeskContext): Column<Entry>[] {
  return [
    [{ fr: 'Quand', en: 'When' }, ({ at }) => dateAndTime(ctx, at)],
    [{ fr: 'Qui', en: 'Who' }, ({ staffEmail }) => staffEmail],
    [{ fr: 'Quoi', en: 'What' }, ({ what }) => what],
    [
      { fr: 'Au sujet de', en: 'About' },
      ({ worker, account, workerRef }) => {
        const person = worker ?? account;
        return person ? fullName(person) : workerRef;
      },
      personPath,
    ],
  ];
}

async function logPage(ctx: DeskContext): Promise<Content> {
  return deskPage(ctx, {
    under: 'log',
    tools: exportButton(ctx, '/desk/log.xlsx'),
    body: [
      filters(ctx, [
        {
          name: 'staff',
          type: 'email',
          label: { fr: 'E-mail d’un collègue', en: 'A colleague’s e-mail' },
        },
        { name: 'worker', label: WORDS.workerRef },
        { name: 'since', type: 'date', label: { fr: 'Depuis le', en: 'Since' } },
      ]),
      pagedTable(ctx, await readLog(ctx, shownSlice(ctx)), {
        columns: columnsFor(ctx),
        empty: {
          fr: 'Ce que l’équipe ouvre et décide sera noté ici.',
          en: 'What the staff open and decide will be recorded here.',
        },
      }),
    ],
  });
}

export const logRoutes: StaffRoute[] = [
  { method: 'GET', path: '/desk/log', role: 'admin', handle: logPage },
  {
    method: 'GET',
    path: '/desk/log.xlsx',
    role: 'admin',
    handle: (ctx) => exportList(ctx, MENU.log.title, columnsFor(ctx), readLog),
  },
];
