import type { Feature } from '../../../navigation/feature';
import { texts } from './texts';

export const agency: Feature = { texts: () => texts };
