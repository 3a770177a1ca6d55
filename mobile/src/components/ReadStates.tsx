import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Refusal } from '@shared/api/refusal';
import { useOnline, useServerDown } from '../data/connection';
import { useFormat } from '../hooks/useFormat';
import type { Read } from '../hooks/useRead';
import { RADIUS, themedStyles } from '../theme';
import { Callout } from './Callout';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';

export function Skeleton({ cards = 4 }: { cards?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          {(['65%', '85%', '40%'] as const).map((width) => (
            <View key={width} style={[styles.bone, { width }]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

/** What stands in for data that is not there: loading, offline, gone or failed. */
export function Unavailable({
  read: { error, refresh },
}: {
  read: { error: Refusal | null; refresh(): void };
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const outage = useServerDown() ? 'serverDown' : 'offline';
  if (!error) return <Skeleton />;

  if (error.status === 404) {
    const back = { label: t('common.back'), onPress: navigation.goBack };
    return (
      <EmptyState
        icon="help-circle"
        title={t('common.gone.title')}
        body={t('common.gone.body')}
        action={back}
      />
    );
  }
  const retry = { label: t('common.retry'), kind: 'outlined', onPress: refresh } as const;
  return error.code === 'offline' ? (
    <EmptyState
      icon="cloud-offline"
      title={t(`common.${outage}.title`)}
      body={t(`common.${outage}.body`)}
      action={retry}
    />
  ) : (
    <EmptyState
      icon="warning"
      title={t('common.failed')}
      body={error.worded(format)}
      action={retry}
    />
  );
}

/** Says that what is on screen may be out of date. */
export function StaleBanner({
  read,
  offlineText,
}: {
  read: Read<unknown>;
  offlineText?: string;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const serverDown = useServerDown();
  if (read.data === undefined) return null;
  if (serverDown) return <Callout mood="warning" text={t('common.serverDownBanner')} />;
  if (!online) {
    return (
      <Callout
        mood="warning"
        icon="cloud-offline-outline"
        text={offlineText ?? t('common.offlineBanner')}
      />
    );
  }
  return (
    read.error &&
    read.error.code !== 'offline' && (
      <Callout mood="warning" title={t('common.staleBanner')} text={read.error.worded(format)} />
    )
  );
}

const useStyles = themedStyles((theme) => ({
  bone: {
    height: 16,
    marginVertical: 2,
    borderRadius: RADIUS.badge,
    backgroundColor: theme.border,
  },
}));
