import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { usePreferences } from '../data/preferences';
import { useLiveSession } from '../hooks/useLiveSession';
import { useTheme } from '../theme';
import { FEATURES, SCREENS, TABS } from './destinations';
import type { StackParams } from './feature';
import { Header } from './Header';
import { Tabs } from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator<StackParams>();

function pathsOf(destinations: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(destinations.map(({ name, path }) => [name, path]));
}

const LINKING: LinkingOptions<StackParams> = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) },
  },
};

function stackHeader({ options, navigation, back }: NativeStackHeaderProps): ReactNode {
  return (
    <Header
      title={typeof options.headerTitle === 'string' ? options.headerTitle : options.title}
      onBack={back && navigation.goBack}
    >
      {options.headerRight?.({ canGoBack: Boolean(back) })}
    </Header>
  );
}

export function Navigation(): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const [welcomed] = useState(() => usePreferences.getState().welcomed);
  useLiveSession();

  const navigationTheme = useMemo(() => {
    const { dark, accent: primary, background, surface: card, text, border } = theme;
    return {
      ...DefaultTheme,
      dark,
      colors: { primary, background, card, text, border, notification: primary },
    };
  }, [theme]);

  return (
    <NavigationContainer linking={LINKING} theme={navigationTheme}>
      {/* Sheets and dialogs open here, where they can still navigate. */}
      <Portal.Host>
        <Navigator
          initialRouteName={welcomed ? 'Tabs' : 'Welcome'}
          screenOptions={{ header: stackHeader }}
        >
          <Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
          {SCREENS.map(({ name, component, title, headerShown }) => (
            <Screen
              key={name}
              name={name}
              component={component}
              options={{ title: t(title), headerShown }}
            />
          ))}
        </Navigator>
        {FEATURES.map(({ Background }, index) => Background && <Background key={index} />)}
      </Portal.Host>
    </NavigationContainer>
  );
}
