import { defineRefusals } from '../api/refusal';

export const applicationRefusals = defineRefusals({});
