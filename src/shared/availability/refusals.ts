import { defineRefusals } from '../api/refusal';

export const availabilityRefusals = defineRefusals({});
