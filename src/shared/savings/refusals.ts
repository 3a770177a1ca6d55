import { defineRefusals } from '../api/refusal';

export const savingsRefusals = defineRefusals({});
