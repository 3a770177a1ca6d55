import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contract } from '@shared/work/contracts/contract';
import { changedTerms } from '@shared/work/contracts/terms';
import { Button, Callout, Card, FigureLine, Text } from '../../../components';
import { useTermWording } from './useTermWording';

/** What the agency has changed in the assignment since it sent the contract. */
export function AssignmentChanges({
  contract: { assignmentId, assignment, assignmentNow },
}: {
  contract: Contract;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = useTermWording();
  if (!assignmentNow) return null;
  return (
    <Callout mood="warning" title={t('contracts.changes.title')} text={t('contracts.changes.body')}>
      <Card>
        <Text variant="title">{t('contracts.changes.now')}</Text>
        {changedTerms(assignment, assignmentNow).map((term) => (
          <FigureLine
            key={term}
            label={t(`contracts.terms.${term}`)}
            value={wording[term]?.(assignmentNow) ?? t('contracts.changes.other')}
          />
        ))}
      </Card>
      <Button
        kind="outlined"
        label={t('proposals.seeAssignment')}
        onPress={() => navigation.navigate('Assignment', { id: assignmentId })}
      />
    </Callout>
  );
}
