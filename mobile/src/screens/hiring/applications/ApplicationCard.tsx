import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OPEN_STATUSES, type Application } from '@shared/hiring/applications/application';
import { Card, CardTitle, Divider, Icon, Row, Text } from '../../../components';
import { useFormat, useMoment } from '../../../hooks';
import { useOfferWording } from '../offers/useOfferWording';
import { StatusBadge, stepOf } from './StatusBadge';

interface Props {
  application: Application;
  withTimeline: boolean;
  onPress?(): void;
}

export function ApplicationCard({ application, withTimeline, onPress }: Props): ReactNode {
  const wording = useOfferWording();
  const moment = useMoment();
  const { offerSnapshot: offer, status, interview, updatedAt } = application;
  const when = status === 'interview' ? interview && moment(interview.at) : wording.age(updatedAt);
  return (
    <Card onPress={onPress}>
      <CardTitle
        title={offer.title}
        subtitle={wording.employer(offer) + (withTimeline || !when ? '' : ` · ${when}`)}
      >
        <StatusBadge application={application} />
      </CardTitle>
      {withTimeline && <Timeline application={application} />}
    </Card>
  );
}

function Timeline({ application }: Pick<Props, 'application'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { isToday } = useOfferWording();
  const { interview } = application;

  /** Beside "Interview", any date is read as the appointment's. So no other is shown there. */
  function dateOf({ status, at }: Application['history'][number]): string | null {
    if (status !== 'interview') return isToday(at) ? t('common.today') : format.shortDate(at);
    return interview && `${format.shortDate(interview.at)}, ${format.time(interview.at)}`;
  }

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
          <Text grow>{t(`applications.statuses.${stepOf(status, application)}`)}</Text>
          <Text variant="caption">{dateOf({ status, at })}</Text>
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
