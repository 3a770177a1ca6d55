import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { capitalised } from '@shared/format';
import type { Day } from '@shared/time';
import type { Incident } from '@shared/work/incidents/incident';
import { incidentName } from '@shared/work/incidents/wording';
import { Badge, Button, Callout, Card, CardTitle, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { useServices } from '../../../services';
import { beginSickLeave } from '../leave/draft';

export function IncidentCard({ incident }: { incident: Incident }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { id, date, occurredAt, text, witness, status, reason } = incident;
  const whenAndWhere = [
    capitalised(format.weekdayDate(date)),
    occurredAt && format.time(occurredAt),
    incident.assignment.client,
  ];
  return (
    <Card>
      <CardTitle
        title={incidentName(incident, format)[format.language]}
        subtitle={whenAndWhere.filter(Boolean).join(' · ')}
      >
        <Badge
          mood={status === 'seen' ? 'success' : 'info'}
          label={t(`incidents.statuses.${status}`)}
        />
      </CardTitle>
      {text && <Text selectable>{text}</Text>}
      {witness && <Text variant="secondary">{t('incidents.accident.witnessIs', { witness })}</Text>}
      {incident.photoKey && (
        <Button
          kind="outlined"
          icon="image-outline"
          label={t('incidents.accident.seePhoto')}
          onPress={() => navigation.navigate('AccidentPhoto', { id })}
        />
      )}
      {reason && (
        <Callout
          mood="info"
          icon="chatbubble-outline"
          title={t('incidents.answer')}
          text={reason}
        />
      )}
      {incident.kind !== 'late' && <SickNote from={date} />}
    </Card>
  );
}

function SickNote({ from }: { from: Day }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  return (
    <>
      <Text variant="secondary">{t('incidents.absent.ifSick')}</Text>
      <Button
        kind="outlined"
        icon="document-text-outline"
        label={t('incidents.absent.sendNote')}
        onPress={() => beginSickLeave(files, from).finally(() => navigation.navigate('LeaveForm'))}
      />
    </>
  );
}
