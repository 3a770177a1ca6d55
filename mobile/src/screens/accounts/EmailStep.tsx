import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { accountRoutes } from '@shared/accounts/routes';
import { Button, FormText, Screen, Text } from '../../components';
import { useFormat, useSchemaForm, useWrite } from '../../hooks';

export function EmailStep({
  email,
  onSent,
}: {
  email: string;
  onSent(email: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const form = useSchemaForm(accountRoutes.requestCode.body, { email, language });
  const request = useWrite(accountRoutes.requestCode, {
    onRefusal: form.showRefusal,
    onSuccess: () => onSent(form.getValues('email').trim()),
  });
  const submit = form.handleSubmit((body) => request.send({ body }));

  return (
    <Screen
      footer={
        <Button
          grow
          label={t('accounts.signIn.sendCode')}
          busy={request.pending}
          onPress={submit}
        />
      }
    >
      <Text variant="figure">{t('accounts.signIn.emailTitle')}</Text>
      <Text ink="muted">{t('accounts.signIn.emailBody')}</Text>
      <FormText
        control={form.control}
        name="email"
        label={t('accounts.signIn.email')}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}
