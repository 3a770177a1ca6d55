import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Format } from '@shared/format';
import type { Translated } from '@shared/language';
import type { Instant } from '@shared/time';
import { notify } from '../../identity/notifications/notify';
import { announceStatement } from '../../pay/statements/notices';
import { findStatement } from '../../pay/statements/reads';
import { statements } from '../../pay/statements/tables';
import type { Context } from '../../platform/context';
import { found, only } from '../../platform/db/rows';
import { toSignNotice } from '../../work/contracts/notices';
import { presentContracts } from '../../work/contracts/reads';
import { contracts } from '../../work/contracts/tables';
import { WORDS } from '../kit/words';
import { signingReminders } from './tables';

/** Something that a worker is asked to sign. */
export interface Signable {
  name: 'contracts' | 'statements';
  title: Translated;
  table: typeof contracts | typeof statements;
  since: SQL<Instant>;
  version: SQL<number>;
  /** What tells one from another in a list. */
  subject: { label: Translated; value: SQL<string>; word(value: string, format: Format): string };
  remind(ctx: Context, id: string): Promise<void>;
}

function instantOf(column: PgColumn): SQL<Instant> {
  return sql`${column}`.mapWith(contracts.createdAt);
}

export const SIGNABLES: Signable[] = [
  {
    name: 'contracts',
    title: { fr: 'Contrats', en: 'Contracts' },
    table: contracts,
    since: instantOf(contracts.createdAt),
    version: sql`1`,
    subject: {
      label: WORDS.assignment,
      value: sql`${contracts.terms} ->> 'title'`,
      word: (title) => title,
    },
    async remind(ctx, id) {
      const rows = await ctx.db.select().from(contracts).where(eq(contracts.id, id));
      const contract = only(await presentContracts(ctx, rows));
      await notify(ctx, { workerRef: contract.workerRef }, toSignNotice(contract, 'reminder'));
    },
  },
  {
    name: 'statements',
    title: WORDS.statements,
    table: statements,
    since: instantOf(statements.updatedAt),
    version: sql`${statements.version}`,
    subject: {
      label: WORDS.weekOf,
      value: sql`${statements.weekStart}::text`,
      word: (monday, { date }) => date(monday),
    },
    remind: async (ctx, id) => announceStatement(ctx, await findStatement(ctx, id), 'reminder'),
  },
];

export function signableNamed(wanted: string | undefined): Signable {
  return found(SIGNABLES.filter(({ name }) => name === wanted));
}

export function isReminderOf({ table, version }: Signable): SQL | undefined {
  return and(eq(signingReminders.recordId, table.id), eq(signingReminders.version, version));
}
