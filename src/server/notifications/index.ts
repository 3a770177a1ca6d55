import type { Domain } from '../domain';

export const notificationsDomain: Domain = {};
