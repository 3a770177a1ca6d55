import type { Feature } from '../../navigation/feature';
import { AlertFormScreen } from './AlertFormScreen';
import { AlertResultsScreen } from './AlertResultsScreen';
import { AlertsScreen } from './AlertsScreen';

declare module '../../navigation/feature' {
  interface StackScreens {
    /** `id` edits an alert. `criteria` starts a new one from a search, as `encodeCriteria` writes it. */
    AlertForm: { id?: string; criteria?: string } | undefined;
    AlertResults: { id: string };
  }
}

export const alerts: Feature = {
  tabs: {
    Alerts: {
      component: AlertsScreen,
      path: 'alerts',
      title: 'alerts.tab',
      access: 'public',
      icon: { idle: 'notifications-outline', active: 'notifications' },
    },
  },
  screens: {
    AlertForm: {
      component: AlertFormScreen,
      path: 'alert-form',
      title: 'alerts.form.new',
      access: 'public',
    },
    AlertResults: {
      component: AlertResultsScreen,
      path: 'alerts/:id',
      title: 'alerts.results.title',
      access: 'account',
    },
  },
};
