import { offerRefusals } from '@shared/hiring/offers/refusals';
import type { Feature } from '../../../navigation/feature';
import { texts } from './texts';

export const offers: Feature = {
  texts: () => texts,
  refusals: () => [offerRefusals],
};
