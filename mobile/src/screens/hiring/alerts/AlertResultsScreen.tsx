import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Alert } from '@shared/hiring/alerts/alert';
import { alertRoutes } from '@shared/hiring/alerts/routes';
import {
  Button,
  Callout,
  Column,
  ConfirmButton,
  EmptyState,
  ListScreen,
  Text,
  UnavailableScreen,
} from '../../../components';
import { usePages, useWrite } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { OfferCard } from '../offers/OfferCard';
import { useCriteriaSummary } from '../search/useCriteriaSummary';
import { useOfferCount } from '../search/useOfferCount';
import { useAlert } from './useAlert';

function AlertActions({ alert: { id, name } }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removal = useWrite(alertRoutes.remove, {
    about: id,
    done: t('alerts.deletion.done'),
    onSuccess: () => navigation.goBack(),
  });
  return (
    <>
      <ConfirmButton
        grow
        kind="danger"
        label={t('common.delete')}
        busy={removal.pending}

        title={t('alerts.deletion.title', { name })}
        body={t('alerts.deletion.body')}
        confirm={t('alerts.deletion.confirm')}
        onConfirm={() => removal.send({ params: { id } })}
      />
      <Button
        grow
        kind="outlined"
        label={t('common.edit')}
        onPress={() => navigation.navigate('AlertForm', { id })}
      />
    </>
  );
}

export function AlertResultsScreen({ route }: ScreenProps<'AlertResults'>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const summaryOf = useCriteriaSummary();
  const alertRead = useAlert(id);
  const read = usePages(alertRoutes.offers, { params: { id } });
  const count = useOfferCount(read.firstPage?.total);

  const alert = alertRead.data;
  if (!alert) return <UnavailableScreen read={alertRead} />;
  return (
    <>
      <HeaderOptions title={alert.name} />
      <ListScreen
        read={read}
        header={
          <>
            {!alert.active && <Callout mood="neutral" text={t('alerts.results.off')} />}
            <Column gap="none">
              {count !== null && <Text variant="title">{count}</Text>}
              <Text variant="secondary">{summaryOf(alert)}</Text>
            </Column>
          </>
        }
        row={(offer) => <OfferCard offer={offer} />}
        empty={
          <EmptyState
            icon="search"
            title={t('alerts.results.empty.title')}
            body={t('alerts.results.empty.body')}
          />
        }
        footer={<AlertActions alert={alert} />}
      />
    </>
  );
}
