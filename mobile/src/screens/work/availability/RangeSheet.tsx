import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { checkRange } from '@shared/api/refusals';
import type { RouteOutput } from '@shared/api/route';
import {
  AVAILABILITY_KINDS,
  availabilityInputSchema,
  type AvailabilityInput,
} from '@shared/work/availability/availability';
import { availabilityRoutes } from '@shared/work/availability/routes';
import { Button, ChipChoice, RangeFields, Sheet, Text } from '../../../components';
import { keyOf, queryClient } from '../../../data/cache';
import { useSchemaForm, useToday, useWrite } from '../../../hooks';
import { useDateCheck } from './useDateCheck';

/** A new range has no id yet. */
export type RangeDraft = AvailabilityInput & { id: string | null };

/** Draws a change at once. The ranges that it cuts into follow when the calendar is read again. */
function redraw(removedId: string | null, added?: AvailabilityInput & { id: string }): void {
  queryClient.setQueryData<RouteOutput<typeof availabilityRoutes.calendar>>(
    keyOf(availabilityRoutes.calendar, {}),
    (calendar) => {
      if (!calendar) return undefined;
      const entries = calendar.entries.filter(({ id }) => id !== removedId && id !== added?.id);
      if (added) entries.push({ ...added, title: null, pending: false });
      return { ...calendar, entries: entries.sort((a, b) => a.from.localeCompare(b.from)) };
    },
  );
}

export function RangeSheet({
  draft: { id, ...range },
  onClose,
}: {
  draft: RangeDraft;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, showRefusal } = useSchemaForm(availabilityInputSchema, range);
  const kind = useController({ control, name: 'kind' }).field;
  const today = useToday();
  // A range that has begun may keep its first day.
  const dateCheck = useDateCheck(range.from < today ? range.from : today);
  const options = { done: t('availability.sent'), onRefusal: showRefusal, onSuccess: onClose };
  const add = useWrite(availabilityRoutes.add, {
    ...options,
    onAnswer: (added) => redraw(null, added),
  });
  const change = useWrite(availabilityRoutes.change, {
    ...options,
    onAnswer: (changed) => redraw(id, changed),
  });
  const remove = useWrite(availabilityRoutes.remove, { ...options, onAnswer: () => redraw(id) });

  const submit = handleSubmit((body) => {
    if (showRefusal(checkRange(body))) return;
    dateCheck.before(body, () => (id ? change.send({ params: { id }, body }) : add.send({ body })));
  });

  return (
    <Sheet
      visible
      title={t(id ? 'availability.editPeriod' : 'availability.newPeriod')}
      onClose={onClose}
    >
      <ChipChoice
        label={t('availability.kind')}
        options={AVAILABILITY_KINDS}
        labelOf={(option) => t(`availability.kinds.${option}`)}
        value={kind.value}
        onChange={(option) => kind.onChange(option)}
      />
      <RangeFields control={control} />
      <Text variant="caption">{t('availability.replaces')}</Text>
      <Button label={t('common.save')} busy={add.pending || change.pending} onPress={submit} />
      {id && (
        <Button
          kind="danger"
          label={t('availability.remove')}
          busy={remove.pending}
          onPress={() => remove.send({ params: { id } })}
        />
      )}
      {dateCheck.dialog}
    </Sheet>
  );
}
