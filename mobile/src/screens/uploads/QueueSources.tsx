import type { ReactNode } from 'react';
import { useProfile } from '../../data/session';
import { queueUpload, type UploadTarget } from '../../data/uploads';
import { useServices } from '../../services';
import { FileSources, type FileSourcesProps } from './FileSources';

interface Props extends Pick<FileSourcesProps, 'name' | 'disabled'> {
  target: UploadTarget;
  onQueued?(): void;
}

/** `FileSources` whose file joins the upload queue, with or without a network. */
export function QueueSources({ target, onQueued, ...sources }: Props): ReactNode {
  const { files } = useServices();
  const profile = useProfile();
  return (
    profile && (
      <FileSources
        {...sources}
        purpose={target.purpose}
        onFile={(file) =>
          queueUpload(files, { ...target, profileId: profile.id }, file).then(onQueued)
        }
      />
    )
  );
}
