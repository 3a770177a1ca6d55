import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '@shared/api/refusal';
import { parseEuros } from '@shared/money';
import type { advanceRoutes } from '@shared/pay/advances/routes';
import type { withdrawalRoutes } from '@shared/pay/withdrawals/routes';
import { Button, Sheet, TextField } from '../../../components';
import { useFormat, useWrite } from '../../../hooks';

interface Props {
  visible: boolean;
  title: string;
  hint: string;
  route: typeof advanceRoutes.request | typeof withdrawalRoutes.request;
  check(amountCents: number): Refusal | null;
  /** What follows from the amount, as it is typed. */
  preview?(amountCents: number): ReactNode;
  onClose(): void;
}

/** Asks the agency for money: an advance, or a withdrawal from savings. */
export function AmountSheet({ hint, route, check, preview, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const amountCents = parseEuros(typed);

  function type(text: string): void {
    setTyped(text);
    setError(undefined);
  }

  function showRefusal(refusal: Refusal | null): boolean {
    if (refusal?.field !== 'amountCents') return false;
    setError(refusal.worded(format));
    return true;
  }

  const request = useWrite(route, {
    done: t('common.request.sent'),
    onRefusal: showRefusal,
    onSuccess() {
      type('');
      sheet.onClose();
    },
  });

  function submit(): void {
    if (amountCents === null) return setError(t('advances.unreadable'));
    if (!showRefusal(check(amountCents))) request.send({ body: { amountCents } });
  }

  return (
    <Sheet dirty={typed !== '' && !request.pending} {...sheet}>
      <TextField
        autoFocus
        inputMode="decimal"
        maxLength={20}
        label={t('advances.amount')}
        hint={hint}
        error={error}
        value={typed}
        onChangeText={type}
        onSubmitEditing={submit}
      />
      {preview?.(Math.max(0, amountCents ?? 0))}
      <Button
        label={
          amountCents
            ? t('advances.sendAmount', { amount: format.money(amountCents) })
            : t('common.request.send')
        }
        busy={request.pending}
        onPress={submit}
      />
    </Sheet>
  );
}
