import { fileRefusals } from '@shared/platform/files/refusals';
import type { Feature } from '../../../navigation/feature';
import { CopySweeper } from './CopySweeper';
import { texts } from './texts';

export const files: Feature = {
  texts: () => texts,
  refusals: () => [fileRefusals],
  Background: CopySweeper,
};
