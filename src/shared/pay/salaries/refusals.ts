import { defineRefusals } from '../../api/refusal';

export const salaryRefusals = defineRefusals({
  pay_period_too_long: {
    status: 422,
    field: 'periodTo',
    text: ({ days }: { days: number }) => ({
      fr: `Une période de paie couvre ${days} jours au plus.`,
      en: `A pay period covers ${days} days at most.`,
    }),
  },
});
