import type { Feature } from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface StackScreens {
    Salary: { id: string };
  }
}

export const salaries: Feature = {};
