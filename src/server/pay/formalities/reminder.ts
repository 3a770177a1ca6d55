import { and, between, eq, inArray, isNotNull, lt, sum } from 'drizzle-orm';
import { linkTo } from '@shared/links';
import { declarationDays, lastOpenedMonth } from '@shared/pay/check/declaration';
import { agencyDay, isWithin, monthRange, type Month } from '@shared/time';
import type { AccountContext } from '../../identity/access/callers';
import { notify, type Notice } from '../../identity/notifications/notify';
import { profiles } from '../../identity/profiles/tables';
import { transact, type Context } from '../../platform/context';
import { only } from '../../platform/db/rows';
import type { Job } from '../../platform/jobs/job';
import { diaryEntries } from '../diary/tables';
import { declarationReminders as reminders } from './tables';

const BATCH_SIZE = 100;

export async function wantsReminder({ db, profile }: AccountContext): Promise<boolean> {
  return (await db.$count(reminders, eq(reminders.profileId, profile.id))) > 0;
}

export async function setReminder(
  { db, profile, now }: AccountContext,
  wanted: boolean,
): Promise<{ wanted: boolean }> {
  const lastMonth = lastOpenedMonth(agencyDay(now));
  if (wanted)
    await db.insert(reminders).values({ profileId: profile.id, lastMonth }).onConflictDoNothing();
  else await db.delete(reminders).where(eq(reminders.profileId, profile.id));
  return { wanted };
}

export const reminderJob: Job = {
  name: 'declaration-reminder',
  cron: '23 7-17 * * *',
  async run(ctx) {
    const today = agencyDay(ctx.now);
    const month = lastOpenedMonth(today);
    if (isWithin(declarationDays(month), today)) await remindAll(ctx, month);
  },
};

/** Each row is marked in the transaction that tells its owner, so nobody is told twice. */
async function remindAll(ctx: Context, month: Month): Promise<void> {
  const told = await transact(ctx, async (tx) => {
    const linked = tx.db
      .select({ id: profiles.id })
      .from(profiles)
      .where(isNotNull(profiles.workerRef));
    const batch = tx.db
      .select({ profileId: reminders.profileId })
      .from(reminders)
      .where(and(lt(reminders.lastMonth, month), inArray(reminders.profileId, linked)))
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true });
    const rows = await tx.db
      .update(reminders)
      .set({ lastMonth: month })
      .where(inArray(reminders.profileId, batch))
      .returning();

    for (const { profileId } of rows) {
      await notify(
        tx,
        { profileId },
        reminderNotice(month, await minutesElsewhere(tx, profileId, month)),
      );
    }
    return rows.length;
  });
  if (told > 0) await remindAll(ctx, month);
}

async function minutesElsewhere({ db }: Context, profileId: string, month: Month): Promise<number> {
  const { from, to } = monthRange(month);
  const rows = await db
    .select({ minutes: sum(diaryEntries.minutes) })
    .from(diaryEntries)
    .where(
      and(
        eq(diaryEntries.profileId, profileId),
        between(diaryEntries.date, from, to),
        eq(diaryEntries.otherEmployer, true),
      ),
    );
  return Number(only(rows).minutes);
}

function reminderNotice(month: Month, elsewhere: number): Notice {
  return {
    topic: 'pay',
    priority: 'low',
    link: linkTo('Declaration'),
    wording(format) {
      const lastDay = format.dayAndMonth(declarationDays(month).to);
      const hours = elsewhere > 0 ? format.duration(elsewhere) : '';
      return {
        fr: {
          title: 'L’actualisation France Travail est ouverte',
          body:
            `Déclarez ${format.month(month)} au plus tard le ${lastDay}.` +
            (hours && ` Pensez aux ${hours} faites pour un autre employeur.`),
        },
        en: {
          title: 'The monthly declaration is open',
          body:
            `Declare ${format.month(month)} to France Travail by ${lastDay}.` +
            (hours && ` Remember the ${hours} worked for another employer.`),
        },
      };
    },
  };
}
