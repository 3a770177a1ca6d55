import { fromByteArray } from 'base64-js';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MIMES } from '@shared/platform/files/file';
import { Button, EmptyState, Frame, Screen } from '../../../components';
import { useHandOver, useHiddenInSwitcher } from '../../../hooks';
import type { FileLabel } from '../../../services/files';
import { PdfReader } from './PdfReader';
import { PhotoReader } from './PhotoReader';

export interface ViewerOptions {
  /** Called once a PDF's first page has been drawn, and each time it is handed to another app. */
  onOpened?(where: { inAnotherApp: boolean }): void;
  /** Takes the place of "Share" in the footer. */
  mainAction?(opened: boolean): ReactNode;
}

interface Props extends ViewerOptions {
  file: FileLabel;
  /** Null while they download. */
  bytes: Uint8Array | null;
  onRetry(): void;
}

export function OpenFile({ file, bytes, onOpened, mainAction, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const { fileName, mime } = file;
  const [state, setState] = useState<'drawing' | 'rendered' | 'failed'>('drawing');
  const [handedOver, setHandedOver] = useState(false);
  const base64 = useMemo(() => bytes && fromByteArray(bytes), [bytes]);
  const share = useHandOver('share');
  const save = useHandOver('save');
  const open = useHandOver('open', () => {
    setHandedOver(true);
    onOpened?.({ inAnotherApp: true });
  });
  useHiddenInSwitcher();

  const openElsewhere = {
    icon: 'open-outline',
    label: t('files.openElsewhere'),
    busy: open.pending,
    onPress: () => bytes && open.start({ fileName, mime, bytes }),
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
      {mainAction ? (
        mainAction(state === 'rendered' || handedOver)
      ) : (
        <Button
          grow
          icon="share-outline"
          label={t('files.share')}
          busy={share.pending}
          onPress={() => share.start({ fileName, mime, bytes })}
        />
      )}
    </>
  );

  function succeed(): void {
    setState('rendered');
    onOpened?.({ inAnotherApp: false });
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
    return (
      <Screen footer={footer}>
        <EmptyState
          icon="warning"
          title={t('files.unreadable.title')}
          body={t('files.unreadable.body')}
          action={{ ...openElsewhere, kind: mainAction && !handedOver ? 'filled' : 'outlined' }}
        />
        <Button kind="plain" label={t('common.retry')} onPress={onRetry} />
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
        action={{ ...openElsewhere, kind: 'outlined' }}
      />
    </Screen>
  );
}
