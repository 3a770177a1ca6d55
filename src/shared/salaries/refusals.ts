import { defineRefusals } from '../api/refusal';

export const salaryRefusals = defineRefusals({});
