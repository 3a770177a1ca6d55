import type { ReactNode } from 'react';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { itemOf, useRead } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { FileScreen } from '../../identity/files/FileScreen';

export function DocumentFileScreen({ route }: ScreenProps<'DocumentFile'>): ReactNode {
  const { id } = route.params;
  const read = itemOf(useRead(documentRoutes.list, {}), id);
  return <FileScreen read={read} />;
}
