import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Allowance, Placement } from '@shared/allowances/allowance';
import { allowanceRoutes } from '@shared/allowances/routes';
import { ConfirmDialog, EmptyState, ListScreen } from '../../components';
import { useFormat, usePages, useWrite } from '../../hooks';
import { confirmDone } from '../../lib/feedback';
import type { ScreenProps } from '../../navigation/feature';
import { AllowanceCard } from './AllowanceCard';

export function AllowancesScreen({ navigation }: ScreenProps<'Allowances'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const read = usePages(allowanceRoutes.list, {});
  const [asked, setAsked] = useState<(Allowance & { choice: Placement }) | null>(null);
  const choose = useWrite(allowanceRoutes.choose, {
    onAnswer: ({ choice }) => confirmDone(t(`allowances.${choice as Placement}.done`)),
  });

  return (
    <>
      <ListScreen
        read={read}
        row={(allowance) => (
          <AllowanceCard
            allowance={allowance}
            busy={choose.pending}
            onChoose={(choice) => setAsked({ ...allowance, choice })}
          />
        )}
        empty={
          <EmptyState
            icon="gift"
            title={t('allowances.empty.title')}
            body={t('allowances.empty.body')}
            action={{
              label: t('allowances.empty.action'),
              onPress: () => navigation.navigate('Assignments'),
            }}
          />
        }
      />
      {asked && (
        <ConfirmDialog
          visible
          title={t(`allowances.${asked.choice}.title`, { amount: format.money(asked.amountCents) })}
          body={t(`allowances.${asked.choice}.body`, { hours: format.duration(asked.minutes) })}
          confirm={t(`allowances.${asked.choice}.confirm`)}
          onConfirm={() =>
            choose.send({
              params: { id: asked.id },
              body: { choice: asked.choice, amountCents: asked.amountCents },
            })
          }
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}
