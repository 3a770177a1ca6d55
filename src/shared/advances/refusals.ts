import { defineRefusals } from '../api/refusal';

export const advanceRefusals = defineRefusals({});
