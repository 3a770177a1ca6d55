import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { VAULT_KIND_NAMES, type VaultItem, type VaultKind } from '@shared/work/vault/vaultItem';
import { MenuRow, type IconName } from '../../../components';
import { useFormat } from '../../../hooks';

const ICONS: Record<VaultKind, IconName> = {
  payslip: 'cash',
  contract: 'document-text',
  certificate: 'ribbon',
};

export function VaultRow({ item: { id, kind, period, title } }: { item: VaultItem }): ReactNode {
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <MenuRow
      icon={ICONS[kind]}
      title={`${VAULT_KIND_NAMES[kind][format.language]} · ${format.pattern(`${period}-01`, 'LLLL')}`}
      subtitle={title}
      onPress={() => navigation.navigate('VaultItem', { id })}
    />
  );
}
