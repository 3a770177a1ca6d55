import { alertRefusals } from '@shared/hiring/alerts/refusals';
import type { Feature } from '../../../navigation/feature';
import { useUnread } from '../../identity/notifications/useUnread';
import { AlertFormScreen } from './AlertFormScreen';
import { AlertNoticeScreen } from './AlertNoticeScreen';
import { AlertResultsScreen } from './AlertResultsScreen';
import { AlertsScreen } from './AlertsScreen';
import { texts } from './texts';

declare module '../../../navigation/feature' {
  interface OptionalParams {
    /** `id` edits an alert. `criteria` starts a new one from a search, as `encodeCriteria` writes it. */
    AlertForm: { id?: string; criteria?: string };
  }
}

export const alerts: Feature = {
  texts: () => texts,
  refusals: () => [alertRefusals],
  tabs: {
    Alerts: {
      getComponent: () => AlertsScreen,
      title: 'alerts.tab',
      access: 'public',
      icon: { idle: 'notifications-outline', active: 'notifications' },
      useWaiting: () => useUnread('alerts'),
    },
  },
  screens: {
    AlertForm: {
      getComponent: () => AlertFormScreen,
      title: 'alerts.form.new',
      access: 'public',
    },
    AlertNotice: {
      getComponent: () => AlertNoticeScreen,
      title: 'alerts.notice.title',
      access: 'account',
    },
    AlertResults: {
      getComponent: () => AlertResultsScreen,
      title: 'alerts.results.title',
      access: 'account',
    },
  },
};
