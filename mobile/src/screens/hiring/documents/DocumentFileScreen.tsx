import type { ReactNode } from 'react';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { itemOf, useRead } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { RecordFile } from '../../identity/files/RecordFile';

export function DocumentFileScreen({ route }: ScreenProps<'DocumentFile'>): ReactNode {
  const { id } = route.params;
  const read = itemOf(useRead(documentRoutes.list, {}), id);
  return <RecordFile id={id} read={read} fileRoute={documentRoutes.file} />;
}
