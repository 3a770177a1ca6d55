import { defineRefusals } from '../api/refusal';

export const vaultRefusals = defineRefusals({});
