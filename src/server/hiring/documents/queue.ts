import { and, eq, gte, inArray, isNull, or, type SQL } from 'drizzle-orm';
import { DOCUMENT_TYPES, slotName } from '@shared/hiring/documents/document';
import type { StaffRole } from '@shared/identity/staff/role';
import { agencyDay, type Instant } from '@shared/time';
import { refusing } from '../../identity/queue/choices';
import { defineQueueKind } from '../../identity/queue/kind';
import { decideDocument } from './agency';
import { DOCUMENT_ROLES } from './roles';
import { documents } from './tables';

const CHANGED_BANK_DETAILS = {
  fr: 'Ce RIB en remplace un autre. Avant de valider, appelez la personne à un numéro que vous connaissez déjà.',
  en: 'These bank details replace earlier ones. Before you validate, call the person on a number that you already know.',
};

function isUnchecked(now: Instant): SQL | undefined {
  const { status, expiresOn } = documents;
  return and(eq(status, 'uploaded'), or(isNull(expiresOn), gte(expiresOn, agencyDay(now))));
}

/** Bank details are a kind of their own. */
function isPaperFor(role: StaffRole): SQL {
  const types = DOCUMENT_TYPES.filter((type) => type !== 'bank' && DOCUMENT_ROLES[type] === role);
  return inArray(documents.type, types);
}

const papers = defineQueueKind({
  name: 'documents',
  title: { fr: 'Document', en: 'Document' },
  role: 'recruiter',
  rank: 'normal',
  table: documents,
  waiting: (now) => and(isUnchecked(now), isPaperFor('recruiter')),
  since: documents.updatedAt,
  sender: { profileId: documents.userId },
  describe: (document, { language, date }) => ({
    summary: slotName(document, language),
    facts: [
      [
        { fr: 'Valable jusqu’au', en: 'Valid until' },
        document.expiresOn && date(document.expiresOn),
      ],
    ],
    warning: document.changesBankDetails ? CHANGED_BANK_DETAILS : null,
    fileKey: document.storageKey,
    choices: [
      {
        name: 'validate',
        label: { fr: 'Valider', en: 'Validate' },
        decide: (ctx) => decideDocument(ctx, { params: document, body: { status: 'validated' } }),
      },
      refusing((ctx, reason) =>
        decideDocument(ctx, { params: document, body: { status: 'rejected', reason } }),
      ),
    ],
  }),
});

export const documentQueue = [
  papers,
  defineQueueKind({
    ...papers,
    name: 'pay-documents',
    title: { fr: 'Document pour la paie', en: 'Document for payroll' },
    role: 'payroll',
    waiting: (now) => and(isUnchecked(now), isPaperFor('payroll')),
  }),
  defineQueueKind({
    ...papers,
    name: 'bank-details',
    title: { fr: 'Coordonnées bancaires', en: 'Bank account' },
    role: DOCUMENT_ROLES.bank,
    waiting: (now) => and(isUnchecked(now), eq(documents.type, 'bank')),
  }),
];
