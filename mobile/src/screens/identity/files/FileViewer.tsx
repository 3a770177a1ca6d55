import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StoredFile } from '@shared/platform/files/file';
import { EmptyState, ProgressBar, Screen, UnavailableScreen } from '../../../components';
import { OpenFile, type ViewerOptions } from './OpenFile';
import { useStoredBytes, type FileMaker } from './useStoredBytes';

export type ViewedFile = Omit<StoredFile, 'sizeBytes'> & { madeBy?: FileMaker };

interface Props extends ViewerOptions {
  file: ViewedFile;
}

/**
 * Fills a screen with one of the user's files, to read, share or download. It has no link of its
 * own: a screen takes the file from a record that it has read, so no link can name a vault file.
 */
export function FileViewer(props: Props): ReactNode {
  const [attempt, setAttempt] = useState(0);
  return (
    <Attempt
      key={`${props.file.storageKey} ${attempt}`}
      {...props}
      afresh={attempt > 0}
      onRetry={() => setAttempt(attempt + 1)}
    />
  );
}

interface AttemptProps extends Props {
  afresh: boolean;
  onRetry(): void;
}

function Attempt({ file, afresh, onRetry, ...options }: AttemptProps): ReactNode {
  const { t } = useTranslation();
  const download = useStoredBytes(file.storageKey, afresh, file.madeBy);

  if ('error' in download) return <UnavailableScreen read={{ ...download, refresh: onRetry }} />;
  const bytes = 'bytes' in download ? download.bytes : null;
  return (
    <>
      {/* Collapsed once it is no longer hidden, it would move the web view to another parent. */}
      <View collapsable={false} aria-hidden={!bytes} style={styles.fill}>
        <OpenFile file={file} bytes={bytes} onRetry={onRetry} {...options} />
      </View>
      {'progress' in download && (
        <View style={StyleSheet.absoluteFill}>
          <Screen>
            <EmptyState icon="document-text" title={t('files.loading')} />
            <ProgressBar label={t('files.loading')} progress={download.progress} />
          </Screen>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
