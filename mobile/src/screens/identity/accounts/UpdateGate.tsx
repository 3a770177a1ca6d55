import { applicationId } from 'expo-application';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet } from 'react-native';
import { isOlderThan } from '@shared/identity/accounts/appVersion';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { Column, EmptyState, Screen } from '../../../components';
import { useRead } from '../../../hooks';
import { APP_VERSION } from '../../../lib/appVersion';

const STORE_URL =
  Platform.OS === 'ios'
    ? (Constants.expoConfig?.ios?.appStoreUrl ?? 'https://apps.apple.com')
    : `https://play.google.com/store/apps/details?id=${applicationId}`;

/** Stands in for the whole app once the server has said that this version is too old. */
export function UpdateGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const minimum = useRead(accountRoutes.serverSettings, {}).data?.minimumAppVersion;
  if (!minimum || !isOlderThan(APP_VERSION, minimum)) return children;
  return (
    <Screen>
      <Column grow style={styles.middle}>
        <EmptyState
          icon="arrow-up-circle"
          title={t('accounts.update.title')}
          body={t('accounts.update.body')}
          action={{ label: t('accounts.update.action'), onPress: () => Linking.openURL(STORE_URL) }}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ middle: { justifyContent: 'center' } });
