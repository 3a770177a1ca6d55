import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { IconButton } from '../../../components';
import { useProfile } from '../../../data/session';
import { useRead } from '../../../hooks';
import { RADIUS, SPACE, themedStyles } from '../../../theme';

/** For the end of a tab's header. Signed out, it shows nothing. */
export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const profile = useProfile();
  const count = useRead(notificationRoutes.unread, {}).data?.count ?? 0;
  if (!profile) return null;
  return (
    <View style={styles.frame}>
      <IconButton
        icon="mail-outline"
        label={count > 0 ? t('notifications.unread', { count }) : t('notifications.title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: { marginRight: -SPACE.md },
  dot: {
    position: 'absolute',
    top: 10,
    right: 8,
    width: 13,
    height: 13,
    borderRadius: RADIUS.chip,
    borderWidth: 2,
    borderColor: theme.surface,
    backgroundColor: theme.accent,
    pointerEvents: 'none',
  },
}));
