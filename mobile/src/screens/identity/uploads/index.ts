import { uploadRefusals } from '../../../data/sendUpload';
import type { Feature } from '../../../navigation/feature';
import { texts } from './texts';
import { UploadRunner } from './UploadRunner';

export const uploads: Feature = {
  texts: () => texts,
  refusals: () => [uploadRefusals],
  Background: UploadRunner,
};
