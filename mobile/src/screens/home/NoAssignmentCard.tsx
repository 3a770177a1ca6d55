import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Summary } from '../../components';

export function NoAssignmentCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <Summary
        icon="briefcase"
        title={t('home.assignment.none')}
        subtitle={t('proposals.empty.body')}
      />
      <Button
        kind="outlined"
        label={t('proposals.empty.action')}
        onPress={() => navigation.navigate('Availability')}
      />
    </Card>
  );
}
