import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { themedStyles, TOUCH } from '../theme';
import { useDestinations } from './destinations';

/** Tabs are as wide as their labels need: in five equal parts, "Candidatures" is cut on a small phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { tabs } = useDestinations();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, title, icon }, index) => {
        const selected = index === state.index;
        const ink = selected ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={selected ? icon.active : icon.idle} size={24} ink={ink} />
            <Text ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.label}>
              {t(title)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { minWidth: TOUCH, textAlign: 'center', fontSize: 12, lineHeight: 18, fontWeight: '500' },
}));
