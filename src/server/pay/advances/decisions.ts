import type { ParsedInput } from '@shared/api/route';
import type { Wording } from '@shared/identity/notifications/notification';
import type { Translated } from '@shared/language';
import { linkTo } from '@shared/links';
import type { Advance, AdvanceDecision } from '@shared/pay/advances/advance';
import type { agencyAdvanceRoutes } from '@shared/pay/advances/agencyRoutes';
import { notify } from '../../identity/notifications/notify';
import type { Context } from '../../platform/context';
import { changeRow } from '../../platform/db/rows';
import { lockWorker } from '../../work/workers/records';
import { readAdvance } from './reads';
import { advances } from './tables';
import { verdictOn } from './verdict';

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
  { params: { id }, body }: ParsedInput<typeof agencyAdvanceRoutes.decide>,
): Promise<Advance> {
  const { workerRef } = await lockWorker(ctx, (await readAdvance(ctx, id)).workerRef);
  const advance = await readAdvance(ctx, id);
  const verdict = verdictOn(advance, body, ctx.now);
  if (!verdict) return advance;

  await changeRow(ctx, advances, id, verdict);
  await notify(
    ctx,
    { workerRef },
    { topic: 'pay', link: linkTo('Advances'), wording: () => WORDINGS[body.status] },
  );
  return readAdvance(ctx, id);
}
