import { plainWords } from '@shared/plainWords';
import type { Extra, Premium } from '@shared/work/wages/premiums';

/** The first that fits names it, so "Panier de nuit" is a meal. */
const SUBJECTS = [
  /\b(paniers?|repas|meals?)\b/,
  /\b(transports?|travel)\b/,
  /\b(13 ?(e|i?eme|th)|treizieme)\b/,
  /\bferiee?s?\b/,
  /\b(dimanches?|sunday)\b/,
  /\b(nuits?|night)\b/,
];
const FILLER = /^(primes?|ind|indemnites?|maj|majorations?|frais|de|du|d|\d+)$/;

function subjectOf(label: string): string {
  const words = plainWords(label);
  const telling = words.split(' ').filter((word) => !FILLER.test(word));
  return SUBJECTS.find((subject) => subject.test(words))?.source ?? (telling.join(' ') || words);
}

/**
 * Gives a file's sums the labels of the premiums that they pay. Payroll's "Majoration de nuit" is
 * the contract's "Prime de nuit", and under two labels it would be expected twice.
 */
export function labelledAs(premiums: readonly Premium[], extras: readonly Extra[]): Extra[] {
  return extras.map((extra) => {
    const [meant, another] = premiums.filter(
      ({ label }) => subjectOf(label) === subjectOf(extra.label),
    );
    const isClear = meant && !another && extras.every(({ label }) => label !== meant.label);
    return isClear ? { ...extra, label: meant.label } : extra;
  });
}
