import { useState } from 'react';
import type { Cv } from '@shared/hiring/cvs/cv';

/** The CV to apply with: the default, until another is chosen, added or edited while `applying`. */
export function useChosenCv(
  cvs: Cv[] | undefined,
  applying: boolean,
): [chosen: Cv | undefined, choose: (id: string) => void] {
  const [chosenId, choose] = useState<string | null>(null);
  const fileKeys = cvs?.map((cv) => cv.storageKey).join();
  const [seenKeys, setSeenKeys] = useState(fileKeys);

  if (fileKeys !== seenKeys) {
    setSeenKeys(fileKeys);
    const fresh = seenKeys && cvs?.find((cv) => !seenKeys.includes(cv.storageKey));
    if (fresh && applying) choose(fresh.id);
  }
  return [cvs?.find((cv) => cv.id === chosenId) ?? cvs?.find((cv) => cv.isDefault), choose];
}
