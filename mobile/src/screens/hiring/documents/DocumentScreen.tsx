import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { slotName, type Document } from '@shared/hiring/documents/document';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { asOf } from '@shared/hiring/documents/rules';
import { Callout, ConfirmButton, MenuRow, ReadScreen, Section, Text } from '../../../components';
import { itemOf, useFormat, useNow, useRead, useWrite } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { QueueSources } from '../../identity/uploads/QueueSources';
import { ExpiryField } from './ExpiryField';
import { SLOT_ICONS } from './slots';
import { StatusBadge } from './StatusBadge';

export function DocumentScreen({
  route: { params },
  navigation,
}: ScreenProps<'Document'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const read = itemOf(useRead(documentRoutes.list, {}), params.id);
  const remove = useWrite(documentRoutes.remove, {
    about: params.id,
    done: t('documents.delete.done'),
    onSuccess: navigation.goBack,
  });

  function details(document: Document): ReactNode {
    const { type, label, status, rejectReason } = document;
    const name = slotName(document, format.language);
    return (
      <>
        <HeaderOptions title={name}>
          <StatusBadge status={status} />
        </HeaderOptions>
        {status === 'rejected' && (
          <Callout mood="danger" title={t('documents.rejected')} text={rejectReason ?? ''} />
        )}
        {status === 'expired' && <Callout mood="warning" text={t('documents.expired')} />}
        {status === 'uploaded' && <Callout mood="info" text={t('documents.checking')} />}
        <MenuRow
          icon={SLOT_ICONS[type]}
          title={t('documents.open')}
          subtitle={t('documents.received', { date: format.date(document.createdAt) })}
          onPress={() => navigation.navigate('DocumentFile', params)}
        />
        <ExpiryField document={document} />
        <Section title={t('documents.replace.title')}>
          <Text variant="secondary">{t('documents.replace.body')}</Text>
          <QueueSources
            target={{ purpose: 'document', slot: { type, label } }}
            name={name}
            onQueued={() => navigation.popTo('Documents')}
          />
        </Section>
        <ConfirmButton
          kind="danger"
          icon="trash-outline"
          label={t('common.delete')}
          busy={remove.pending}

          title={t('documents.delete.title')}
          body={t('documents.delete.body')}
          confirm={t('documents.delete.confirm')}
          onConfirm={() => remove.send({ params })}
        />
      </>
    );
  }

  return <ReadScreen read={read}>{(document) => details(asOf(document, now))}</ReadScreen>;
}
