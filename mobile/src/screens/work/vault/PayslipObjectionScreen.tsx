import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { vaultRoutes } from '@shared/work/vault/routes';
import { Card, ReadScreen, SwitchRow, Text } from '../../../components';
import { keyOf, queryClient } from '../../../data/cache';
import { useFormat, useRead, useWrite } from '../../../hooks';

export function PayslipObjectionScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const read = useRead(vaultRoutes.readObjection, {});
  const write = useWrite(vaultRoutes.setObjection, {
    done: t('vault.objection.done'),
    onAnswer: (answer) =>
      void queryClient.setQueryData(keyOf(vaultRoutes.readObjection, {}), answer),
  });
  return (
    <ReadScreen read={read}>
      {({ objects, updatedAt }) => (
        <>
          <Text>{t('vault.objection.body')}</Text>
          <Card>
            <SwitchRow
              label={t('vault.objection.toggle')}
              detail={updatedAt && t('vault.objection.since', { date: format.date(updatedAt) })}
              checked={objects}
              disabled={write.pending}
              onChange={(checked) => write.send({ body: { objects: checked } })}
            />
          </Card>
        </>
      )}
    </ReadScreen>
  );
}
