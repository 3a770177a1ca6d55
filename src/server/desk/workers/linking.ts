import { eq } from 'drizzle-orm';
import { emailField } from '@shared/api/fields';
import { parseOrRefuse } from '@shared/api/refusals';
import { fullName } from '@shared/identity/accounts/profile';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import { workerRefusals } from '@shared/work/workers/refusals';
import { isSamePerson } from '@shared/work/workers/samePerson';
import type { Worker } from '@shared/work/workers/worker';
import { profiles } from '../../identity/profiles/tables';
import type { Content } from '../../platform/http/endpoint';
import { enqueue, type Job } from '../../platform/jobs/job';
import { inviteByHand, inviteWorkers } from '../../work/workers/invitations';
import { linkByProfile, unlinkAccount } from '../../work/workers/linking';
import { readWorker } from '../../work/workers/workers';
import { filters, form } from '../kit/forms';
import { deskPage } from '../kit/layout';
import { logAct } from '../kit/log';
import { card, emptyState, factRow, hint, linkButton, note, type Markup } from '../kit/parts';
import { deskRefusals } from '../kit/refusals';
import { workerPath, type DeskContext, type Redirect } from '../kit/route';
import { valueIn } from '../kit/typed';
import { WORDS } from '../kit/words';

export const inviteEveryoneJob: Job = {
  name: 'invite-workers',
  timeoutSeconds: 3600,
  run: (ctx) => inviteWorkers(ctx),
};

export async function inviteEveryone(ctx: DeskContext): Promise<Redirect> {
  await enqueue(ctx, inviteEveryoneJob, {});
  await logAct(ctx, { fr: 'A invité tous les intérimaires', en: 'Invited all the workers' });
  return {
    to: '/desk/workers',
    notice: {
      fr: 'Les invitations sont en cours d’envoi.',
      en: 'The invitations are on their way.',
    },
  };
}

/** It goes to the address on the record and shows nothing here, so whoever sends it gains no access. */
export async function invite(ctx: DeskContext): Promise<Redirect> {
  const worker = await readWorker(ctx, ctx.params.workerRef!);
  if (worker.profileId) throw workerRefusals.worker_already_linked();
  if (!worker.email) throw deskRefusals.no_address();
  await inviteByHand(ctx, worker.workerRef, worker.email);
  await logAct(ctx, { fr: 'A envoyé une invitation', en: 'Sent an invitation' }, worker);
  return {
    to: workerPath(worker),
    notice: { fr: 'L’invitation est envoyée.', en: 'The invitation has been sent.' },
  };
}

export async function linkPage(ctx: DeskContext): Promise<Content> {
  const worker = await readWorker(ctx, ctx.params.workerRef!);
  const email = valueIn(ctx.query, 'email', emailField.optional());
  return deskPage(ctx, {
    under: 'workers',
    title: {
      fr: `Relier un compte à ${fullName(worker)}`,
      en: `Link an account to ${fullName(worker)}`,
    },
    tools: linkButton(ctx, workerPath(worker), WORDS.backToRecord),
    body: [
      hint(ctx, {
        fr: 'Saisissez l’adresse avec laquelle cette personne se connecte à l’application.',
        en: 'Enter the address with which this person signs in to the app.',
      }),
      filters(ctx, [{ name: 'email', type: 'email', label: WORDS.email, required: true }]),
      email ? await accountToLink(ctx, worker, email) : null,
    ],
  });
}

/** Shows whose account it is first, so that one slip cannot open someone's payslips to someone else. */
async function accountToLink(ctx: DeskContext, worker: Worker, email: string): Promise<Markup> {
  const [account] = await ctx.db.select().from(profiles).where(eq(profiles.email, email));
  if (!account) return emptyState(ctx, WORDS.noSuchAccount);
  const otherName = {
    fr: 'Le nom du compte n’est pas celui du dossier.',
    en: 'The account’s name is not the one on the record.',
  };
  return card(
    factRow(ctx, [
      [WORDS.name, fullName(account)],
      [WORDS.email, email],
      [WORDS.phone, account.phone],
    ]),
    isSamePerson({ ...worker, email: null }, account) ? null : note(ctx.say(otherName), 'wait'),
    hint(ctx, {
      fr: `Ce compte verra tous les contrats et bulletins de paie de ${fullName(worker)}.`,
      en: `This account will see all of ${fullName(worker)}’s contracts and payslips.`,
    }),
    form(ctx, {
      to: `${workerPath(worker)}/link`,
      hidden: { profileId: account.id, email },
      label: { fr: 'Relier ce compte', en: 'Link this account' },
    }),
  );
}

export async function link(ctx: DeskContext): Promise<Redirect> {
  const workerRef = ctx.params.workerRef!;
  const account = parseOrRefuse(agencyWorkerRoutes.link.body, ctx.typed);
  await linkByProfile(ctx, workerRef, account);
  await logAct(
    ctx,
    { fr: 'A relié un compte', en: 'Linked an account' },
    { ...account, workerRef },
  );
  return {
    to: workerPath({ workerRef }),
    notice: { fr: 'Le compte est relié.', en: 'The account is linked.' },
  };
}

export async function unlink(ctx: DeskContext): Promise<Redirect> {
  const worker = await readWorker(ctx, ctx.params.workerRef!);
  await unlinkAccount(ctx, worker.workerRef);
  await logAct(ctx, { fr: 'A détaché le compte', en: 'Unlinked the account' }, worker);
  return {
    to: workerPath(worker),
    notice: { fr: 'Le compte est détaché.', en: 'The account is unlinked.' },
  };
}
