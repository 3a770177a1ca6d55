import { defineRefusals } from '../api/refusal';

export const contractRefusals = defineRefusals({});
