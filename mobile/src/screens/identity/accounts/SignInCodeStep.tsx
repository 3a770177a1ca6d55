import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteOutput } from '@shared/api/route';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { CODE_MINUTES } from '@shared/identity/codes/code';
import { FormCode } from '../../../components';
import { useFormat, useSchemaForm, useWrite } from '../../../hooks';
import { CodeStep, type Detours } from './CodeStep';
import type { AwaitedCode } from './useAwaitedCode';

const formSchema = accountRoutes.signIn.body.pick({ code: true });

interface Props extends Detours {
  awaited: AwaitedCode;
  onAnswer(answer: RouteOutput<typeof accountRoutes.signIn>): Promise<void>;
}

export function SignInCodeStep({
  awaited: { email, idempotencyKey },
  onAnswer,
  ...detours
}: Props): ReactNode {
  const { t } = useTranslation();
  const { language, timeZone } = useFormat();
  const form = useSchemaForm(formSchema, { code: '' });
  const signIn = useWrite(accountRoutes.signIn, {
    idempotencyKey,
    onRefusal: form.showRefusal,
    onAnswer,
  });
  const submit = form.handleSubmit(({ code }) =>
    signIn.send({ body: { email, code, language, timeZone } }),
  );

  return (
    <CodeStep
      request={accountRoutes.requestCode}
      email={email}
      body={t('accounts.signIn.codeBody', { email, minutes: CODE_MINUTES })}
      resendLabel={t('common.code.resend')}
      busy={signIn.pending}
      onSubmit={submit}
      clearFields={() => form.reset()}
      {...detours}
    >
      <FormCode
        control={form.control}
        name="code"
        label={t('common.code.label')}
        onSubmitEditing={() => submit()}
      />
    </CodeStep>
  );
}
