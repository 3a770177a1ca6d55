import { defineRefusals } from '../api/refusal';

export const alertRefusals = defineRefusals({});
