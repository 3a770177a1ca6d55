/** Each role may do all that those before it may. */
export const STAFF_ROLES = ['recruiter', 'payroll', 'admin'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export function actsAs({ role }: { role: StaffRole }, needed: StaffRole): boolean {
  return STAFF_ROLES.indexOf(role) >= STAFF_ROLES.indexOf(needed);
}
