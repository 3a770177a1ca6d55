import type { Translated } from '@shared/language';
import { FileError, RowError } from '../../platform/imports';

const MAX_CLAIMS = 100_000;

/** Which workers the rows of an index give each file, or each page, to. */
export interface Claims {
  add(thing: string, workerRef: string | undefined): void;
  /** What is named for several workers goes to none of them: nothing says which row is right. */
  refuseShared(thing: string, workerRef: string, what: Translated): void;
}

export function noClaims(): Claims {
  /** Two workers are enough to show a clash. */
  const claimants = new Map<string, string[]>();
  return {
    add(thing, workerRef = '?') {
      claimants.set(thing, [...new Set([...(claimants.get(thing) ?? []), workerRef])].slice(0, 2));
      if (claimants.size <= MAX_CLAIMS) return;
      throw new FileError({
        fr: 'Le fichier désigne plus de 100 000 PDF ou pages. Scindez-le.',
        en: 'The file names over 100,000 PDFs or pages. Split it.',
      });
    },
    refuseShared(thing, workerRef, what) {
      const other = claimants.get(thing)?.find((claimant) => claimant !== workerRef);
      if (other === undefined) return;
      throw new RowError({
        fr: `${what.fr} figure sous plusieurs matricules (${workerRef}, ${other}) et ne va donc à personne.`,
        en: `${what.en} is named for several workers (${workerRef}, ${other}), so nobody gets it.`,
      });
    },
  };
}
