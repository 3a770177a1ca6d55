import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text, Touchable } from '../../components';
import { RADIUS, SPACE, themedStyles } from '../../theme';

const DOORS = [
  { screen: 'ScheduleDoor', group: 'schedule', icon: 'calendar' },
  { screen: 'HoursDoor', group: 'hours', icon: 'time' },
  { screen: 'MoneyDoor', group: 'money', icon: 'wallet' },
  { screen: 'PapersDoor', group: 'papers', icon: 'folder' },
  { screen: 'AgencyDoor', group: 'agency', icon: 'storefront' },
] as const;

/** One line, which wraps where large text would cut a name. */
export function Doors(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <Row wrap gap="xs">
      {DOORS.map(({ screen, group, icon }) => (
        <Touchable key={screen} onPress={() => navigation.navigate(screen)} style={styles.door}>
          <Icon name={icon} size={26} ink="accent" />
          <Text variant="caption" ink="text" style={styles.name}>
            {t(`home.doors.${group}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  door: {
    flexGrow: 1,
    minWidth: '18%',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 2,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
  name: { fontWeight: '500' },
}));
