import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { proposalRoutes } from '@shared/work/proposals/routes';
import { Button, ChipChoice, FormText, Sheet } from '../../../components';
import { useSchemaForm } from '../../../hooks';

const COMMON_REASONS = ['dates', 'distance', 'pay', 'hours', 'job'] as const;

interface Props {
  visible: boolean;
  busy: boolean;
  onSubmit(body: { reason: string }): void;
  onClose(): void;
}

export function DeclineSheet({ visible, busy, onSubmit, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue } = useSchemaForm(proposalRoutes.decline.body, {
    reason: '',
  });
  const reason = useWatch({ control, name: 'reason' });
  return (
    <Sheet
      dirty={reason !== '' && !busy}
      visible={visible}
      title={t('proposals.decline.title')}
      onClose={onClose}
    >
      <ChipChoice
        label={t('proposals.decline.common')}
        options={COMMON_REASONS.map((name) => t(`proposals.decline.reasons.${name}`))}
        labelOf={(option) => option}
        value={reason}
        onChange={(chosen) => setValue('reason', chosen, { shouldValidate: true })}
      />
      <FormText
        control={control}
        name="reason"
        multiline
        label={t('proposals.decline.reason')}
        hint={t('proposals.decline.hint')}
      />
      <Button label={t('proposals.decline.confirm')} busy={busy} onPress={handleSubmit(onSubmit)} />
    </Sheet>
  );
}
