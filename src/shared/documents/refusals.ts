import { defineRefusals } from '../api/refusal';

export const documentRefusals = defineRefusals({});
