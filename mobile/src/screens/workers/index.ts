import type { Feature } from '../../navigation/feature';

export const workers: Feature = {};
