import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Refusal } from '@shared/api/refusal';
import { confirmDone, showRefusal, showToast } from '../lib/feedback';
import { useServices } from '../services';
import type { FileContent } from '../services/files';

export interface HandOver {
  /** Takes the file, or its download. */
  start(file: FileContent | Promise<FileContent>): void;
  pending: boolean;
}

/** Gives a file to another app or to a folder of the phone, and says how that went. */
export function useHandOver(way: 'share' | 'open' | 'save', onDone?: () => void): HandOver {
  const { t } = useTranslation();
  const { files } = useServices();
  const { mutate, isPending } = useMutation({
    gcTime: 0,
    async mutationFn(file: FileContent | Promise<FileContent>) {
      if (way !== 'save') await files[way](await file);
      else if (await files.save(await file)) confirmDone(t('files.saved'));
    },
    onSuccess: () => onDone?.(),
    onError: (error) =>
      error instanceof Refusal
        ? showRefusal(error)
        : showToast('danger', t('files.handOverFailed')),
  });
  return { start: mutate, pending: isPending };
}
