import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '@shared/api/refusal';
import { parseEuros } from '@shared/money';
import { checkAdvance, type AdvanceBalance } from '@shared/pay/advances/advance';
import { advanceRoutes } from '@shared/pay/advances/routes';
import type { NextPay } from '@shared/pay/check/nextPay';
import { Button, Sheet, TextField } from '../../../components';
import { useFormat, useWrite } from '../../../hooks';
import { NextPayCard } from '../check/NextPayCard';

interface Props {
  visible: boolean;
  balance: AdvanceBalance;
  estimate: NextPay | null;
  onClose(): void;
}

export function AdvanceSheet({ visible, balance, estimate, onClose }: Props): ReactNode {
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

  const request = useWrite(advanceRoutes.request, {
    done: t('common.request.sent'),
    onRefusal: showRefusal,
    onSuccess() {
      type('');
      onClose();
    },
  });

  function submit(): void {
    if (amountCents === null) return setError(t('advances.unreadable'));
    if (!showRefusal(checkAdvance(amountCents, balance))) request.send({ body: { amountCents } });
  }

  return (
    <Sheet
      dirty={typed !== '' && !request.pending}
      visible={visible}
      title={t('advances.ask')}
      onClose={onClose}
    >
      <TextField
        autoFocus
        inputMode="decimal"
        maxLength={20}
        label={t('advances.amount')}
        hint={t('advances.upTo', { amount: format.money(balance.availableCents) })}
        error={error}
        value={typed}
        onChangeText={type}
        onSubmitEditing={submit}
      />
      {estimate && <NextPayCard estimate={estimate} advanceCents={Math.max(0, amountCents ?? 0)} />}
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
