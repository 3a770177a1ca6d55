import type { Feature } from '../../navigation/feature';
import { LeaveAttachmentScreen } from './LeaveAttachmentScreen';
import { LeaveFormScreen } from './LeaveFormScreen';
import { LeaveRequestsScreen } from './LeaveRequestsScreen';

declare module '../../navigation/feature' {
  interface StackScreens {
    LeaveRequests: undefined;
    LeaveForm: undefined;
    LeaveAttachment: { id: string };
  }
}

export const leave: Feature = {
  screens: {
    LeaveRequests: {
      component: LeaveRequestsScreen,
      path: 'leave',
      title: 'leave.title',
      access: 'worker',
    },
    LeaveForm: {
      component: LeaveFormScreen,
      path: 'leave/new',
      title: 'leave.request',
      access: 'worker',
    },
    LeaveAttachment: {
      component: LeaveAttachmentScreen,
      path: 'leave/:id/attachment',
      title: 'leave.attachment.name',
      access: 'worker',
    },
  },
};
