import { expect, test } from 'vitest';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { readStoredAnswers } from '../../mobile/src/data/storedAnswers';
import { FORMATS, phoneOf } from './kept';

const countAssignments = ({ clientState }) =>
  clientState.queries.filter(({ queryKey }) => queryKey[1].startsWith(assignmentRoutes.list.path))
    .length;

// Other answers may be dropped, but an app that updated overnight must still lead to the gate.
test.each(FORMATS)('the assignments that a phone stored in format %s still fit', (format) => {
  const { value } = phoneOf(format).localStorage.find(({ name }) => name === 'jalon.cache');
  const stored = countAssignments(JSON.parse(value));
  expect(stored).toBeGreaterThan(0);
  expect(countAssignments(readStoredAnswers(value))).toBe(stored);
});
