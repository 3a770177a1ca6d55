import type { ReactNode } from 'react';
import type { Route } from '@shared/api/route';
import type { recordFile } from '@shared/identity/files/routes';
import { UnavailableScreen } from '../../../components';
import type { Read } from '../../../hooks';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { FileViewer, type ViewedFile } from './FileViewer';
import { useHeadStart } from './useHeadStart';

interface Props {
  id: string;
  read: Read<ViewedFile>;
  fileRoute: Pick<Route, 'path' | 'access' | 'summary'> & typeof recordFile;
}

/** The viewer, once the record that names the file has been read. */
export function RecordFile({ id, read, fileRoute }: Props): ReactNode {
  const headStart = useHeadStart(fileRoute, { params: { id } }, read.data);
  return read.data ? (
    <>
      <HeaderOptions title={read.data.fileName} />
      <FileViewer file={read.data} headStart={headStart} />
    </>
  ) : (
    <UnavailableScreen read={read} />
  );
}
