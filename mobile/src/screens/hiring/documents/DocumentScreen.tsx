import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { slotName, type Document, type Slot } from '@shared/hiring/documents/document';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { asOf, isSameSlot } from '@shared/hiring/documents/rules';
import { Callout, ConfirmButton, MenuRow, ReadScreen } from '../../../components';
import {
  itemOf,
  useFormat,
  useHiddenInSwitcher,
  useNow,
  useRead,
  useWrite,
  type Read,
} from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { Renewal } from './Renewal';
import { SLOT_ICONS } from './slots';
import { StatusBadge } from './StatusBadge';

/** A new file is a new document, so this follows the slot of the one that was opened. */
function useDocument(id: string): Read<Document> {
  const list = useRead(documentRoutes.list, {});
  const [slot, setSlot] = useState<Slot>();
  const opened = itemOf(list, id).data;
  if (opened && !(slot && isSameSlot(slot, opened))) setSlot(opened);
  const inSlot = slot && list.data?.items.find((document) => isSameSlot(document, slot));
  return itemOf(list, inSlot?.id ?? id);
}

export function DocumentScreen({ route, navigation }: ScreenProps<'Document'>): ReactNode {
  const { t } = useTranslation();
  useHiddenInSwitcher();
  const format = useFormat();
  const now = useNow();
  const read = useDocument(route.params.id);
  const remove = useWrite(documentRoutes.remove, {
    about: route.params.id,
    done: t('documents.delete.done'),
    onSuccess: navigation.goBack,
  });

  function details(document: Document): ReactNode {
    const { id, type, status, rejectReason } = document;
    return (
      <>
        <HeaderOptions title={slotName(document, format.language)}>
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
          onPress={() => navigation.navigate('DocumentFile', { id })}
        />
        <Renewal key={id} document={document} onQueued={() => navigation.popTo('Documents')} />
        <ConfirmButton
          kind="danger"
          icon="trash-outline"
          label={t('common.delete')}
          busy={remove.pending}

          title={t('documents.delete.title')}
          body={t('documents.delete.body')}
          confirm={t('documents.delete.confirm')}
          onConfirm={() => remove.send({ params: { id } })}
        />
      </>
    );
  }

  return <ReadScreen read={read}>{(document) => details(asOf(document, now))}</ReadScreen>;
}
