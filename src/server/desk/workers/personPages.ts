import { eq } from 'drizzle-orm';
import { emailField } from '@shared/api/fields';
import { fullName } from '@shared/identity/accounts/profile';
import { actsAs } from '@shared/identity/staff/role';
import type { Worker } from '@shared/work/workers/worker';
import { profiles } from '../../identity/profiles/tables';
import type { Content } from '../../platform/http/endpoint';
import { readObjection } from '../../work/vault/objection';
import { readWorker } from '../../work/workers/workers';
import { action, filters } from '../kit/forms';
import { deskPage } from '../kit/layout';
import { logAct } from '../kit/log';
import {
  card,
  emptyState,
  factRow,
  heading,
  hint,
  linkButton,
  row,
  type Markup,
} from '../kit/parts';
import { deskRefusals } from '../kit/refusals';
import {
  personPath,
  withQuery,
  workerPath,
  type DeskContext,
  type Outcome,
  type Person,
} from '../kit/route';
import { valueIn } from '../kit/typed';
import { WORDS } from '../kit/words';
import { namedAccount } from './accountActs';
import { accountCard } from './accountCard';
import { ACCOUNT_SHELVES } from './accountShelves';
import { CONTACT_SHELVES } from './contactShelves';
import { detailFields } from './details';
import { PAY_SHELVES } from './payShelves';
import { shelfSection } from './shelf';
import { WORK_SHELVES } from './workShelves';

export const SHELVES = [...WORK_SHELVES, ...PAY_SHELVES, ...ACCOUNT_SHELVES, ...CONTACT_SHELVES];

async function openRecords(ctx: DeskContext, person: Person): Promise<Markup> {
  await logAct(ctx, { fr: 'A ouvert le dossier', en: 'Opened the record' }, person);
  const sections: Markup[] = [];
  for (const shelf of SHELVES) sections.push(await shelfSection(ctx, shelf, person));
  const empty = {
    fr: 'Ses missions et ses documents apparaîtront ici.',
    en: 'Their assignments and documents will appear here.',
  };
  return sections.some(Boolean) ? sections : emptyState(ctx, empty);
}

export async function workerPage(
  ctx: DeskContext,
  workerRef = ctx.params.workerRef!,
): Promise<Content> {
  const worker = await readWorker(ctx, workerRef);
  const [account] = await ctx.db.select().from(profiles).where(eq(profiles.workerRef, workerRef));
  const propose = withQuery('/desk/new-proposal', { worker: workerRef });
  return deskPage(ctx, {
    under: 'workers',
    title: fullName(worker),
    tools: linkButton(ctx, propose, WORDS.propose, 'primary'),
    body: [
      await recordCard(ctx, worker),
      account ? await accountCard(ctx, account) : unlinkedCard(ctx, worker),
      await openRecords(ctx, worker),
    ],
  });
}

async function recordCard(ctx: DeskContext, worker: Worker): Promise<Markup> {
  const doesPayroll = actsAs(ctx.staff, 'payroll');
  const wantsPaper = doesPayroll && (await readObjection(ctx, worker.workerRef)).objects;
  const edit = action(ctx, {
    to: workerPath(worker),
    label: { fr: 'Modifier le dossier', en: 'Edit the record' },
    fields: detailFields(ctx, worker),
  });
  const changeAddress = action(ctx, {
    to: `${workerPath(worker)}/email`,
    label: { fr: 'Changer l’e-mail du dossier', en: 'Change the record’s e-mail' },
    explain: {
      fr: 'L’invitation va à cette adresse, et qui la reçoit peut ouvrir ce dossier. Un compte déjà relié garde sa propre adresse.',
      en: 'The invitation goes to this address, and whoever gets it can open this record. An account that is already linked keeps its own address.',
    },
    fields: [{ name: 'email', type: 'email', label: WORDS.email, value: worker.email }],
  });
  return card(
    heading(ctx, { fr: 'Dossier de l’agence', en: 'The agency’s record' }),
    factRow(ctx, [
      [WORDS.workerRef, worker.workerRef],
      [WORDS.branch, worker.branchName],
      [WORDS.email, worker.email],
      [WORDS.phone, worker.phone],
      [
        { fr: 'Plafond d’acompte', en: 'Advance ceiling' },
        doesPayroll ? ctx.format.money(worker.advanceCeilingCents) : null,
      ],
      [
        { fr: 'Bulletins de paie', en: 'Payslips' },
        wantsPaper ? { fr: 'Sur papier', en: 'On paper' } : null,
      ],
    ]),
    doesPayroll ? row(edit, actsAs(ctx.staff, 'admin') ? changeAddress : null) : null,
  );
}

function unlinkedCard(ctx: DeskContext, worker: Worker): Markup {
  const base = workerPath(worker);
  return card(
    heading(ctx, WORDS.appAccount),
    hint(ctx, {
      fr: 'Aucun compte n’est relié à ce dossier.',
      en: 'No account is linked to this record.',
    }),
    worker.email ? null : hint(ctx, deskRefusals.no_address().worded(ctx.format)),
    row(
      worker.email
        ? action(ctx, {
            to: `${base}/invitation`,
            label: { fr: 'Inviter', en: 'Invite' },
            look: 'primary',
          })
        : null,
      actsAs(ctx.staff, 'admin')
        ? linkButton(ctx, `${base}/link`, {
            fr: 'Relier un compte à la main',
            en: 'Link an account by hand',
          })
        : null,
    ),
  );
}

/** A candidate's page or, once the account is linked, its worker's. */
export async function accountPage(ctx: DeskContext): Promise<Content> {
  const account = await namedAccount(ctx);
  if (account.workerRef) return workerPage(ctx, account.workerRef);
  return deskPage(ctx, {
    under: 'accounts',
    title: fullName(account).trim() || account.email,
    tools: actsAs(ctx.staff, 'payroll')
      ? linkButton(ctx, withQuery('/desk/new-worker', { account: account.id }), {
          fr: 'Créer son dossier d’intérimaire',
          en: 'Create their worker record',
        })
      : null,
    body: [await accountCard(ctx, account), await openRecords(ctx, account)],
  });
}

export async function findAccountPage(ctx: DeskContext): Promise<Outcome> {
  const email = valueIn(ctx.query, 'email', emailField.optional());
  const [account] = email
    ? await ctx.db.select().from(profiles).where(eq(profiles.email, email))
    : [];
  if (account) return { to: personPath({ ...account, profileId: account.id }) };
  return deskPage(ctx, {
    under: 'accounts',
    body: [
      hint(ctx, {
        fr: 'Retrouvez le compte d’un candidat ou d’un intérimaire, pour changer son adresse, ou pour l’exporter ou l’effacer sur sa demande écrite.',
        en: 'Find a candidate’s or a worker’s account, to change its address, or to export or erase it on their written request.',
      }),
      filters(ctx, [{ name: 'email', type: 'email', label: WORDS.email, required: true }]),
      email ? emptyState(ctx, WORDS.noSuchAccount) : null,
    ],
  });
}
