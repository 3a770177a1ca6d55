import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { accountRoutes } from '@shared/identity/accounts/routes';
import type { Toggle, Toggles } from '@shared/identity/notifications/notification';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { TOPICS, type Topic } from '@shared/identity/notifications/topics';
import { Card, ReadScreen, Section, SwitchRow, Text } from '../../../components';
import { keyOf, queryClient } from '../../../data/cache';
import { useProfile } from '../../../data/session';
import { useRead, useWrite } from '../../../hooks';
import { useServices } from '../../../services';
import { PushToggle } from './PushToggle';

const CANDIDATE_TOPICS: Topic[] = ['alerts', 'applications', 'documents', 'messages'];

interface ToggleRowProps {
  name: Toggle;
  toggles: Toggles;
  label: string;
  detail: string | null;
}

function ToggleRow({ name, toggles, ...wording }: ToggleRowProps): ReactNode {
  const write = useWrite(notificationRoutes.setToggles, {
    about: name,
    onAnswer: (answer) =>
      void queryClient.setQueryData(keyOf(notificationRoutes.toggles, {}), answer),
  });
  return (
    <SwitchRow
      {...wording}
      checked={write.sending?.body[name] ?? toggles[name]}
      onChange={(checked) => write.send({ body: { [name]: checked } })}
    />
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();
  const profile = useProfile();
  const server = useRead(accountRoutes.serverSettings, {}).data;
  const isWorker = profile?.role === 'worker';
  const offersSms = isWorker && server?.smsAvailable;

  return (
    <ReadScreen read={useRead(notificationRoutes.toggles, {})}>
      {(toggles) => (
        <>
          <Text ink="muted">{t('notifications.settings.intro')}</Text>
          {(push || offersSms) && (
            <Section title={t('notifications.settings.phone')}>
              <Card>
                {push && <PushToggle push={push} />}
                {offersSms && (
                  <ToggleRow
                    name="sms"
                    toggles={toggles}
                    label={t('notifications.settings.sms')}
                    detail={
                      profile.phone && t('notifications.settings.smsTo', { phone: profile.phone })
                    }
                  />
                )}
              </Card>
            </Section>
          )}
          <Section title={t('notifications.settings.mail')}>
            <Card>
              {(isWorker ? TOPICS : CANDIDATE_TOPICS).map((topic) => (
                <ToggleRow
                  key={topic}
                  name={topic}
                  toggles={toggles}
                  label={t(`notifications.topics.${topic}.title`)}
                  detail={t(`notifications.topics.${topic}.detail`)}
                />
              ))}
            </Card>
          </Section>
        </>
      )}
    </ReadScreen>
  );
}
