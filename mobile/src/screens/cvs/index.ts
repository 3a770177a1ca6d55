import type { Feature } from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface StackScreens {
    Cvs: undefined;
    CvBuilder: undefined;
  }
}

export const cvs: Feature = {};
