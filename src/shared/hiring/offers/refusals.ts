import { defineRefusals } from '../../api/refusal';

export const offerRefusals = defineRefusals({
  pay_reversed: {
    status: 422,
    field: 'salaryMaxCents',
    text: {
      fr: 'Le salaire maximum est inférieur au minimum.',
      en: 'The highest pay is below the lowest.',
    },
  },
  pay_impossible: {
    status: 422,
    field: 'salaryPeriod',
    text: {
      fr: 'Ce salaire est impossible pour cette période.',
      en: 'This pay is impossible for this period.',
    },
  },
  pay_period_unclear: {
    status: 422,
    field: 'salaryPeriod',
    text: {
      fr: 'Précisez si ce salaire est horaire, mensuel ou annuel.',
      en: 'Say whether this pay is by the hour, the month or the year.',
    },
  },
  too_many_saved_offers: {
    status: 422,
    text: ({ max }: { max: number }) => ({
      fr: `Vous avez déjà ${max} offres enregistrées. Retirez-en une pour ajouter celle-ci.`,
      en: `You already have ${max} saved offers. Remove one to add this one.`,
    }),
  },
});
