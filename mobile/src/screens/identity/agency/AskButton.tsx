import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import type { StackParams } from '../../../navigation/feature';

/** Opens the conversation, for a message about this record. */
export function AskButton(subject: Required<NonNullable<StackParams['Messages']>>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      kind="plain"
      icon="chatbubble-outline"
      label={t('agency.ask')}
      onPress={() => navigation.navigate('Messages', subject)}
    />
  );
}
