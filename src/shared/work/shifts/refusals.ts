import { defineRefusals } from '../../api/refusal';

export const shiftRefusals = defineRefusals({
  times_unreadable: {
    status: 400,
    text: {
      fr: 'Indiquez le début et la fin, par exemple 8 et 1730.',
      en: 'Give the start and the end, such as 8 and 1730.',
    },
  },
  break_unreadable: {
    status: 400,
    text: {
      fr: 'Indiquez la pause en minutes, par exemple 45.',
      en: 'Give the break in minutes, such as 45.',
    },
  },
  shift_empty: {
    status: 422,
    field: 'end',
    text: { fr: 'La fin doit différer du début.', en: 'The end must differ from the start.' },
  },
  break_too_long: {
    status: 422,
    field: 'breakMinutes',
    text: {
      fr: 'La pause doit être plus courte que la journée.',
      en: 'The break must be shorter than the shift.',
    },
  },
});
