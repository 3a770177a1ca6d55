import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VAULT_KIND_NAMES, type VaultItem, type VaultKind } from '@shared/work/vault/vaultItem';
import { Menu, MenuRow, type IconName } from '../../../components';
import { useFormat } from '../../../hooks';

const ICONS: Record<VaultKind, IconName> = {
  payslip: 'cash',
  contract: 'document-text',
  certificate: 'ribbon',
};

interface Props {
  item: VaultItem;
  /** The certificate of a contract's signature, which shows under it. */
  certificate?: VaultItem;
}

export function VaultRow({ item: { id, kind, period, title }, certificate }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <Menu>
      <MenuRow
        icon={ICONS[kind]}
        title={`${VAULT_KIND_NAMES[kind][format.language]} · ${format.pattern(`${period}-01`, 'LLLL')}`}
        subtitle={title}
        onPress={() => navigation.navigate('VaultItem', { id })}
      />
      {certificate && (
        <MenuRow
          icon={ICONS.certificate}
          title={t('contracts.certificate')}
          onPress={() => navigation.navigate('VaultItem', { id: certificate.id })}
        />
      )}
    </Menu>
  );
}
