import type { ReactNode } from 'react';
import { documentRoutes } from '@shared/documents/routes';
import { itemOf, useRead } from '../../hooks';
import type { ScreenProps } from '../../navigation/feature';
import { RecordFile } from '../files/RecordFile';

export function DocumentFileScreen({ route }: ScreenProps<'DocumentFile'>): ReactNode {
  const { id } = route.params;
  const read = itemOf(useRead(documentRoutes.list, {}), id);
  return <RecordFile id={id} read={read} fileRoute={documentRoutes.file} />;
}
