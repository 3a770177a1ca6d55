import { defineRefusals } from '../api/refusal';

export const searchRefusals = defineRefusals({});
