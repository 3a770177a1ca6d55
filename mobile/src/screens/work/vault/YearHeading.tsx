import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { vaultRoutes } from '@shared/work/vault/routes';
import { archiveFileName } from '@shared/work/vault/vaultItem';
import { Button, Row, Text } from '../../../components';
import { download } from '../../../data/transfers';
import type { HandOver } from '../../../hooks';
import type { FileContent } from '../../../services/files';

async function downloadYear(year: string): Promise<FileContent> {
  const bytes = await download(vaultRoutes.archive, { params: { year } });
  return { fileName: archiveFileName(year), mime: vaultRoutes.archive.produces, bytes };
}

export function YearHeading({ year, save }: { year: string; save: HandOver }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row spread wrap>
      <Text variant="header" role="heading" aria-level={2}>
        {year}
      </Text>
      <Button
        kind="plain"
        icon="download-outline"
        label={t('vault.archive')}
        aria-label={t('vault.archiveOf', { year })}
        busy={save.pending}
        onPress={() => save.start(downloadYear(year))}
      />
    </Row>
  );
}
