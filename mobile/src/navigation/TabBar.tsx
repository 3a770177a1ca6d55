import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { RADIUS, SPACE, themedStyles, TOUCH } from '../theme';
import { useDestinations } from './destinations';
import type { TabDestination, Waiting } from './feature';

const MAX_COUNT = 9;

/** Tabs are as wide as their labels need: in five equal parts, "Candidatures" is cut on a small phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { tabs } = useDestinations();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab, index) => (
        <Tab
          key={tab.name}
          tab={tab}
          selected={index === state.index}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}

interface TabProps {
  tab: TabDestination;
  selected: boolean;
  onPress(): void;
}

const nothingWaits = (): Waiting => ({ count: 0 });

function Tab({ tab, selected, onPress }: TabProps): ReactNode {
  const { title, icon, useWaiting = nothingWaits } = tab;
  const { t } = useTranslation();
  const styles = useStyles();
  const { count, onOpen } = useWaiting();
  const ink = selected ? 'accent' : 'muted';

  function open(): void {
    onPress();
    onOpen?.();
  }

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      accessibilityHint={count > 0 ? t('common.waiting', { count }) : undefined}
      onPress={open}
      style={styles.tab}
    >
      <View>
        <Icon name={selected ? icon.active : icon.idle} size={24} ink={ink} />
        {count > 0 && (
          <View aria-hidden style={styles.badge}>
            <Text center numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.count}>
              {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
            </Text>
          </View>
        )}
      </View>
      <Text ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.label}>
        {t(title)}
      </Text>
    </Touchable>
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
  badge: {
    position: 'absolute',
    top: -SPACE.xs,
    right: -SPACE.md,
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.chip,
    backgroundColor: theme.moods.danger.text,
  },
  count: { color: theme.background, fontSize: 12, lineHeight: 18, fontWeight: '700' },
  label: { minWidth: TOUCH, textAlign: 'center', fontSize: 12, lineHeight: 18, fontWeight: '500' },
}));
