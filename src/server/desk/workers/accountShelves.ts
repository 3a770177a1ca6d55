import { slotName } from '@shared/hiring/documents/document';
import { asOf } from '@shared/hiring/documents/rules';
import { applications } from '../../hiring/applications/tables';
import { DOCUMENT_ROLES } from '../../hiring/documents/roles';
import { documents } from '../../hiring/documents/tables';
import { APPLICATION_STANDINGS, DOCUMENT_STANDINGS } from '../kit/standings';
import { WORDS } from '../kit/words';
import { defineShelf } from './shelf';

export const ACCOUNT_SHELVES = [
  defineShelf({
    name: 'documents',
    title: { fr: 'Documents', en: 'Documents' },
    role: 'recruiter',
    table: documents,
    owner: ['profileId', documents.userId],
    latestBy: documents.createdAt,
    columns: ({ format, language, now }) => [
      ['Document', (document) => slotName(document, language)],
      [WORDS.sentOn, ({ createdAt }) => format.date(createdAt)],
      [WORDS.validUntil, ({ expiresOn }) => expiresOn && format.date(expiresOn)],
      [WORDS.status, (document) => DOCUMENT_STANDINGS[asOf(document, now).status]],
    ],
    file: ({ storageKey, type }) => ({
      key: storageKey,
      name: {
        fr: slotName({ type, label: null }, 'fr'),
        en: slotName({ type, label: null }, 'en'),
      },
      role: DOCUMENT_ROLES[type],
    }),
  }),
  defineShelf({
    name: 'applications',
    title: { fr: 'Candidatures', en: 'Applications' },
    role: 'recruiter',
    table: applications,
    owner: ['profileId', applications.userId],
    latestBy: applications.createdAt,
    columns: ({ format }) => [
      [WORDS.jobTitle, ({ offerSnapshot }) => offerSnapshot.title],
      [WORDS.sentOn, ({ createdAt }) => format.date(createdAt)],
      [WORDS.status, ({ status }) => APPLICATION_STANDINGS[status]],
    ],
    file: ({ storageKey }) => ({ key: storageKey, name: { fr: 'CV', en: 'CV' } }),
  }),
];
