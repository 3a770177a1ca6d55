import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_MESSAGE_LENGTH } from '@shared/pay/check/query';
import { payRoutes } from '@shared/pay/check/routes';
import type { CheckedSalary } from '@shared/pay/check/salaryRoutes';
import { Button, Sheet, TextField } from '../../../components';
import { useFormat, useWrite } from '../../../hooks';
import { useShortfallReasons } from './Verdict';

interface Props {
  visible: boolean;
  salary: CheckedSalary;
  onClose(): void;
}

/** The shortfall words the message, until the worker types something else. */
export function QuerySheet({ visible, salary: { id, period, check }, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const reasons = useShortfallReasons(check).join('\n');
  const [typed, setTyped] = useState<string | null>(null);
  const message =
    typed ?? (reasons && t('salaries.query.filled', { month: format.month(period), reasons }));
  const query = useWrite(payRoutes.sendQuery, {
    about: id,
    done: t('salaries.query.done'),
    onSuccess() {
      setTyped(null);
      onClose();
    },
  });

  return (
    <Sheet
      dirty={Boolean(typed) && !query.pending}
      visible={visible}
      title={t('salaries.query.title')}
      onClose={onClose}
    >
      <TextField
        multiline
        maxLength={MAX_MESSAGE_LENGTH}
        label={t('salaries.query.message')}
        hint={t('salaries.query.hint')}
        value={message}
        onChangeText={setTyped}
        style={styles.message}
      />
      <Button
        label={t('check.send')}
        disabled={!message.trim()}
        busy={query.pending}
        onPress={() => query.send({ body: { salaryId: id, message } })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 220 } });
