import { cvContentSchema } from '@shared/hiring/cvs/content';
import { unsentStore } from '../../../data/unsent';

/** The key of the draft that is not yet a CV. Any other draft's is the id of the CV that it edits. */
export const NEW_CV = 'new';

export const useCvDrafts = unsentStore('cvDrafts', cvContentSchema, {
  willBeLost: 'cvBuilder.draft.willBeLost',
  wasLost: 'cvBuilder.draft.wasLost',
});
