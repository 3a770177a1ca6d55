import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '@shared/hiring/documents/document';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { expiryOfReplacement, prolongs } from '@shared/hiring/documents/rules';
import type { Day } from '@shared/time';
import { Button, Column, DateField, Section, Text, UnsavedGuard } from '../../../components';
import { useFormat, useNow, useWrite } from '../../../hooks';
import { SlotSources } from './SlotSources';

interface Props {
  document: Document;
  onQueued(): void;
}

/** A document's expiry date, and the ways to send a new file, which takes that date with it. */
export function Renewal({ document, onQueued }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, setChosen] = useState<Day | null>();
  const update = useWrite(documentRoutes.update, {
    about: document.id,
    done: t('documents.expiry.saved'),
  });
  const expiresOn = chosen === undefined ? document.expiresOn : chosen;
  const changed = expiresOn !== document.expiresOn;
  const wasAccepted = document.status !== 'uploaded' && document.rejectReason === null;
  const goesBack = wasAccepted && prolongs(document.expiresOn, expiresOn);
  const nextExpiry = expiryOfReplacement(document.expiresOn, chosen, useNow());

  // The screen is left only once the guard has stood down.
  const [queued, setQueued] = useState(false);
  const leave = useEffectEvent(onQueued);
  useEffect(() => {
    if (queued) leave();
  }, [queued]);

  return (
    <>
      <UnsavedGuard dirty={changed && !update.pending && !queued} />
      <Column gap="sm">
        <DateField
          label={t('documents.expiry.label')}
          hint={t(goesBack ? 'documents.expiry.goesBack' : 'documents.expiry.hint')}
          value={expiresOn}
          onChange={setChosen}
        />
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
      <Section title={t('documents.replace.title')}>
        <Text variant="secondary">{t('documents.replace.body')}</Text>
        {nextExpiry && (
          <Text variant="secondary">
            {t('documents.replace.expiresOn', { date: format.date(nextExpiry) })}
          </Text>
        )}
        <SlotSources slot={document} expiresOn={nextExpiry} onQueued={() => setQueued(true)} />
      </Section>
    </>
  );
}
