import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { commonRefusals } from '@shared/api/refusals';
import { workerRoutes } from '@shared/work/workers/routes';
import { Button, Card, FormText, Screen, Summary, Text } from '../../../components';
import { adoptProfile } from '../../../data/session';
import { useFormat, useSchemaForm, useWrite } from '../../../hooks';

export function LinkPrompt(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, handleSubmit, showRefusal } = useSchemaForm(workerRoutes.link.body, {
    code: '',
  });
  const link = useWrite(workerRoutes.link, {
    done: t('workers.link.done'),
    onRefusal: showRefusal,
    onAnswer: adoptProfile,
  });
  const submit = handleSubmit((body) => link.send({ body }));

  return (
    <Screen
      footer={
        <Button grow label={t('workers.link.confirm')} busy={link.pending} onPress={submit} />
      }
    >
      <Text variant="figure">{commonRefusals.not_linked().worded(format)}</Text>
      <Text ink="muted">{t('workers.link.body')}</Text>
      <FormText
        control={control}
        name="code"
        label={t('workers.link.code')}
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={() => submit()}
      />
      <Card>
        <Summary
          icon="briefcase"
          title={t('workers.link.gainTitle')}
          subtitle={t('workers.link.gain')}
        />
      </Card>
    </Screen>
  );
}
