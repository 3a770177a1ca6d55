import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { emailChangeRoutes, type WaitingChange } from '@shared/identity/accounts/emailChange';
import { Callout, ConfirmButton, Screen, Text } from '../../../components';
import { useFormat, useWrite } from '../../../hooks';

export function WaitingChangeStep({ email, dueAt }: WaitingChange): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const cancel = useWrite(emailChangeRoutes.cancel, {
    done: t('accounts.email.waiting.cancelled'),
  });
  const when = { date: format.weekdayDate(dueAt), time: format.time(dueAt) };

  return (
    <Screen
      footer={
        <ConfirmButton
          grow
          kind="outlined"
          label={t('accounts.email.waiting.cancel')}
          busy={cancel.pending}
          title={t('accounts.email.waiting.cancelTitle')}
          body={t('accounts.email.waiting.cancelBody')}
          confirm={t('accounts.email.waiting.keepAddress')}
          cancel={t('accounts.email.waiting.keepWaiting')}
          onConfirm={() => cancel.send({})}
        />
      }
    >
      <Text variant="figure">{t('accounts.email.waiting.title')}</Text>
      <Text ink="muted">{t('accounts.email.waiting.body', { email, ...when })}</Text>
      <Callout mood="warning" text={t('accounts.email.waiting.meanwhile')} />
    </Screen>
  );
}
