import { defineRefusals } from '../api/refusal';

export const fileRefusals = defineRefusals({});
