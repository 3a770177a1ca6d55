import { defineRefusals } from '../../api/refusal';

export const incidentRefusals = defineRefusals({
  accident_in_future: {
    status: 422,
    field: 'occurredAt',
    text: {
      fr: 'Cette heure n’est pas encore passée. Vérifiez le jour et l’heure.',
      en: 'This time is still to come. Check the day and the time.',
    },
  },
  accident_has_photo: {
    status: 409,
    field: 'storageKey',
    text: {
      fr: 'Ce signalement a déjà sa photo. Envoyez les autres par message.',
      en: 'This report already has its photo. Send any others in a message.',
    },
  },
});
