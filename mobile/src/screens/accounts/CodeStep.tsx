import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { accountRoutes } from '@shared/accounts/routes';
import { CODE_MINUTES } from '@shared/codes/code';
import { Button, FormCode, Screen, Text } from '../../components';
import { openSession } from '../../data/session';
import { useFormat, useSchemaForm, useWrite } from '../../hooks';
import { useServices } from '../../services';

export function CodeStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail(): void;
}): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { language, timeZone } = useFormat();
  const form = useSchemaForm(accountRoutes.signIn.body, { email, code: '', language, timeZone });
  const signIn = useWrite(accountRoutes.signIn, {
    onRefusal: form.showRefusal,
    onAnswer: ({ token, profile }) => openSession(services, token, profile),
  });
  const resend = useWrite(accountRoutes.requestCode, {
    done: t('accounts.signIn.resent'),
    onSuccess: () => form.reset(),
  });
  const submit = form.handleSubmit((body) => signIn.send({ body }));

  return (
    <Screen
      footer={
        <Button grow label={t('accounts.signIn.confirm')} busy={signIn.pending} onPress={submit} />
      }
    >
      <Text variant="figure">{t('accounts.signIn.codeTitle')}</Text>
      <Text ink="muted">{t('accounts.signIn.codeBody', { email, minutes: CODE_MINUTES })}</Text>
      <FormCode
        control={form.control}
        name="code"
        label={t('accounts.signIn.code')}
        onSubmitEditing={() => submit()}
      />
      <Button
        kind="outlined"
        label={t('accounts.signIn.resend')}
        busy={resend.pending}
        onPress={() => resend.send({ body: { email, language } })}
      />
      <Button kind="plain" label={t('accounts.signIn.otherEmail')} onPress={onChangeEmail} />
    </Screen>
  );
}
