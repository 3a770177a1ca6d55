import { defineRefusals } from '../api/refusal';

export const payRefusals = defineRefusals({});
