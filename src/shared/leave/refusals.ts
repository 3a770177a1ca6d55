import { defineRefusals } from '../api/refusal';

export const leaveRefusals = defineRefusals({});
