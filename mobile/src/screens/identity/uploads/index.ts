import { uploadRefusals } from '../../../data/sendUpload';
import { useQueue } from '../../../data/uploads';
import type { Feature } from '../../../navigation/feature';
import { useScans } from './scans';
import { texts } from './texts';
import { UploadRunner } from './UploadRunner';

export const uploads: Feature = {
  texts: () => texts,
  refusals: () => [uploadRefusals],
  unsent: () => [useQueue, useScans],
  Background: UploadRunner,
};
