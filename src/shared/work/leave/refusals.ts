import { defineRefusals } from '../../api/refusal';
import type { Translated } from '../../language';
import type { Absence, LeaveType } from './leave';

const REQUEST_NAMES: Record<LeaveType, Translated> = {
  paid: { fr: 'demande de congés payés', en: 'paid leave' },
  sick: { fr: 'arrêt maladie', en: 'sick leave' },
  other: { fr: 'demande d’absence', en: 'absence' },
};

export const leaveRefusals = defineRefusals({
  leave_overlap: {
    status: 409,
    field: 'from',
    text: (clash: Absence, format) => ({
      fr: `Ces dates chevauchent votre ${REQUEST_NAMES[clash.type].fr} (${format.range(clash)}).`,
      en: `These dates overlap your ${REQUEST_NAMES[clash.type].en} (${format.range(clash)}).`,
    }),
  },
  attachment_required: {
    status: 422,
    field: 'attachmentKey',
    text: {
      fr: 'Joignez le volet 3 de votre arrêt de travail.',
      en: 'Attach part 3 (volet 3) of your sick note.',
    },
  },
});
