import type { ReactNode } from 'react';
import { leaveRoutes } from '@shared/work/leave/routes';
import { useRead } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { RecordFile } from '../../identity/files/RecordFile';

export function LeaveAttachmentScreen({ route }: ScreenProps<'LeaveAttachment'>): ReactNode {
  const { id } = route.params;
  const read = useRead(leaveRoutes.attachment, { params: { id } });
  return <RecordFile id={id} read={read} fileRoute={leaveRoutes.attachmentFile} />;
}
