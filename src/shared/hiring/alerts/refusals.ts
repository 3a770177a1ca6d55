import { defineRefusals } from '../../api/refusal';
import { MAX_ACTIVE_ALERTS, MAX_ALERTS } from './alert';

export const alertRefusals = defineRefusals({
  alert_too_broad: {
    status: 422,
    field: 'keywords',
    text: { fr: 'Indiquez au moins un mot-clé ou un lieu.', en: 'Enter keywords or a location.' },
  },
  alert_limit: {
    status: 422,
    field: 'active',
    text: {
      fr: `Vous avez déjà ${MAX_ACTIVE_ALERTS} alertes actives. Désactivez-en une d’abord.`,
      en: `You already have ${MAX_ACTIVE_ALERTS} active alerts. Switch one off first.`,
    },
  },
  alert_list_full: {
    status: 422,
    text: {
      fr: `Vous avez déjà ${MAX_ALERTS} alertes. Supprimez-en une d’abord.`,
      en: `You already have ${MAX_ALERTS} alerts. Delete one first.`,
    },
  },
});
