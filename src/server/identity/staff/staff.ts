import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { emailField } from '@shared/api/fields';
import { STAFF_ROLES } from '@shared/identity/staff/role';
import type { Context } from '../../platform/context';
import { staff, type StaffRow } from './tables';

export const colleagueSchema = z.object({ email: emailField, role: z.enum(STAFF_ROLES) });

/** Someone who is already there takes the new role. */
export async function addStaff(
  { db, now }: Context,
  { email, role }: z.infer<typeof colleagueSchema>,
): Promise<void> {
  await db
    .insert(staff)
    .values({ email, role, createdAt: now })
    .onConflictDoUpdate({ target: staff.email, set: { role } });
}

/** Their tokens go with them. Says whether there was such a person. */
export async function removeStaff({ db }: Context, email: string): Promise<boolean> {
  const { rowCount } = await db.delete(staff).where(eq(staff.email, email));
  return Boolean(rowCount);
}

export function listStaff({ db }: Context): Promise<StaffRow[]> {
  return db.select().from(staff).orderBy(staff.email);
}

export async function hasStaff({ db }: Pick<Context, 'db'>): Promise<boolean> {
  return (await db.$count(staff)) > 0;
}
