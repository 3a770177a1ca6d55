import type { Feature } from '../../navigation/feature';

export const files: Feature = {};
