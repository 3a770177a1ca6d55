import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { queryClient } from '../data/cache';
import { isOnline } from '../data/connection';
import { SPACE, themedStyles } from '../theme';
import { EmptyState } from './EmptyState';

export function CrashNotice({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();

  function restart(): void {
    // A stored answer may be the cause, but with no signal it is also all that the user has.
    if (isOnline()) queryClient.clear();
    resetErrorBoundary();
  }

  return (
    <View style={useStyles().page}>
      <EmptyState
        icon="construct"
        title={t('common.crash.title')}
        body={t('common.crash.body')}
        action={{ label: t('common.crash.action'), onPress: restart }}
      />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, justifyContent: 'center', padding: SPACE.lg, backgroundColor: theme.background },
}));
