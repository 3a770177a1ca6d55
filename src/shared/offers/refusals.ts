import { defineRefusals } from '../api/refusal';

export const offerRefusals = defineRefusals({});
