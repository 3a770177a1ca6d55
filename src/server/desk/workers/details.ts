import { eq } from 'drizzle-orm';
import { emailField } from '@shared/api/fields';
import { parseOrRefuse } from '@shared/api/refusals';
import { workerParams } from '@shared/work/workers/record';
import { workerInputSchema, type WorkerInput } from '@shared/work/workers/worker';
import { profiles } from '../../identity/profiles/tables';
import type { Content } from '../../platform/http/endpoint';
import type { Field, Typed } from '../../platform/pages/field';
import { lockWorker } from '../../work/workers/records';
import { putWorker } from '../../work/workers/workers';
import { form } from '../kit/forms';
import { deskPage } from '../kit/layout';
import { logAct } from '../kit/log';
import { card } from '../kit/parts';
import { deskRefusals } from '../kit/refusals';
import { workerPath, type DeskContext, type Redirect } from '../kit/route';
import { centsIn, eurosToType, valueIn } from '../kit/typed';
import { WORDS } from '../kit/words';

/** The address decides who may open the worker's payslips, so it has a form of its own. */
const detailsSchema = workerInputSchema.omit({ email: true });

export function detailFields(ctx: DeskContext, worker: Partial<WorkerInput> = {}): Field[] {
  return [
    {
      name: 'firstName',
      label: { fr: 'Prénom', en: 'First name' },
      value: worker.firstName,
      required: true,
    },
    {
      name: 'lastName',
      label: { fr: 'Nom', en: 'Last name' },
      value: worker.lastName,
      required: true,
    },
    { name: 'phone', type: 'tel', label: WORDS.phone, value: worker.phone },
    {
      name: 'advanceCeiling',
      label: { fr: 'Plafond d’acompte (€)', en: 'Advance ceiling (€)' },
      value: eurosToType(ctx, worker.advanceCeilingCents),
    },
    { name: 'branchName', label: WORDS.branch, value: worker.branchName },
    {
      name: 'branchPhone',
      type: 'tel',
      label: { fr: 'Téléphone de l’agence', en: 'Branch phone' },
      value: worker.branchPhone,
    },
    {
      name: 'branchEmail',
      type: 'email',
      label: { fr: 'E-mail de l’agence', en: 'Branch e-mail' },
      value: worker.branchEmail,
    },
  ];
}

function detailsIn(typed: Typed): WorkerInput {
  const cleared = { phone: null, branchName: null, branchPhone: null, branchEmail: null };
  return parseOrRefuse(detailsSchema, {
    ...cleared,
    ...typed,
    advanceCeilingCents: centsIn(typed, 'advanceCeiling') ?? 0,
  });
}

/** For a candidate who is taken on, it starts from their account. */
export async function newWorkerPage(ctx: DeskContext): Promise<Content> {
  const { account } = ctx.query;
  const [candidate] = account
    ? await ctx.db.select().from(profiles).where(eq(profiles.id, account))
    : [];
  const fields: Field[] = [
    {
      name: 'workerRef',
      label: WORDS.workerRef,
      hint: { fr: 'Celui de votre logiciel de paie.', en: 'The one in your payroll software.' },
      required: true,
    },
    {
      name: 'email',
      type: 'email',
      label: WORDS.email,
      value: candidate?.email,
      hint: { fr: 'Son invitation y sera envoyée.', en: 'Their invitation will go there.' },
    },
    ...detailFields(ctx, candidate),
  ];
  return deskPage(ctx, {
    under: 'workers',
    title: WORDS.newWorker,
    body: card(form(ctx, { to: '/desk/new-worker', fields, label: WORDS.save })),
  });
}

export async function createWorker(ctx: DeskContext): Promise<Redirect> {
  const key = parseOrRefuse(workerParams, ctx.typed);
  const email = valueIn(ctx.typed, 'email', emailField.optional());
  // The refusal undoes what this would have done to someone who is already there.
  const outcome = await putWorker(ctx, key.workerRef, { ...detailsIn(ctx.typed), email });
  if (outcome !== 'created') throw deskRefusals.worker_exists();
  await logAct(ctx, { fr: 'A créé le dossier', en: 'Created the record' }, key);
  return { to: workerPath(key), notice: WORDS.saved };
}

export async function saveDetails(ctx: DeskContext): Promise<Redirect> {
  const worker = await lockWorker(ctx, ctx.params.workerRef!);
  await putWorker(ctx, worker.workerRef, detailsIn(ctx.typed));
  await logAct(ctx, { fr: 'A modifié le dossier', en: 'Edited the record' }, worker);
  return { to: workerPath(worker), notice: WORDS.saved };
}

export async function saveAddress(ctx: DeskContext): Promise<Redirect> {
  const worker = await lockWorker(ctx, ctx.params.workerRef!);
  const { workerRef, firstName, lastName } = worker;
  const email = valueIn(ctx.typed, 'email', emailField.optional()) ?? null;
  await putWorker(ctx, workerRef, { firstName, lastName, email });
  await logAct(
    ctx,
    { fr: 'A changé l’adresse e-mail du dossier', en: 'Changed the record’s e-mail address' },
    worker,
  );
  return { to: workerPath(worker), notice: WORDS.saved };
}
