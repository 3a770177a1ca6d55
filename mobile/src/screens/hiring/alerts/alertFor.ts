import { capitalised } from '@shared/format';
import { MAX_ALERT_NAME_LENGTH, type AlertInput } from '@shared/hiring/alerts/alert';
import type { Criteria } from '@shared/hiring/search/criteria';
import { wordsOf } from '@shared/hiring/search/search';

/** A new alert for these criteria, named after them. */
export function alertFor(criteria: Criteria): AlertInput {
  const name = capitalised([wordsOf(criteria), criteria.location].filter(Boolean).join(', '));
  return {
    ...criteria,
    name: name.slice(0, MAX_ALERT_NAME_LENGTH),
    frequency: 'daily',
    active: true,
  };
}
