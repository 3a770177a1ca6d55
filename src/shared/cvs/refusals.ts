import { defineRefusals } from '../api/refusal';

export const cvRefusals = defineRefusals({});
