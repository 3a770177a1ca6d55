import { nativeBuildVersion } from 'expo-application';
import { setStringAsync } from 'expo-clipboard';
import { manufacturer, modelName, osName, osVersion } from 'expo-device';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { ConfirmDialog, MenuRow, Text } from '../../components';
import { networkRefusals } from '../../data/failures';
import { useRead } from '../../hooks';
import { APP_VERSION } from '../../lib/appVersion';
import { confirmDone, showRefusal } from '../../lib/feedback';

const FACTS = [
  ['Jalon', APP_VERSION, nativeBuildVersion && `(${nativeBuildVersion})`],
  [manufacturer, modelName, osName, osVersion],
]
  .map((parts) => parts.filter(Boolean).join(' '))
  .join('\n');

async function openMailApp(to: string, subject: string, body: string): Promise<unknown> {
  if (await isAvailableAsync()) return composeAsync({ recipients: [to], subject, body });
  // On iOS the composer needs an account in Apple's Mail. A link reaches any other mail app.
  return Linking.openURL(
    `mailto:${to}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`,
  );
}

export function BugReportRow(): ReactNode {
  const { t } = useTranslation();
  const { data, error } = useRead(accountRoutes.serverSettings, {});
  const [noMailApp, setNoMailApp] = useState(false);
  const email = data?.supportEmail;

  function report(): void {
    if (!email) return showRefusal(error ?? networkRefusals.offline());
    const body = `${t('settings.bug.prompt')}\n\n\n\n${FACTS}`;
    openMailApp(email, t('settings.bug.subject'), body).catch(() => setNoMailApp(true));
  }

  return (
    <>
      <MenuRow
        icon="bug"
        title={t('settings.bug.title')}
        subtitle={t('settings.bug.hint')}
        onPress={report}
      />
      {email && (
        <ConfirmDialog
          visible={noMailApp}
          title={t('settings.bug.noMailApp')}
          body={t('settings.bug.writeTo', { email })}
          confirm={t('settings.bug.copy')}
          cancel={t('common.close')}
          onConfirm={() => setStringAsync(email).then(() => confirmDone(t('settings.bug.copied')))}
          onClose={() => setNoMailApp(false)}
        >
          <Text selectable variant="secondary">
            {FACTS}
          </Text>
        </ConfirmDialog>
      )}
    </>
  );
}
