import type { ReactNode } from 'react';
import { UnavailableScreen } from '../../../components';
import type { Read } from '../../../hooks';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { FileViewer, type ViewedFile } from './FileViewer';

/** The viewer, once the record that names the file has been read. */
export function FileScreen({ read }: { read: Read<ViewedFile> }): ReactNode {
  return read.data ? (
    <>
      <HeaderOptions title={read.data.fileName} />
      <FileViewer file={read.data} />
    </>
  ) : (
    <UnavailableScreen read={read} />
  );
}
