import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isStanding, type OpenApplication } from '@shared/hiring/openApplications/openApplication';
import { openApplicationRoutes } from '@shared/hiring/openApplications/routes';
import {
  Callout,
  Card,
  CardTitle,
  ConfirmButton,
  EmptyState,
  ReadScreen,
  Screen,
  Section,
  Text,
  UnavailableScreen,
} from '../../../components';
import { useFormat, useWrite } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { useWishes } from '../search/useWishes';
import { OpenApplicationForm } from './OpenApplicationForm';
import { StatusBadge } from './StatusBadge';
import { useOpenApplication } from './useOpenApplication';
import { WishesCard } from './WishesCard';

function Standing({
  sent: { status, reason, cv, createdAt },
}: {
  sent: OpenApplication;
}): ReactNode {
  const { t } = useTranslation();
  const title = t('openApplications.sentOn', { date: useFormat().dayAndMonth(createdAt) });
  return (
    <>
      <Card>
        <CardTitle title={title} subtitle={cv?.fileName ?? t('openApplications.noCv')}>
          <StatusBadge status={status} />
        </CardTitle>
      </Card>
      {reason && <Callout mood="info" title={t('openApplications.answer')} text={reason} />}
    </>
  );
}

function WithdrawButton({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { send, pending } = useWrite(openApplicationRoutes.withdraw, {
    done: t('openApplications.withdraw.done'),
  });
  return (
    <ConfirmButton
      grow
      kind="danger"
      label={t('openApplications.withdraw.action')}
      busy={pending}
      title={t('openApplications.withdraw.title')}
      body={t('openApplications.withdraw.body')}
      confirm={t('openApplications.withdraw.confirm')}
      onConfirm={() => send({ params: { id } })}
    />
  );
}

export function OpenApplicationScreen({ navigation }: ScreenProps<'OpenApplication'>): ReactNode {
  const { t } = useTranslation();
  const read = useOpenApplication();
  const wishes = useWishes();
  const latest = read.data;

  if (latest === undefined) return <UnavailableScreen read={read} />;
  if (latest && isStanding(latest.status)) {
    return (
      <ReadScreen read={{ ...read, data: latest }} footer={({ id }) => <WithdrawButton id={id} />}>
        {(sent) => (
          <>
            <Standing sent={sent} />
            <WishesCard wishes={sent.wishes} />
            {sent.message && (
              <Section title={t('openApplications.message')}>
                <Text>{sent.message}</Text>
              </Section>
            )}
          </>
        )}
      </ReadScreen>
    );
  }

  const ended = latest?.status === 'closed' && <Standing sent={latest} />;
  if (wishes.data === undefined) return <UnavailableScreen read={wishes} />;
  if (wishes.data) return <OpenApplicationForm wishes={wishes.data}>{ended}</OpenApplicationForm>;
  return (
    <Screen>
      {ended}
      <EmptyState
        icon="paper-plane"
        title={t('openApplications.empty')}
        body={t('openApplications.intro')}
        action={{ label: t('wishes.title'), onPress: () => navigation.replace('Wishes') }}
      />
    </Screen>
  );
}
