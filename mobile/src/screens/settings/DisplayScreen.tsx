import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, type Translated } from '@shared/language';
import { Card, OptionChoice, Screen, Section, Text, type ChoiceProps } from '../../components';
import { APPEARANCES, usePreferences } from '../../data/preferences';
import { useProfile } from '../../data/session';
import { chooseLanguage } from '../identity/accounts/mailLanguage';

/** Each in its own language, so that it can be found from any other. */
const LANGUAGE_NAMES: Translated = { fr: 'Français', en: 'English' };

function Choice<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Section title={props.label}>
      <Card>
        <OptionChoice {...props} />
      </Card>
    </Section>
  );
}

export function DisplayScreen(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const profile = useProfile();
  return (
    <Screen>
      <Choice
        label={t('settings.display.language')}
        options={[null, ...LANGUAGES]}
        labelOf={(language) => (language ? LANGUAGE_NAMES[language] : t('settings.display.system'))}
        value={preferences.language}
        onChange={chooseLanguage}
      />
      {profile && (
        <Text variant="secondary">
          {t('settings.display.mails', { language: LANGUAGE_NAMES[profile.language] })}
        </Text>
      )}
      <Choice
        label={t('settings.display.appearance')}
        options={APPEARANCES}
        labelOf={(appearance) => t(`settings.display.${appearance}`)}
        value={preferences.appearance}
        onChange={(appearance) => usePreferences.setState({ appearance })}
      />
    </Screen>
  );
}
