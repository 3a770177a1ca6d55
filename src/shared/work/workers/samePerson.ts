import { plainWords } from '../../plainWords';

interface Names {
  firstName: string;
  lastName: string;
}

/** So many names hold one of these that sharing it says nothing. */
const PARTICLES = new Set(
  'ait al ben bin da das de del della den der des di do dos du el la le les ould thi van von'.split(
    ' ',
  ),
);

/** It also knows the letters whose stroke is no accent, such as Ł, Ø and Đ. */
const letters = new Intl.Collator('fr', { sensitivity: 'base' });

/**
 * Whether an account may take a worker's records without the agency linking it by hand. It needs
 * the worker's address and one name in common or, if the worker has no address, both names.
 */
export function isSamePerson(
  worker: Names & { email: string | null },
  account: Names & { email: string },
): boolean {
  const { firstName, lastName } = account;
  const inOrder = [overlap(worker.firstName, firstName), overlap(worker.lastName, lastName)];
  const swapped = [overlap(worker.firstName, lastName), overlap(worker.lastName, firstName)];
  if (worker.email === null) return inOrder.every(Boolean) || swapped.every(Boolean);
  return worker.email === account.email && [...inOrder, ...swapped].some(Boolean);
}

function overlap(one: string, other: string): boolean {
  const others = partsOf(other);
  return partsOf(one).some((part) => others.some((each) => letters.compare(part, each) === 0));
}

/** A name's telling words, and all of it run together: "Le Gall" gives "gall" and "legall". */
function partsOf(name: string): string[] {
  const words = plainWords(name).split(' ');
  const telling = words.filter((word) => word.length > 1 && !PARTICLES.has(word));
  return [...telling, words.join('')].filter(Boolean);
}
