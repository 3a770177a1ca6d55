import { defineRefusals } from '../api/refusal';

export const cityRefusals = defineRefusals({});
