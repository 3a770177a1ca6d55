import ipaddr from 'ipaddr.js';
import { remembered } from '../remembered';

/** Whom a limit per address counts. An IPv6 subscriber can pick any address of a whole /64. */
export const networkOf = remembered((ip): string =>
  ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8).join('.') : ip,
);

export const isLoopback = remembered(
  (ip): boolean => ipaddr.isValid(ip) && ipaddr.process(ip).range() === 'loopback',
);
