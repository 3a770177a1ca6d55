import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { privacyRoutes } from '@shared/privacy/routes';
import { Button, Callout, Card, Column, Screen, Summary, Text } from '../../components';
import { useProfile } from '../../data/session';
import { download } from '../../data/transfers';
import { useHandOver, useToday } from '../../hooks';
import { UnlockGate } from '../work/vault/UnlockGate';

const CONTENTS = [
  { key: 'records', icon: 'person' },
  { key: 'files', icon: 'document-text' },
  { key: 'payroll', icon: 'lock-closed' },
] as const;

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const isWorker = useProfile()?.role === 'worker';
  const fileName = `jalon-${useToday()}.zip`;
  const saving = useHandOver('save');

  function save(): void {
    const route = privacyRoutes.export;
    // The agency may have linked this account a moment ago, and no unlock was asked for.
    const query = { files: isWorker ? 'all' : 'profile' } as const;
    saving.start(
      download(route, { query }).then((bytes) => ({ bytes, fileName, mime: route.produces })),
    );
  }

  const screen = (
    <Screen
      footer={
        <Button
          grow
          icon="download-outline"
          label={t('privacy.export.action')}
          busy={saving.pending}
          onPress={save}
        />
      }
    >
      <Text ink="muted">{t('privacy.export.intro')}</Text>
      <Card>
        <Column gap="lg">
          {CONTENTS.filter(({ key }) => isWorker || key !== 'payroll').map(({ key, icon }) => (
            <Summary
              key={key}
              icon={icon}
              title={t(`privacy.export.${key}.title`)}
              subtitle={t(`privacy.export.${key}.body`)}
            />
          ))}
        </Column>
      </Card>
      <Callout mood="info" text={t('privacy.export.care')} />
    </Screen>
  );
  return isWorker ? <UnlockGate>{screen}</UnlockGate> : screen;
}
