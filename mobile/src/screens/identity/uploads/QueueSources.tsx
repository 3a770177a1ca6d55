import type { ReactNode } from 'react';
import { queueUpload, type UploadTarget } from '../../../data/uploads';
import { useServices } from '../../../services';
import { FileSources, type FileSourcesProps } from './FileSources';

interface Props extends Pick<FileSourcesProps, 'name' | 'scanKey' | 'disabled'> {
  target: UploadTarget;
  onQueued?(): void;
}

/** `FileSources` whose file joins the upload queue, with or without a network. */
export function QueueSources({ target, onQueued, ...sources }: Props): ReactNode {
  const { files } = useServices();
  return (
    <FileSources
      {...sources}
      purpose={target.purpose}
      onFile={(file) => queueUpload(files, target, file).then(onQueued)}
    />
  );
}
