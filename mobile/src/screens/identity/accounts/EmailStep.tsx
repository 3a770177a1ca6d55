import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { emailChangeRoutes } from '@shared/identity/accounts/emailChange';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { Button, FormText, Screen, Text } from '../../../components';
import { isTransient } from '../../../data/api';
import { useFormat, useSchemaForm, useWrite } from '../../../hooks';
import { LegalLinks } from './LegalLinks';

export type CodeRequestRoute =
  typeof accountRoutes.requestCode | typeof emailChangeRoutes.requestCodes;

interface Props {
  request: CodeRequestRoute;
  title: string;
  body: string;
  email: string;
  notice?: ReactNode;
  onSent(email: string): void;
}

export function EmailStep({ request, title, body, email, notice, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const form = useSchemaForm(accountRoutes.requestCode.body, { email, language });
  const sending = useWrite(request, {
    onRefusal: form.showRefusal,
    onAnswer: () => onSent(form.getValues('email').trim()),
  });
  const submit = form.handleSubmit((values) => sending.send({ body: values }));
  // Past the limit an earlier code is still good, and a request with no answer may have gone through.
  const { refusal } = sending;
  const mayHaveCode = refusal && (refusal.code === 'too_many_requests' || isTransient(refusal));

  return (
    <Screen
      footer={
        <Button
          grow
          label={t('accounts.signIn.sendCode')}
          busy={sending.pending}
          onPress={submit}
        />
      }
    >
      <Text variant="figure">{title}</Text>
      <Text ink="muted">{body}</Text>
      {notice}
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
      {mayHaveCode && (
        <Button
          kind="outlined"
          label={t('accounts.signIn.haveCode')}
          onPress={form.handleSubmit((values) => onSent(values.email))}
        />
      )}
      <LegalLinks to={['privacy', 'notice']} />
    </Screen>
  );
}
