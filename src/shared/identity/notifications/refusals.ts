import { defineRefusals } from '../../api/refusal';

export const notificationRefusals = defineRefusals({
  phone_needed: {
    status: 422,
    field: 'sms',
    text: {
      fr: 'Ajoutez d’abord votre numéro de téléphone à votre profil.',
      en: 'Add your phone number to your profile first.',
    },
  },
});
