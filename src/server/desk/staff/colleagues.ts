import { emailField } from '@shared/api/fields';
import { parseOrRefuse } from '@shared/api/refusals';
import { actsAs } from '@shared/identity/staff/role';
import { findStaff } from '../../identity/staff/signIn';
import { addStaff, colleagueSchema, listStaff, removeStaff } from '../../identity/staff/staff';
import type { StaffRow } from '../../identity/staff/tables';
import { takeTurn } from '../../platform/db/client';
import type { Content } from '../../platform/http/endpoint';
import { action, form } from '../kit/forms';
import { deskPage } from '../kit/layout';
import { logAct } from '../kit/log';
import { card, factRow, heading, hint, type Markup } from '../kit/parts';
import { deskRefusals } from '../kit/refusals';
import type { DeskContext, Redirect, StaffRoute } from '../kit/route';
import { table } from '../kit/table';
import { valueIn } from '../kit/typed';
import { ROLE_NAMES, WORDS } from '../kit/words';

const PATH = '/desk/staff';
const ROLE = { fr: 'Rôle', en: 'Role' };

async function staffPage(ctx: DeskContext): Promise<Content> {
  const address = `${ctx.settings.PUBLIC_URL}/desk`;
  const list = table(ctx, await listStaff(ctx), {
    columns: [
      [WORDS.email, ({ email }) => email],
      [ROLE, ({ role }) => [ROLE_NAMES[role], 'plain']],
      [{ fr: 'Depuis le', en: 'Since' }, ({ createdAt }) => ctx.format.date(createdAt)],
    ],
    actions: (colleague) => (colleague.id === ctx.staff.id ? null : removal(ctx, colleague)),
  });
  const adding = card(
    heading(ctx, {
      fr: 'Ajouter quelqu’un, ou changer son rôle',
      en: 'Add someone, or change their role',
    }),
    factRow(ctx, [
      [
        ROLE_NAMES.recruiter,
        {
          fr: 'Offres, candidatures, missions, contrats',
          en: 'Offers, applications, assignments, contracts',
        },
      ],
      [
        ROLE_NAMES.payroll,
        {
          fr: 'Aussi la paie, les RIB, les arrêts maladie',
          en: 'Also pay, bank details, sick notes',
        },
      ],
      [
        ROLE_NAMES.admin,
        { fr: 'Aussi l’équipe, les comptes, le journal', en: 'Also staff, accounts, the log' },
      ],
    ]),
    form(ctx, {
      to: PATH,
      fields: [
        { name: 'email', type: 'email', label: WORDS.email, required: true },
        { name: 'role', label: ROLE, options: Object.entries(ROLE_NAMES) },
      ],
      label: WORDS.save,
      beside: hint(ctx, {
        fr: `La personne se connecte ensuite sur ${address}`,
        en: `They then sign in at ${address}`,
      }),
    }),
  );
  return deskPage(ctx, { under: 'staff', body: [list, adding] });
}

function removal(ctx: DeskContext, { email }: StaffRow): Markup {
  return action(ctx, {
    to: `${PATH}/removal`,
    hidden: { email },
    label: { fr: 'Retirer', en: 'Remove' },
    look: 'danger',
    explain: {
      fr: `${email} perd tout de suite l’accès au bureau.`,
      en: `${email} loses access to the desk at once.`,
    },
  });
}

/** Nobody changes their own access, and two admins cannot remove each other, so one always remains. */
async function requireOtherThanSelf(ctx: DeskContext, email: string): Promise<void> {
  if (email === ctx.staff.email) throw deskRefusals.own_access();
  await takeTurn(ctx.db, 'staff');
  const self = await findStaff(ctx, ctx.token);
  if (!self || !actsAs(self, 'admin')) throw deskRefusals.role_too_low();
}

async function add(ctx: DeskContext): Promise<Redirect> {
  const { email, role } = parseOrRefuse(colleagueSchema, ctx.typed);
  await requireOtherThanSelf(ctx, email);
  await addStaff(ctx, { email, role });
  const { fr, en } = ROLE_NAMES[role];
  await logAct(ctx, {
    fr: `A donné le rôle « ${fr} » à ${email}`,
    en: `Gave ${email} the role “${en}”`,
  });
  return { to: PATH, notice: WORDS.saved };
}

async function remove(ctx: DeskContext): Promise<Redirect> {
  const email = valueIn(ctx.typed, 'email', emailField);
  await requireOtherThanSelf(ctx, email);
  if (await removeStaff(ctx, email))
    await logAct(ctx, {
      fr: `A retiré ${email} de l’équipe`,
      en: `Removed ${email} from the staff`,
    });
  return { to: PATH, notice: WORDS.saved };
}

export const colleagueRoutes: StaffRoute[] = [
  { method: 'GET', path: PATH, role: 'admin', handle: staffPage },
  { method: 'POST', path: PATH, role: 'admin', handle: add, formPage: staffPage },
  { method: 'POST', path: `${PATH}/removal`, role: 'admin', handle: remove },
];
