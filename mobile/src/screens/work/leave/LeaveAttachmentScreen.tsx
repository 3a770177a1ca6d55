import type { ReactNode } from 'react';
import { leaveRoutes } from '@shared/work/leave/routes';
import { useRead } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { FileScreen } from '../../identity/files/FileScreen';

export function LeaveAttachmentScreen({ route }: ScreenProps<'LeaveAttachment'>): ReactNode {
  const { id } = route.params;
  const read = useRead(leaveRoutes.attachment, { params: { id } });
  return <FileScreen read={read} />;
}
