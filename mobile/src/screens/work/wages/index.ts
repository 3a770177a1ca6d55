import type { Feature } from '../../../navigation/feature';
import { texts } from './texts';

export const wages: Feature = {
  texts: () => texts,
};
