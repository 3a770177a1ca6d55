import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Text } from '../../../components';
import { useFormat, useWrite } from '../../../hooks';
import type { CodeRequestRoute } from './EmailStep';

/** What the user can do other than type the code. */
export interface Detours {
  onResent(email: string): void;
  onChangeEmail(): void;
}

interface Props extends Detours {
  request: CodeRequestRoute;
  email: string;
  body: string;
  resendLabel: string;
  busy: boolean;
  /** The fields. */
  children: ReactNode;
  onSubmit(): void;
  clearFields(): void;
}

export function CodeStep({
  request,
  email,
  body,
  resendLabel,
  busy,
  children,
  onSubmit,
  clearFields,
  onResent,
  onChangeEmail,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const resend = useWrite(request, {
    done: t('common.code.resent'),
    onAnswer: () => onResent(email),
    onSuccess: clearFields,
  });

  return (
    <Screen
      footer={<Button grow label={t('accounts.signIn.confirm')} busy={busy} onPress={onSubmit} />}
    >
      <Text variant="figure">{t('accounts.signIn.codeTitle')}</Text>
      <Text ink="muted">{body}</Text>
      {children}
      <Button
        kind="outlined"
        label={resendLabel}
        busy={resend.pending}
        onPress={() => resend.send({ body: { email, language } })}
      />
      <Button kind="plain" label={t('accounts.signIn.otherEmail')} onPress={onChangeEmail} />
    </Screen>
  );
}
