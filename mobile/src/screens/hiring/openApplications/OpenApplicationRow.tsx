import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isStanding } from '@shared/hiring/openApplications/openApplication';
import { MenuRow } from '../../../components';
import { StatusBadge } from './StatusBadge';
import { useOpenApplication } from './useOpenApplication';

/** Leads to the open application that stands, or offers to send one. */
export function OpenApplicationRow({ onApply }: { onApply(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latest = useOpenApplication().data;
  const title = t('openApplications.title');
  return latest && isStanding(latest.status) ? (
    <MenuRow
      icon="paper-plane"
      title={title}
      onPress={() => navigation.navigate('OpenApplication')}
    >
      <StatusBadge status={latest.status} />
    </MenuRow>
  ) : (
    <MenuRow
      icon="paper-plane"
      title={title}
      subtitle={t('openApplications.hint')}
      onPress={onApply}
    />
  );
}
