import { defineRefusals } from '../api/refusal';

export const notificationRefusals = defineRefusals({});
