import { workerRefusals } from '@shared/work/workers/refusals';
import type { Feature } from '../../../navigation/feature';
import { LinkPrompt } from './LinkPrompt';
import { texts } from './texts';

export const workers: Feature = {
  texts: () => texts,
  refusals: () => [workerRefusals],
  gates: { worker: LinkPrompt },
};
