import { inArray } from 'drizzle-orm';
import { z } from 'zod';
import { refField } from '@shared/api/fields';
import { parseOrRefuse } from '@shared/api/refusals';
import { fullName } from '@shared/identity/accounts/profile';
import { DAY_MS, DEFAULT_TIME_ZONE, instantAt, shiftInstant } from '@shared/time';
import { proposalInputSchema } from '@shared/work/proposals/proposal';
import type { Content } from '../../platform/http/endpoint';
import type { Field } from '../../platform/pages/field';
import { html } from '../../platform/pages/page';
import { siteOf } from '../../work/assignments/site';
import { sendCall } from '../../work/proposals/calls';
import { siteFields, siteSchema } from '../../work/proposals/site';
import { workers } from '../../work/workers/tables';
import { form } from '../kit/forms';
import { deskPage } from '../kit/layout';
import { logAct } from '../kit/log';
import { card, emptyState, heading, linkButton, row } from '../kit/parts';
import { deskRefusals } from '../kit/refusals';
import type { DeskContext, Redirect } from '../kit/route';
import { centsIn, contractTypeField, newReference } from '../kit/typed';
import { WORDS } from '../kit/words';
import { callPath, CHOOSE_WORKERS } from './callPages';

const callSchema = z.object({
  ref: refField,
  places: z.coerce.number().int().min(1).max(1000),
  weeklyHours: z
    .string()
    .overwrite((typed) => typed.replace(',', '.'))
    .pipe(z.coerce.number<string>().min(1).max(60)),
  respondBy: z.iso
    .datetime({ local: true, precision: -1 })
    .transform((local) => instantAt(DEFAULT_TIME_ZONE, local.slice(0, 10), local.slice(11, 16))),
});

function callFields(ctx: DeskContext): Field[] {
  const tomorrow = ctx.format.pattern(shiftInstant(ctx.now, DAY_MS), "yyyy-MM-dd'T'HH:00");
  return [
    { name: 'title', label: WORDS.jobTitle, required: true },
    { name: 'client', label: 'Client', required: true },
    {
      name: 'places',
      type: 'number',
      label: { fr: 'Nombre de postes', en: 'Number of places' },
      value: '1',
      required: true,
    },
    ...siteFields({}),
    contractTypeField(ctx),
    {
      name: 'startDate',
      type: 'date',
      label: WORDS.firstDay,
      value: ctx.query.day,
      required: true,
    },
    { name: 'endDate', type: 'date', label: WORDS.lastDay, required: true },
    {
      name: 'respondBy',
      type: 'datetime-local',
      label: WORDS.respondBy,
      value: tomorrow,
      required: true,
    },
    {
      name: 'hourlyRate',
      label: { fr: 'Taux horaire brut (€)', en: 'Gross hourly rate (€)' },
      required: true,
    },
    {
      name: 'weeklyHours',
      label: { fr: 'Heures par semaine', en: 'Hours a week' },
      value: '35',
      required: true,
    },
    { name: 'description', type: 'lines', label: 'Description' },
  ];
}

export async function newCallPage(ctx: DeskContext): Promise<Content> {
  const chosen = await ctx.db
    .select()
    .from(workers)
    .where(inArray(workers.workerRef, ctx.ticked('worker')))
    .orderBy(workers.lastName);
  if (chosen.length === 0) {
    const first = {
      fr: 'Choisissez d’abord à qui la proposer.',
      en: 'First choose who to propose it to.',
    };
    const body = [
      emptyState(ctx, first),
      row(linkButton(ctx, '/desk/workers', CHOOSE_WORKERS, 'primary')),
    ];
    return deskPage(ctx, { under: 'proposals', title: WORDS.propose, body });
  }

  const ticks = chosen.map(
    (worker) =>
      html`<label class="tick"
        ><input
          type="checkbox"
          name="worker"
          value="${worker.workerRef}"
          checked
        />${fullName(worker)}</label
      >`,
  );
  const sending = form(ctx, {
    to: '/desk/new-proposal',
    hidden: { ref: newReference('M') },
    intro: [
      heading(ctx, { fr: 'Pour qui', en: 'For whom' }),
      row(ticks),
      heading(ctx, { fr: 'La mission', en: 'The job' }),
    ],
    fields: callFields(ctx),
    label: { fr: 'Envoyer la proposition', en: 'Send the proposal' },
  });
  return deskPage(ctx, { under: 'proposals', title: WORDS.propose, body: card(sending) });
}

export async function sendNewCall(ctx: DeskContext): Promise<Redirect> {
  const { typed } = ctx;
  const workerRefs = ctx.ticked('worker');
  if (workerRefs.length === 0) throw deskRefusals.nobody_chosen();
  const { ref, places, weeklyHours, respondBy } = parseOrRefuse(callSchema, typed);
  if (respondBy <= ctx.now) throw deskRefusals.already_past().at('respondBy');
  const site = parseOrRefuse(siteSchema, typed);
  const proposal = parseOrRefuse(proposalInputSchema, {
    ...typed,
    ...siteOf({ ...site, lat: null, lng: null }),
    respondBy,
    hourlyRateCents: centsIn(typed, 'hourlyRate'),
    weeklyMinutes: Math.round(weeklyHours * 60),
  });

  await sendCall(ctx, { ref, places, site }, proposal, workerRefs);
  await logAct(ctx, { fr: `A envoyé la proposition ${ref}`, en: `Sent proposal ${ref}` });
  return {
    to: callPath({ ref }),
    notice: { fr: 'La proposition est envoyée.', en: 'The proposal has been sent.' },
  };
}
