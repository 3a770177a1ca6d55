import { defineRefusals } from '../api/refusal';

export const proposalRefusals = defineRefusals({});
