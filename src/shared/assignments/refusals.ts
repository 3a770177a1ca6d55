import { defineRefusals } from '../api/refusal';

export const assignmentRefusals = defineRefusals({});
