import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_MINUTES, CODE_TRIES } from '@shared/identity/codes/code';
import type { ComparedContract } from '@shared/work/contracts/contract';
import { contractRoutes } from '@shared/work/contracts/routes';
import { Button, Callout, FormCode, Sheet, Text } from '../../../components';
import { useProfile } from '../../../data/session';
import { useSchemaForm, useWrite } from '../../../hooks';

interface Props {
  contract: ComparedContract;
  visible: boolean;
  onClose(): void;
  onResent(): void;
}

export function CodeSheet({
  contract: { id, differences, assignmentNow },
  visible,
  onClose,
  onResent,
}: Props): ReactNode {
  const { t } = useTranslation();
  const email = useProfile()?.email;
  const params = { id };
  const form = useSchemaForm(contractRoutes.sign.body, { code: '' });
  const sign = useWrite(contractRoutes.sign, {
    about: id,
    // An earlier try went through unanswered. The contract is being read again, and will say so.
    onRefusal: (refusal) => refusal.code === 'contract_signed' || form.showRefusal(refusal),
  });
  const resend = useWrite(contractRoutes.requestCode, {
    about: id,
    done: t('common.code.resent'),
    onAnswer: onResent,
    onSuccess: () => form.reset(),
  });
  const submit = form.handleSubmit((body) => sign.send({ params, body }));
  const fault = form.formState.errors.code?.type;
  const usable = fault !== 'code_locked' && fault !== 'code_expired';

  return (
    <Sheet visible={visible} title={t('contracts.code.title')} onClose={onClose}>
      {differences.length > 0 && (
        <Callout
          mood="warning"
          title={t('contracts.differences.title')}
          text={differences.map(({ term }) => t(`contracts.terms.${term}`)).join(' · ')}
        />
      )}
      {assignmentNow && <Callout mood="warning" text={t('contracts.changes.title')} />}
      <Text ink="muted">
        {t('contracts.code.body', { email, minutes: CODE_MINUTES, tries: CODE_TRIES })}
      </Text>
      <FormCode
        control={form.control}
        name="code"
        label={t('common.code.label')}
        editable={usable}
        onSubmitEditing={() => submit()}
      />
      {usable && (
        <Button label={t('contracts.code.confirm')} busy={sign.pending} onPress={submit} />
      )}
      <Button
        kind={usable ? 'plain' : 'filled'}
        label={t('common.code.resend')}
        busy={resend.pending}
        onPress={() => resend.send({ params })}
      />
    </Sheet>
  );
}
