import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { accountRoutes } from '@shared/accounts/routes';
import type { RouteInput, RouteOutput } from '@shared/api/route';
import { CODE_MINUTES } from '@shared/codes/code';
import { Button, FormCode, Screen, Text } from '../../components';
import { useFormat, useSchemaForm, useWrite } from '../../hooks';
import type { CodeRequestRoute } from './EmailStep';

type CodeRoute = (typeof accountRoutes)['signIn' | 'changeEmail'];

interface Props<Redeem extends CodeRoute> {
  request: CodeRequestRoute;
  redeem: Redeem;
  email: string;
  onAnswer(answer: RouteOutput<Redeem>): void | Promise<void>;
  onChangeEmail(): void;
}

export function CodeStep<Redeem extends CodeRoute>({
  request,
  redeem,
  email,
  onAnswer,
  onChangeEmail,
}: Props<Redeem>): ReactNode {
  const { t } = useTranslation();
  const { language, timeZone } = useFormat();
  const form = useSchemaForm(accountRoutes.signIn.body, { email, code: '', language, timeZone });
  const confirm = useWrite(redeem, { onRefusal: form.showRefusal, onAnswer });
  const resend = useWrite(request, {
    done: t('accounts.signIn.resent'),
    onSuccess: () => form.reset(),
  });
  const submit = form.handleSubmit((body) => confirm.send({ body } as RouteInput<Redeem>));

  return (
    <Screen
      footer={
        <Button grow label={t('accounts.signIn.confirm')} busy={confirm.pending} onPress={submit} />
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
