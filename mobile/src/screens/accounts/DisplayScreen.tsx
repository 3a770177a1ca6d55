import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LANGUAGES, type Translated } from '@shared/language';
import { Card, OptionRow, Screen, Section, type ChoiceProps } from '../../components';
import { APPEARANCES, usePreferences } from '../../data/preferences';

/** Each in its own language, so that it can be found from any other. */
const LANGUAGE_NAMES: Translated = { fr: 'Français', en: 'English' };

function Choice<Value>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Section title={label}>
      <Card>
        <View role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <OptionRow
              key={String(option)}
              role="radio"
              label={labelOf(option)}
              checked={option === value}
              onChange={() => onChange(option)}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}

export function DisplayScreen(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  return (
    <Screen>
      <Choice
        label={t('accounts.display.language')}
        options={[null, ...LANGUAGES]}
        labelOf={(language) => (language ? LANGUAGE_NAMES[language] : t('accounts.display.system'))}
        value={preferences.language}
        onChange={(language) => usePreferences.setState({ language })}
      />
      <Choice
        label={t('accounts.display.appearance')}
        options={APPEARANCES}
        labelOf={(appearance) => t(`accounts.display.${appearance}`)}
        value={preferences.appearance}
        onChange={(appearance) => usePreferences.setState({ appearance })}
      />
    </Screen>
  );
}
