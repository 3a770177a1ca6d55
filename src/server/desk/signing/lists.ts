import { and, eq, max, ne, notExists, sql } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import { fullName } from '@shared/identity/accounts/profile';
import type { Translated } from '@shared/language';
import { agencyDay, type Instant } from '@shared/time';
import type { WorkerRecordKey } from '@shared/work/workers/record';
import { profiles } from '../../identity/profiles/tables';
import { readPage } from '../../platform/db/page';
import { holdsDaysFrom } from '../../work/assignments/find';
import { assignments } from '../../work/assignments/tables';
import { contracts } from '../../work/contracts/tables';
import { workers, type WorkerRow } from '../../work/workers/tables';
import { inChosenBranch } from '../kit/branches';
import type { Slice } from '../kit/excel';
import { badge, dateAndTime, type Markup } from '../kit/parts';
import { workerPath, type DeskContext } from '../kit/route';
import type { Column } from '../kit/table';
import { WORDS } from '../kit/words';
import { attachContractAction } from './contracts';
import { remindAction } from './reminders';
import { isReminderOf, SIGNABLES, type Signable } from './signables';
import { signingReminders } from './tables';

interface Unsigned extends WorkerRecordKey {
  id: string;
  worker: WorkerRow;
  subject: string;
  since: Instant;
  profileId?: string | null;
  remindedAt?: Instant | null;
}

interface UnsignedList {
  name: string;
  title: Translated;
  read(ctx: DeskContext, slice: Slice): Promise<Page<Unsigned>>;
  columns(ctx: DeskContext): Column<Unsigned>[];
  action(ctx: DeskContext, item: Unsigned): Markup;
}

const WHOSE: Column<Unsigned>[] = [
  [WORDS.name, ({ worker }) => fullName(worker), workerPath],
  [WORDS.workerRef, ({ workerRef }) => workerRef],
];

function waitingToBeSigned(signable: Signable): UnsignedList {
  const { name, title, table, since, subject } = signable;
  return {
    name,
    title,
    read(ctx, slice) {
      const { id, workerRef, ref } = table;
      const lastReminder = ctx.db
        .select({ at: max(signingReminders.sentAt) })
        .from(signingReminders)
        .where(isReminderOf(signable));
      const remindedAt = sql`${lastReminder}`.mapWith(signingReminders.sentAt);
      const query = ctx.db
        .select({
          id,
          workerRef,
          ref,
          since,
          remindedAt,
          subject: subject.value,
          worker: workers,
          profileId: profiles.id,
        })
        .from(table)
        .innerJoin(workers, eq(workers.workerRef, workerRef))
        .leftJoin(profiles, eq(profiles.workerRef, workerRef))
        .$dynamic();
      return readPage(query, {
        ...slice,
        where: and(eq(table.status, 'toSign'), inChosenBranch(ctx)),
        by: { since, id },
        direction: 'asc',
      });
    },
    columns: (ctx) => [
      ...WHOSE,
      [subject.label, (item) => subject.word(item.subject, ctx.format)],
      [WORDS.sentOn, (item) => dateAndTime(ctx, item.since)],
      [
        { fr: 'Dernière relance', en: 'Last reminder' },
        ({ remindedAt }) => (remindedAt ? dateAndTime(ctx, remindedAt) : null),
      ],
    ],
    action: (ctx, item) =>
      item.profileId
        ? remindAction(ctx, name, item, 'list')
        : badge(ctx.say({ fr: 'Pas de compte relié', en: 'No linked account' }), 'quiet'),
  };
}

const withoutContract: UnsignedList = {
  name: 'assignments',
  title: { fr: 'Missions sans contrat', en: 'Assignments with no contract' },
  read(ctx, slice) {
    const { id, workerRef, ref, title, startAt: since } = assignments;
    const itsContracts = ctx.db
      .select()
      .from(contracts)
      .where(
        and(
          eq(contracts.workerRef, workerRef),
          eq(contracts.assignmentId, id),
          ne(contracts.status, 'withdrawn'),
        ),
      );
    const query = ctx.db
      .select({ id, workerRef, ref, since, subject: title, worker: workers })
      .from(assignments)
      .innerJoin(workers, eq(workers.workerRef, workerRef))
      .$dynamic();
    const where = and(
      holdsDaysFrom(agencyDay(ctx.now)),
      notExists(itsContracts),
      inChosenBranch(ctx),
    );
    return readPage(query, { ...slice, where, by: { since, id }, direction: 'asc' });
  },
  columns: ({ format }) => [
    ...WHOSE,
    [WORDS.assignment, ({ subject }) => subject],
    [WORDS.firstDay, ({ since }) => format.date(since)],
  ],
  action: attachContractAction,
};

export const UNSIGNED_LISTS = [...SIGNABLES.map(waitingToBeSigned), withoutContract];
