import type { ReactNode } from 'react';
import { MIMES } from '@shared/platform/files/file';
import { VAULT_KIND_NAMES, vaultFileName, type VaultItem } from '@shared/work/vault/vaultItem';
import { useFormat } from '../../../hooks';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { FileViewer } from '../../identity/files/FileViewer';

export function VaultFile({ item }: { item: VaultItem }): ReactNode {
  const { language, pattern } = useFormat();
  return (
    <>
      <HeaderOptions
        title={`${VAULT_KIND_NAMES[item.kind][language]} · ${pattern(`${item.period}-01`, 'LLL y')}`}
      />
      <FileViewer
        file={{
          storageKey: item.fileKey,
          fileName: vaultFileName(item, language),
          mime: MIMES.pdf,
        }}
      />
    </>
  );
}
