import type { Feature } from '../../navigation/feature';
import { DocumentFileScreen } from './DocumentFileScreen';
import { DocumentScreen } from './DocumentScreen';
import { DocumentsScreen } from './DocumentsScreen';

declare module '../../navigation/feature' {
  interface StackScreens {
    Documents: undefined;
    Document: { id: string };
    DocumentFile: { id: string };
  }
}

const section = { title: 'documents.title', access: 'account' } as const;

export const documents: Feature = {
  screens: {
    Documents: { ...section, component: DocumentsScreen, path: 'documents' },
    Document: { ...section, component: DocumentScreen, path: 'documents/:id' },
    DocumentFile: { ...section, component: DocumentFileScreen, path: 'documents/:id/file' },
  },
};
