import type { Feature } from '../../navigation/feature';
import { CopySweeper } from './CopySweeper';

export const files: Feature = { Background: CopySweeper };
