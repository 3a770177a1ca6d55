import { agencyDocumentRoutes } from '@shared/hiring/documents/agencyRoutes';
import { slotName, type DocumentType } from '@shared/hiring/documents/document';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { isSameSlot } from '@shared/hiring/documents/rules';
import { fullName } from '@shared/identity/accounts/profile';
import { fileRoutes } from '@shared/identity/files/routes';
import { shiftDay, type Day } from '@shared/time';
import { DECISIONS, type DecisionOn } from '../decisions';
import { paper } from '../papers';
import type { Person, Story } from './story';

interface Sent {
  type: DocumentType;
  label?: string;
  expiresOn?: Day;
  decision?: DecisionOn<'document'>;
}

/** The agency checks a document on the morning after it is sent. */
export function sendDocument(
  { agency, on }: Story,
  person: Person,
  day: Day,
  { type, label, expiresOn, decision = 'Validate' }: Sent,
): void {
  const slot = { type, label: label ?? null };
  let id: string | undefined;

  on(day, '19:10', async () => {
    const { items } = await person.call(documentRoutes.list);
    id = items.find((held) => isSameSlot(held, slot))?.id;
    if (id) return;
    const { storageKey } = await person.call(fileRoutes.upload, {
      query: { purpose: 'document' },
      file: await paper(slotName(slot, 'fr'), day, [
        { style: 'subtitle', text: fullName(person.profile) },
      ]),
    });
    ({ id } = await person.call(documentRoutes.create, {
      body: { ...slot, storageKey, expiresOn },
    }));
  });

  on(shiftDay(day, 1), '09:20', () =>
    agency.call(agencyDocumentRoutes.decide, {
      params: { id: id! },
      body: DECISIONS.document[decision],
    }),
  );
}
