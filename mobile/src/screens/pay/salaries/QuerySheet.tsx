import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Finding } from '@shared/pay/check/findings';
import { MAX_MESSAGE_LENGTH } from '@shared/pay/check/query';
import { payRoutes } from '@shared/pay/check/routes';
import type { CheckedSalary } from '@shared/pay/check/salaryRoutes';
import { Button, Sheet, TextField } from '../../../components';
import { useFormat, useWrite } from '../../../hooks';

interface Props {
  visible: boolean;
  salary: CheckedSalary;
  about: Finding[];
  onClose(): void;
}

/** What it is about words the message, until the worker types their own on that subject. */
export function QuerySheet({ visible, salary: { id, period }, about, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const reasons = about.map(({ text }) => text).join('\n');
  const [typed, setTyped] = useState<Record<string, string>>({});
  const message =
    typed[reasons] ??
    (reasons && t('salaries.query.filled', { month: format.month(period), reasons }));
  const query = useWrite(payRoutes.sendQuery, {
    about: id,
    done: t('salaries.query.done'),
    onSuccess() {
      setTyped({});
      onClose();
    },
  });

  return (
    <Sheet
      dirty={Object.values(typed).some(Boolean) && !query.pending}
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
        onChangeText={(text) => setTyped({ ...typed, [reasons]: text })}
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
