import type { ReactNode } from 'react';
import { messageRoutes } from '@shared/messages/routes';
import { useRead } from '../../hooks';
import type { ScreenProps } from '../../navigation/feature';
import { FileScreen } from '../identity/files/FileScreen';

export function MessageFileScreen({ route }: ScreenProps<'MessageFile'>): ReactNode {
  return (
    <FileScreen read={useRead(messageRoutes.attachment, { params: { id: route.params.id } })} />
  );
}
