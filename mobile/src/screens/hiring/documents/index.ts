import { documentRefusals } from '@shared/hiring/documents/refusals';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { answersOf } from '../../../data/cache';
import type { Feature } from '../../../navigation/feature';
import { DocumentFileScreen } from './DocumentFileScreen';
import { DocumentScreen } from './DocumentScreen';
import { DocumentsScreen } from './DocumentsScreen';
import { texts } from './texts';

const section = { title: 'documents.title', access: 'account' } as const;

export const documents: Feature = {
  texts: () => texts,
  refusals: () => [documentRefusals],
  screens: {
    Documents: {
      ...section,
      getComponent: () => DocumentsScreen,
      menu: {
        group: 'file',
        rank: 2,
        icon: 'id-card',
        title: 'documents.menu.title',
        hint: 'documents.menu.hint',
      },
    },
    Document: { ...section, getComponent: () => DocumentScreen },
    DocumentFile: { ...section, getComponent: () => DocumentFileScreen },
  },
  lastingFiles: () =>
    answersOf(documentRoutes.list).flatMap(({ items }) =>
      items.map(({ storageKey }) => storageKey),
    ),
};
