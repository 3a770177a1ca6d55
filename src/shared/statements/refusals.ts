import { defineRefusals } from '../api/refusal';

export const statementRefusals = defineRefusals({});
