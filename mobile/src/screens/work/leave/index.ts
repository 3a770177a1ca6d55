import { leaveRefusals } from '@shared/work/leave/refusals';
import { leaveRoutes } from '@shared/work/leave/routes';
import { answersOf } from '../../../data/cache';
import type { Feature } from '../../../navigation/feature';
import { useDrafts } from './draft';
import { LeaveAttachmentScreen } from './LeaveAttachmentScreen';
import { LeaveFormScreen } from './LeaveFormScreen';
import { LeaveRequestsScreen } from './LeaveRequestsScreen';
import { texts } from './texts';

export const leave: Feature = {
  texts: () => texts,
  refusals: () => [leaveRefusals],
  unsent: () => [useDrafts],
  screens: {
    LeaveRequests: {
      getComponent: () => LeaveRequestsScreen,
      title: 'leave.title',
      access: 'worker',
      menu: { group: 'schedule', rank: 2, icon: 'sunny', hint: 'leave.menuHint' },
    },
    LeaveForm: {
      getComponent: () => LeaveFormScreen,
      title: 'leave.request',
      access: 'worker',
    },
    LeaveAttachment: {
      getComponent: () => LeaveAttachmentScreen,
      title: 'leave.attachment.name',
      access: 'worker',
    },
  },
  lastingFiles: () => answersOf(leaveRoutes.attachment).map(({ storageKey }) => storageKey),
};
