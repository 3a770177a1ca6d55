import { parseOrRefuse } from '@shared/api/refusals';
import { agencyDay } from '@shared/time';
import { cancellationInputSchema } from '@shared/work/assignments/assignment';
import { workerRecordParams, type WorkerRecordKey } from '@shared/work/workers/record';
import type { SafeHtml } from '../../platform/pages/page';
import { cancelAssignment } from '../../work/assignments/agency';
import { action } from '../kit/forms';
import { logAct } from '../kit/log';
import { path, workerPath, type DeskContext, type Redirect } from '../kit/route';
import { WORDS } from '../kit/words';

export function endAssignmentAction(
  ctx: DeskContext,
  { workerRef, ref }: WorkerRecordKey,
): SafeHtml {
  return action(ctx, {
    to: path`/desk/workers/${workerRef}/assignments/${ref}/cancellation`,
    label: { fr: 'Arrêter', en: 'End early' },
    explain: {
      fr: `La mission ${ref} est annulée ou écourtée, et la personne est prévenue.`,
      en: `Assignment ${ref} is cancelled or cut short, and the worker is told.`,
    },
    fields: [
      {
        name: 'by',
        label: { fr: 'À l’initiative de', en: 'Ended by' },
        options: [
          ['agency', { fr: 'L’agence', en: 'The agency' }],
          ['client', { fr: 'Le client', en: 'The client' }],
          ['worker', { fr: 'L’intérimaire', en: 'The worker' }],
          ['hired', { fr: 'Le client, qui l’embauche', en: 'The client, who hires them' }],
        ],
      },
      {
        name: 'lastDay',
        type: 'date',
        label: WORDS.lastDay,
        value: agencyDay(ctx.now),
        required: true,
      },
    ],
  });
}

export async function endAssignment(ctx: DeskContext): Promise<Redirect> {
  const key = parseOrRefuse(workerRecordParams, ctx.params);
  await cancelAssignment(ctx, key, parseOrRefuse(cancellationInputSchema, ctx.typed));
  await logAct(
    ctx,
    { fr: `A arrêté la mission ${key.ref}`, en: `Ended assignment ${key.ref}` },
    key,
  );
  return { to: workerPath(key), notice: WORDS.saved };
}
