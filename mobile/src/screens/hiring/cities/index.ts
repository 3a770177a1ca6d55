import { cityRefusals } from '@shared/hiring/cities/refusals';
import type { Feature } from '../../../navigation/feature';
import { texts } from './texts';

export const cities: Feature = {
  texts: () => texts,
  refusals: () => [cityRefusals],
};
