import type { ReactNode } from 'react';
import { vaultRoutes } from '@shared/work/vault/routes';
import { UnavailableScreen } from '../../../components';
import { seenRecord, useRead } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { VaultFile } from './VaultFile';

export function VaultItemScreen({ route }: ScreenProps<'VaultItem'>): ReactNode {
  const { id } = route.params;
  const read = useRead(
    vaultRoutes.read,
    { params: { id } },
    { seed: seenRecord(vaultRoutes.list, id), keep: false },
  );
  if (read.data) return <VaultFile item={read.data} />;
  return <UnavailableScreen read={read} />;
}
