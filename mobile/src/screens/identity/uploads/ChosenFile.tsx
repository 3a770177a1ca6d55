import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, Summary } from '../../../components';

interface Props {
  fileName: string;
  note?: string;
  onRemove(): void;
}

/** A file that will leave with its form. */
export function ChosenFile({ fileName, note, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Summary icon="document-text" title={fileName} subtitle={note}>
        <IconButton icon="close" label={t('uploads.removeChosen')} onPress={onRemove} />
      </Summary>
    </Card>
  );
}
