import type { Feature } from '../../navigation/feature';

export const search: Feature = {};
