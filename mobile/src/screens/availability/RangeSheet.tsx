import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { checkRange } from '@shared/api/refusals';
import {
  AVAILABILITY_KINDS,
  availabilityInputSchema,
  type AvailabilityInput,
} from '@shared/availability/availability';
import { availabilityRoutes } from '@shared/availability/routes';
import { Button, ChipChoice, RangeFields, Sheet, Text } from '../../components';
import { useSchemaForm, useWrite } from '../../hooks';

/** A new range has no id yet. */
export type RangeDraft = AvailabilityInput & { id: string | null };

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
  const options = { done: t('availability.sent'), onRefusal: showRefusal, onSuccess: onClose };
  const add = useWrite(availabilityRoutes.add, options);
  const change = useWrite(availabilityRoutes.change, options);
  const remove = useWrite(availabilityRoutes.remove, options);

  const submit = handleSubmit((body) => {
    if (showRefusal(checkRange(body))) return;
    if (id) change.send({ params: { id }, body });
    else add.send({ body });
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
    </Sheet>
  );
}
