import { defineRefusals } from '../api/refusal';

export const allowanceRefusals = defineRefusals({});
