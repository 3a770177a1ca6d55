import type { Feature } from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface StackScreens {
    /** `id` edits an alert. `criteria` starts a new one from a search, as `encodeCriteria` writes it. */
    AlertForm: { id?: string; criteria?: string } | undefined;
  }
}

export const alerts: Feature = {};
