import { fromByteArray } from 'base64-js';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MIMES } from '@shared/platform/files/file';
import { Button, EmptyState, Frame, Screen } from '../../../components';
import { useHandOver } from '../../../hooks';
import type { FileLabel } from '../../../services/files';
import { PdfReader } from './PdfReader';
import { PhotoReader } from './PhotoReader';

export interface ViewerOptions {
  /** Called once a PDF's first page has been drawn. */
  onRendered?(): void;
  /** Takes the place of "Share" in the footer, for as long as the file has not failed to show. */
  mainAction?(rendered: boolean): ReactNode;
}

interface Props extends ViewerOptions {
  file: FileLabel;
  /** Null while they download. */
  bytes: Uint8Array | null;
  onRetry(): void;
}

export function OpenFile({ file, bytes, onRendered, mainAction, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const { fileName, mime } = file;
  const [state, setState] = useState<'drawing' | 'rendered' | 'failed'>('drawing');
  const base64 = useMemo(() => bytes && fromByteArray(bytes), [bytes]);
  const share = useHandOver('share');
  const save = useHandOver('save');

  const sharing = {
    icon: 'share-outline',
    busy: share.pending,
    onPress: () => bytes && share.start({ fileName, mime, bytes }),
  } as const;
  const footer = bytes && (
    <>
      <Button
        grow
        kind="outlined"
        icon="download-outline"
        label={t('files.download')}
        busy={save.pending}
        onPress={() => save.start({ fileName, mime, bytes })}
      />
      {mainAction && state !== 'failed' ? (
        mainAction(state === 'rendered')
      ) : (
        <Button grow label={t('files.share')} {...sharing} />
      )}
    </>
  );

  function succeed(): void {
    setState('rendered');
    onRendered?.();
  }

  if (mime === MIMES.pdf && state !== 'failed') {
    return (
      <Frame footer={footer}>
        <PdfReader
          base64={base64}
          label={fileName}
          onRendered={succeed}
          onFailed={() => setState('failed')}
        />
      </Frame>
    );
  }
  if (!bytes) return null;
  if (state === 'failed') {
    const retry = { label: t('common.retry'), kind: 'outlined', onPress: onRetry } as const;
    return (
      <Screen footer={footer}>
        <EmptyState
          icon="warning"
          title={t('files.unreadable.title')}
          body={t('files.unreadable.body')}
          action={retry}
        />
      </Screen>
    );
  }
  if (mime.startsWith('image/')) {
    return (
      <Frame footer={footer}>
        <PhotoReader
          uri={`data:${mime};base64,${base64}`}
          label={fileName}
          onFailed={() => setState('failed')}
        />
      </Frame>
    );
  }
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="document-text"
        title={t('files.foreign.title')}
        body={t('files.foreign.body')}
        action={{
          ...sharing,
          kind: 'outlined',
          icon: 'open-outline',
          label: t('files.foreign.action'),
        }}
      />
    </Screen>
  );
}
