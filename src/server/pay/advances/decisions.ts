import { commonRefusals } from '@shared/api/refusals';
import type { ParsedInput } from '@shared/api/route';
import type { Wording } from '@shared/identity/notifications/notification';
import type { Translated } from '@shared/language';
import { linkTo } from '@shared/links';
import type { Advance, AdvanceDecision } from '@shared/pay/advances/advance';
import type { agencyAdvanceRoutes } from '@shared/pay/advances/agencyRoutes';
import { dayIn, DEFAULT_TIME_ZONE } from '@shared/time';
import { notify } from '../../identity/notifications/notify';
import type { Context } from '../../platform/context';
import { changeRow } from '../../platform/db/rows';
import { lockWorker } from '../../work/workers/records';
import { readAdvance } from './reads';
import { advances } from './tables';

const WORDINGS: Record<AdvanceDecision, Translated<Wording>> = {
  approved: {
    fr: { title: 'Acompte accepté', body: 'L’agence prépare le versement.' },
    en: { title: 'Advance approved', body: 'The agency is preparing the payment.' },
  },
  refused: {
    fr: { title: 'Acompte refusé', body: 'Le motif est indiqué dans Jalon.' },
    en: { title: 'Advance refused', body: 'The reason is shown in Jalon.' },
  },
  paid: {
    fr: { title: 'Acompte versé', body: 'Il sera retenu sur une prochaine paie.' },
    en: { title: 'Advance paid', body: 'It will be deducted from a coming salary.' },
  },
};

export async function decideAdvance(
  ctx: Context,
  {
    params: { id },
    body: { status, reason, paidOn },
  }: ParsedInput<typeof agencyAdvanceRoutes.decide>,
): Promise<Advance> {
  const { workerRef } = await lockWorker(ctx, (await readAdvance(ctx, id)).workerRef);
  const advance = await readAdvance(ctx, id);
  const repeated =
    advance.status === status || (advance.status === 'paid' && status === 'approved');
  if (repeated) return advance;
  if (advance.status !== 'requested' && advance.status !== 'approved')
    throw commonRefusals.already_decided();
  if (status === 'refused' && advance.deducted) throw commonRefusals.already_decided();
  if (status === 'refused' && !reason) throw commonRefusals.required().at('reason');

  await changeRow(ctx, advances, id, {
    status,
    reason: status === 'refused' ? reason : null,
    paidOn: status === 'paid' ? (paidOn ?? dayIn(DEFAULT_TIME_ZONE, ctx.now)) : null,
    decidedAt: ctx.now,
  });
  await notify(
    ctx,
    { workerRef },
    { topic: 'pay', link: linkTo('Advances'), wording: () => WORDINGS[status] },
  );
  return readAdvance(ctx, id);
}
