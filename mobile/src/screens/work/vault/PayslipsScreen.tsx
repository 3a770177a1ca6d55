import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListScreen } from '../../../components';
import type { ScreenProps } from '../../../navigation/feature';
import { usePayslips } from './usePayslips';
import { VaultFile } from './VaultFile';
import { VaultRow } from './VaultRow';

/** A month's payslip or, where it has several, the choice between them. */
export function PayslipsScreen({ route, navigation }: ScreenProps<'Payslips'>): ReactNode {
  const { t } = useTranslation();
  const { period } = route.params;
  const read = usePayslips(period);
  const [first, second] = read.data ?? [];
  if (first && !second) return <VaultFile item={first} />;
  return (
    <ListScreen
      read={read}
      row={(item) => <VaultRow item={item} />}
      empty={
        <EmptyState
          icon="cash"
          title={t('vault.noPayslip.title')}
          body={t('vault.noPayslip.body')}
          action={{ label: t('vault.noMatch.action'), onPress: () => navigation.replace('Vault') }}
        />
      }
    />
  );
}
