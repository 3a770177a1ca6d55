import { z } from 'zod';
import { expecting } from './causes';

/** PostgreSQL stores neither a NUL nor half of a surrogate pair. */
const STORABLE = /^[^\0\ud800-\udfff]*$/u;

/** Free text, trimmed, which may be empty. */
export function text(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max)
    .refine((value) => STORABLE.test(value), expecting('storable'));
}

/** One line that is not empty: a name, a title. */
export function line(max = 200): z.ZodString {
  return text(max)
    .min(1)
    .regex(/^[^\r\n]*$/, expecting('oneLine'));
}

function isPlausibleYear(value: string): boolean {
  return value >= '1900' && value < '2200';
}

export const idField = z.uuid();

/** The agency's own reference for one of its records. */
export const refField = line(100);

export const dayField = z.iso.date().refine(isPlausibleYear, expecting('year'));

export const monthField = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, expecting('month'))
  .refine(isPlausibleYear, expecting('year'));

/** Takes any offset, and gives UTC. */
export const instantField = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => new Date(value).toISOString())
  .refine(isPlausibleYear, expecting('year'));

export const emailField = z.string().trim().toLowerCase().max(254).check(z.email());

/** Anything shaped like a number. One pasted from contacts has direction marks and odd spaces. */
export const phoneField = z
  .string()
  .overwrite((typed) =>
    typed
      .replace(/\p{Cf}/gu, '')
      .replace(/\p{Zs}/gu, ' ')
      .replace(/\p{Pd}/gu, '-'),
  )
  .trim()
  .check(z.stringFormat('phone', /^\+?[\d(](?:[ .()-]{0,3}\d){5,16}$/));

export const timeZoneField = z.string().max(64).refine(isTimeZone, expecting('timeZone'));

/** Up to a million euros, so that sums stay inside PostgreSQL's integers. */
export const centsField = z.int().min(0).max(100_000_000);

export const latField = z.number().min(-90).max(90);
export const lngField = z.number().min(-180).max(180);

export const idParams = z.object({ id: idField });

// Asking Intl is slow, and every search names a zone.
const knownZones = new Set<string>();

function isTimeZone(name: string): boolean {
  const key = name.toLowerCase();
  if (knownZones.has(key)) return true;
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
  } catch {
    return false;
  }
  knownZones.add(key);
  return true;
}
