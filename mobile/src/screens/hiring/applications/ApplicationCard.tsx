import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OPEN_STATUSES, type Application } from '@shared/hiring/applications/application';
import { Card, CardTitle, Divider, Icon, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { useOfferWording } from '../offers/useOfferWording';
import { StatusBadge } from './StatusBadge';

interface Props {
  application: Application;
  withTimeline: boolean;
  onPress?(): void;
}

export function ApplicationCard({ application, withTimeline, onPress }: Props): ReactNode {
  const wording = useOfferWording();
  const { offerSnapshot: offer, status, updatedAt } = application;
  return (
    <Card onPress={onPress}>
      <CardTitle
        title={offer.title}
        subtitle={wording.employer(offer) + (withTimeline ? '' : ` · ${wording.age(updatedAt)}`)}
      >
        <StatusBadge status={status} />
      </CardTitle>
      {withTimeline && <Timeline application={application} />}
    </Card>
  );
}

function Timeline({ application }: Pick<Props, 'application'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { isToday } = useOfferWording();
  return (
    <>
      <Divider />
      {application.history.map(({ status, at }) => (
        <Row key={status}>
          {status === 'rejected' || status === 'withdrawn' ? (
            <Icon name="close-circle" size={22} />
          ) : (
            <Icon name="checkmark-circle" size={22} ink="accent" />
          )}
          <Text grow>{t(`applications.statuses.${status}`)}</Text>
          <Text variant="caption">{isToday(at) ? t('common.today') : format.shortDate(at)}</Text>
        </Row>
      ))}
      {OPEN_STATUSES.includes(application.status) && (
        <Row>
          <Icon name="ellipse-outline" size={22} />
          <Text variant="secondary">{t('applications.decisionToCome')}</Text>
        </Row>
      )}
    </>
  );
}
