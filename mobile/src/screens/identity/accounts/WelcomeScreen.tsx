import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../../../../assets/logo.png';
import { Button, Column, Screen, Summary, Text } from '../../../components';
import { usePreferences } from '../../../data/preferences';
import type { ScreenProps } from '../../../navigation/feature';
import { SPACE } from '../../../theme';
import { LegalLinks } from './LegalLinks';

const PROMISES = [
  { key: 'find', icon: 'search' },
  { key: 'sign', icon: 'create' },
  { key: 'pay', icon: 'wallet' },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();

  function browse(): void {
    usePreferences.setState({ welcomed: true });
    navigation.replace('Tabs');
  }

  return (
    <Screen>
      <Column gap="xl" style={[styles.hero, { marginTop: useSafeAreaInsets().top }]}>
        <Column gap="sm">
          <Image aria-hidden source={logo} style={styles.logo} />
          <Text role="heading" style={styles.name}>
            Jalon
          </Text>
          <Text variant="header" ink="muted" style={styles.tagline}>
            {t('accounts.welcome.tagline')}
          </Text>
        </Column>
        <Column gap="lg">
          {PROMISES.map(({ key, icon }) => (
            <Summary
              key={key}
              icon={icon}
              title={t(`accounts.welcome.${key}.title`)}
              subtitle={t(`accounts.welcome.${key}.body`)}
            />
          ))}
        </Column>
      </Column>
      <Button label={t('accounts.welcome.browse')} onPress={browse} />
      <Button
        kind="outlined"
        label={t('accounts.signIn.title')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <Button
        kind="plain"
        label={t('agency.contact')}
        onPress={() => navigation.navigate('AgencyDoor')}
      />
      <LegalLinks to={['privacy', 'notice']} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', padding: SPACE.sm },
  logo: { width: 72, height: 72, marginBottom: SPACE.sm },
  name: { fontSize: 40, lineHeight: 46, fontWeight: '700' },
  tagline: { fontWeight: '400', marginBottom: SPACE.md },
});
