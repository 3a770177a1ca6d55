import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canMove } from '@shared/hiring/applications/application';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import {
  Callout,
  Card,
  ConfirmButton,
  Divider,
  MenuRow,
  ReadScreen,
  Section,
  Text,
} from '../../../components';
import { useFormat, useWrite } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { AgencyCard } from '../../identity/agency/AgencyCard';
import { AskButton } from '../../identity/agency/AskButton';
import { OfferDetails, OfferHeading } from '../offers/OfferParts';
import { ApplicationCard } from './ApplicationCard';
import { InterviewCard } from './InterviewCard';
import { STATUS_MOODS } from './StatusBadge';
import { useApplication } from './useApplication';

export function ApplicationScreen({ route, navigation }: ScreenProps<'Application'>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ReadScreen read={useApplication(id)}>
      {(application) => {
        const { status, reason, cv, message, createdAt, offerSnapshot } = application;
        const interview = status === 'interview' ? application.interview : null;
        return (
          <>
            {interview && <InterviewCard application={application} interview={interview} />}
            <ApplicationCard withTimeline application={application} />
            {(reason !== null || !interview) && (
              <Callout
                mood={status === 'rejected' ? 'neutral' : STATUS_MOODS[status]}
                title={reason ? t('applications.fromAgency') : undefined}
                text={reason ?? t(`applications.next.${status}`)}
              />
            )}
            {status === 'interview' && <AgencyCard withoutAddress={interview !== null} />}
            <AskButton kind="application" id={id} name={offerSnapshot.title} />
            <Section title={t('applications.sent')}>
              <MenuRow
                icon="document-text"
                title={cv.fileName}
                subtitle={format.date(createdAt)}
                onPress={() => navigation.navigate('SentCv', { id })}
              />
              {message !== null && (
                <Card>
                  <Text selectable>{message}</Text>
                </Card>
              )}
            </Section>
            {canMove(status, 'withdrawn') && <Withdrawal id={id} />}
            <Divider />
            <Text variant="secondary">{t('applications.snapshot')}</Text>
            <OfferHeading offer={offerSnapshot} />
            <OfferDetails offer={offerSnapshot} />
          </>
        );
      }}
    </ReadScreen>
  );
}

function Withdrawal({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const withdraw = useWrite(applicationRoutes.withdraw, {
    about: id,
    done: t('applications.withdraw.done'),
  });
  return (
    <ConfirmButton
      kind="danger"
      label={t('applications.withdraw.action')}
      busy={withdraw.pending}

      title={t('applications.withdraw.title')}
      body={t('applications.withdraw.body')}
      confirm={t('applications.withdraw.confirm')}
      cancel={t('applications.withdraw.keep')}
      onConfirm={() => withdraw.send({ params: { id } })}
    />
  );
}
