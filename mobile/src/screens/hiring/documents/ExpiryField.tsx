import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '@shared/hiring/documents/document';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { prolongs } from '@shared/hiring/documents/rules';
import type { Day } from '@shared/time';
import { Button, Column, DateField, UnsavedGuard } from '../../../components';
import { useWrite } from '../../../hooks';

export function ExpiryField({ document }: { document: Document }): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Day | null>();
  const update = useWrite(documentRoutes.update, {
    about: document.id,
    done: t('documents.expiry.saved'),
  });
  const expiresOn = chosen === undefined ? document.expiresOn : chosen;
  const changed = expiresOn !== document.expiresOn;
  const goesBack = document.status !== 'uploaded' && prolongs(document.expiresOn, expiresOn);

  return (
    <Column gap="sm">
      <DateField
        label={t('documents.expiry.label')}
        hint={t(goesBack ? 'documents.expiry.goesBack' : 'documents.expiry.hint')}
        value={expiresOn}
        onChange={setChosen}
      />
      <UnsavedGuard dirty={changed && !update.pending} />
      {changed && (
        <Button
          label={t('documents.expiry.save')}
          busy={update.pending}
          onPress={() => update.send({ params: { id: document.id }, body: { expiresOn } })}
        />
      )}
      {expiresOn !== null && (
        <Button kind="plain" label={t('documents.expiry.none')} onPress={() => setChosen(null)} />
      )}
    </Column>
  );
}
