import type { ReactNode } from 'react';
import type { StoredFile } from '@shared/files/file';
import { Screen, Unavailable } from '../../components';
import type { Read } from '../../hooks';
import { HeaderOptions } from '../../navigation/HeaderOptions';
import { FileViewer } from './FileViewer';

/** The viewer, once the record that names the file has been read. */
export function RecordFile({ read }: { read: Read<StoredFile> }): ReactNode {
  return read.data ? (
    <>
      <HeaderOptions title={read.data.fileName} />
      <FileViewer file={read.data} />
    </>
  ) : (
    <Screen>
      <Unavailable read={read} />
    </Screen>
  );
}
