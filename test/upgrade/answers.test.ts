import { hydrate, QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import {
  checkedAnswers,
  checkOnFirstUse,
  readStoredAnswers,
} from '../../mobile/src/data/storedAnswers';
import { FORMATS, phoneOf } from './kept';

const countAssignments = (answers) =>
  answers.filter(({ queryKey }) => queryKey[1].startsWith(assignmentRoutes.list.path)).length;

// Other answers may be dropped, but an app that updated overnight must still lead to the gate.
test.each(FORMATS)('the assignments that a phone stored in format %s still fit', (format) => {
  const { value } = phoneOf(format).localStorage.find(({ name }) => name === 'jalon.cache');
  const stored = countAssignments(JSON.parse(value).clientState.queries);
  expect(stored).toBeGreaterThan(0);

  const client = new QueryClient();
  hydrate(client, readStoredAnswers(value).clientState);
  checkOnFirstUse(client.getQueryCache());
  const fitting = checkedAnswers(client.getQueryCache(), assignmentRoutes.list.path);
  expect(countAssignments(fitting)).toBe(stored);
});
