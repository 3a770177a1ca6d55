import { defineRefusals } from '../api/refusal';

export const diaryRefusals = defineRefusals({});
