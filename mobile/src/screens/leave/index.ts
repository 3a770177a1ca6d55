import type { Feature } from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface StackScreens {
    LeaveRequests: undefined;
  }
}

export const leave: Feature = {};
