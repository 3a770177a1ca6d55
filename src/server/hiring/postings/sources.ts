import type { ImportContext } from '../../platform/imports';
import type { CellReader } from '../../platform/imports/cells';
import { referenceIn } from '../../platform/imports/references';
import { offers } from '../offers/tables';

/** The feed that a file's columns suggest. */
export type UsualSource = 'agency' | 'france-travail';

export function sourceOf({ options }: ImportContext, usual: UsualSource): string {
  return String(options.source ?? usual);
}

/** Another feed's 007 is not this one's 7. */
export function offerIdIn(usual: UsualSource): CellReader<string> {
  return referenceIn(offers.id, [offers.source, (_, ctx) => sourceOf(ctx, usual)]);
}
