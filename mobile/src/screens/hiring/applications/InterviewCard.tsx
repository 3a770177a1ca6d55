import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { capitalised } from '@shared/format';
import type { Application } from '@shared/hiring/applications/application';
import type { Interview } from '@shared/hiring/applications/interview';
import { HOUR_MS, shiftInstant } from '@shared/time';
import { AddToCalendar, Badge, Button, Card, CardTitle, Fact, Text } from '../../../components';
import { useFormat, useNow } from '../../../hooks';
import { openDirections } from '../../../lib/handoff';
import { InterviewAnswers } from './InterviewAnswers';

const MOODS = { pending: 'warning', confirmed: 'success', changeRequested: 'info' } as const;
const ALARM_MINUTES = 120;

interface Props {
  application: Application;
  interview: Interview;
}

export function InterviewCard({ application: { id, offerSnapshot }, interview }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { at, address, contact, bring, answer } = interview;
  const isPast = at < useNow();
  const askFor = t('applications.interview.askFor', { contact });
  const toBring = bring ? t('applications.interview.bring', { bring }) : null;
  const appointment = {
    title: `${t('applications.statuses.interview')} · ${offerSnapshot.title}`,
    startAt: at,
    endAt: shiftInstant(at, HOUR_MS),
    location: address,
    notes: [askFor, toBring].filter(Boolean).join('\n'),
    alarmMinutes: ALARM_MINUTES,
  };

  return (
    <Card>
      <CardTitle title={t('applications.interview.title')}>
        {isPast && answer !== 'changeRequested' ? (
          <Badge label={t('applications.interview.past')} />
        ) : (
          <Badge mood={MOODS[answer]} label={t(`applications.interview.answers.${answer}`)} />
        )}
      </CardTitle>
      <Text variant="figure" ink="accent">
        {`${capitalised(format.weekdayDate(at))}, ${format.time(at)}`}
      </Text>
      <Fact icon="location-outline" text={address} />
      <Fact icon="person-outline" text={askFor} />
      {toBring && <Fact icon="folder-outline" text={toBring} />}
      <InterviewAnswers id={id} interview={interview} isPast={isPast} />
      <Button
        kind="outlined"
        icon="navigate-outline"
        label={t('applications.interview.directions')}
        onPress={() => openDirections(address)}
      />
      <AddToCalendar about={id} appointments={isPast ? [] : [appointment]} />
    </Card>
  );
}
