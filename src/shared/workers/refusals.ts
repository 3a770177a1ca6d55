import { defineRefusals } from '../api/refusal';

export const workerRefusals = defineRefusals({});
