import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteInput, RouteOutput } from '@shared/api/route';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { CODE_MINUTES } from '@shared/identity/codes/code';
import { Button, FormCode, Screen, Text } from '../../../components';
import { useFormat, useSchemaForm, useWrite } from '../../../hooks';
import type { CodeRequestRoute } from './EmailStep';

const formSchema = accountRoutes.signIn.body.pick({ code: true });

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
  const form = useSchemaForm(formSchema, { code: '' });
  const confirm = useWrite(redeem, { onRefusal: form.showRefusal, onAnswer });
  const resend = useWrite(request, {
    done: t('common.code.resent'),
    onSuccess: () => form.reset(),
  });
  const submit = form.handleSubmit(({ code }) =>
    confirm.send({ body: { email, code, language, timeZone } } as RouteInput<Redeem>),
  );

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
        label={t('common.code.label')}
        onSubmitEditing={() => submit()}
      />
      <Button
        kind="outlined"
        label={t('common.code.resend')}
        busy={resend.pending}
        onPress={() => resend.send({ body: { email, language } })}
      />
      <Button kind="plain" label={t('accounts.signIn.otherEmail')} onPress={onChangeEmail} />
    </Screen>
  );
}
