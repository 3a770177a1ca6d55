import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { alertRoutes } from '@shared/hiring/alerts/routes';
import { Button, Column, EmptyState, ListScreen, Text } from '../../../components';
import { useFormat, usePages } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { OfferCard } from '../offers/OfferCard';
import { useAlert } from './useAlert';

/** The offers that one notice announced, apart from all those that its alert finds. */
export function AlertNoticeScreen({ route, navigation }: ScreenProps<'AlertNotice'>): ReactNode {
  const { id, noticeId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const alert = useAlert(id).data;
  const read = usePages(alertRoutes.notice, { params: { id, noticeId } });
  const notice = read.firstPage;

  return (
    <>
      <HeaderOptions title={alert?.name} />
      <ListScreen
        read={read}
        header={
          notice &&
          notice.total > 0 && (
            <Column gap="none">
              <Text variant="title">{t('alerts.notice.count', { count: notice.total })}</Text>
              <Text variant="secondary">
                {t('alerts.notice.sentOn', { date: format.weekdayDate(notice.sentAt) })}
              </Text>
            </Column>
          )
        }
        row={(offer) => <OfferCard offer={offer} />}
        empty={
          <EmptyState
            icon="time"
            title={t('alerts.notice.empty.title')}
            body={t('alerts.notice.empty.body')}
          />
        }
        footer={
          alert && (
            <Button
              grow
              kind="outlined"
              label={t('alerts.notice.all')}
              onPress={() => navigation.replace('AlertResults', { id })}
            />
          )
        }
      />
    </>
  );
}
