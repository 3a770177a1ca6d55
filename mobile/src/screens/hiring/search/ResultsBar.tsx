import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { encodeCriteria } from '@shared/hiring/search/criteria';
import { sortOf } from '@shared/hiring/search/search';
import { Button, Row, Text } from '../../../components';
import { useSearch } from '../../../data/searches';
import { SPACE, useTheme } from '../../../theme';
import { ChoiceButton } from './ChoiceButton';
import type { Results } from './useResults';

interface Props {
  results: Results;
  onOpenSort(): void;
}

export function ResultsBar({ results, onOpenSort }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accent } = useTheme();
  const search = useSearch();
  const choice = t(`search.sortedBy.${sortOf(search)}`);
  const searching = results.provisional && results.data && !results.error;
  return (
    <Row spread style={styles.bar}>
      <ChoiceButton
        choice={choice}
        label={t('search.sortIs', { choice, offers: results.count ?? '' })}
        onPress={onOpenSort}
      >
        {searching ? (
          <ActivityIndicator aria-label={t('common.loading')} color={accent} />
        ) : (
          <Text variant="title" aria-live="polite">
            {results.count}
          </Text>
        )}
      </ChoiceButton>
      <Button
        kind="plain"
        label={t('alerts.create')}
        onPress={() => navigation.navigate('AlertForm', { criteria: encodeCriteria(search) })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { marginTop: -6, marginBottom: -SPACE.md } });
