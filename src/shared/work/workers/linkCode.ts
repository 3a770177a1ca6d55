import { text } from '../../api/fields';

/** Crockford's base 32, which has no I, L, O or U to misread. */
export const LINK_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 60 bits. A guess is tried against every worker's code at once, so six digits would not do. */
export const LINK_CODE_LENGTH = 12;
export const LINK_CODE_DAYS = 7;

/** One spelling for a code, whatever its case, spaces and dashes, and with an O typed for a 0. */
export function plainLinkCode(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export const linkCodeField = text(60).min(1);
