import type { Feature } from '../../navigation/feature';
import { UploadRunner } from './UploadRunner';

export const uploads: Feature = { Background: UploadRunner };
