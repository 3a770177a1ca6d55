import type { ReactNode } from 'react';
import { vaultRoutes } from '@shared/work/vault/routes';
import { UnavailableScreen } from '../../../components';
import { seenInList, useRead } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { useHeadStart } from '../../identity/files/useHeadStart';
import { VaultFile } from './VaultFile';

export function VaultItemScreen({ route }: ScreenProps<'VaultItem'>): ReactNode {
  const { id } = route.params;
  const read = useRead(
    vaultRoutes.read,
    { params: { id } },
    { seed: seenInList(vaultRoutes.list, id), keep: false },
  );
  const headStart = useHeadStart(vaultRoutes.file, { params: { id } }, read.data);
  if (read.data) return <VaultFile item={read.data} headStart={headStart} />;
  return <UnavailableScreen read={read} />;
}
