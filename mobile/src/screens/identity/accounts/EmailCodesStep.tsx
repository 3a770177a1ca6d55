import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EMAIL_CHANGE_HOURS, emailChangeRoutes } from '@shared/identity/accounts/emailChange';
import type { Profile } from '@shared/identity/accounts/profile';
import { CODE_MINUTES, codeField } from '@shared/identity/codes/code';
import { Callout, FormCode, OptionRow } from '../../../components';
import { useProfile } from '../../../data/session';
import { useSchemaForm, useWrite } from '../../../hooks';
import { CodeStep, type Detours } from './CodeStep';

const bothCodes = z.object({ code: codeField, currentCode: codeField });
const newCodeAlone = bothCodes.extend({ currentCode: z.string() });

interface Props extends Detours {
  email: string;
  onChanged(profile: Profile): void;
  onWaiting(): Promise<void>;
}

export function EmailCodesStep({ email, onChanged, onWaiting, ...detours }: Props): ReactNode {
  const { t } = useTranslation();
  const current = useProfile()?.email;
  const [mailboxLost, setMailboxLost] = useState(false);
  const form = useSchemaForm(mailboxLost ? newCodeAlone : bothCodes, { code: '', currentCode: '' });
  const onRefusal = form.showRefusal;
  const now = useWrite(emailChangeRoutes.changeNow, {
    done: t('accounts.email.done'),
    onRefusal,
    onAnswer: onChanged,
  });
  const later = useWrite(emailChangeRoutes.changeLater, { onRefusal, onAnswer: onWaiting });
  const submit = form.handleSubmit(({ code, currentCode }) =>
    mailboxLost
      ? later.send({ body: { email, code } })
      : now.send({ body: { email, code, currentCode } }),
  );

  return (
    <CodeStep
      request={emailChangeRoutes.requestCodes}
      email={email}
      body={t('accounts.email.codesBody', { minutes: CODE_MINUTES })}
      resendLabel={t('accounts.email.resend')}
      busy={now.pending || later.pending}
      onSubmit={submit}
      clearFields={() => form.reset()}
      {...detours}
    >
      <FormCode
        control={form.control}
        name="code"
        label={t('accounts.email.newCode')}
        hint={email}
      />
      {!mailboxLost && (
        <FormCode
          autoFocus={false}
          control={form.control}
          name="currentCode"
          label={t('accounts.email.currentCode')}
          hint={current}
          onSubmitEditing={() => submit()}
        />
      )}
      <OptionRow
        role="checkbox"
        label={t('accounts.email.lost')}
        checked={mailboxLost}
        onChange={setMailboxLost}
      />
      {mailboxLost && (
        <Callout
          mood="info"
          text={t('accounts.email.lostBody', { hours: EMAIL_CHANGE_HOURS, current })}
        />
      )}
    </CodeStep>
  );
}
