import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';

export function ProblemButton({ assignmentId }: { assignmentId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      kind="outlined"
      icon="alert-circle-outline"
      label={t('incidents.problem')}
      onPress={() => navigation.navigate('Problem', { id: assignmentId })}
    />
  );
}
