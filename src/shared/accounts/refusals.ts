import { defineRefusals } from '../api/refusal';

export const accountRefusals = defineRefusals({});
