import { Camera } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { enforce, Refusal } from '@shared/api/refusal';
import { MIMES, type UploadPurpose } from '@shared/platform/files/file';
import { fileNameFor } from '@shared/platform/files/names';
import { checkFileSize } from '@shared/platform/files/rules';
import { Button, Callout, Column, Field, PermissionNotice, Row } from '../../../components';
import { useFormat, useHiddenInSwitcher } from '../../../hooks';
import { useServices } from '../../../services';
import type { FileContent } from '../../../services/files';
import { pdfOf, type Photo } from './photos';
import { pickFile } from './pickFile';
import { Scanner } from './Scanner';
import { keepScan, readScan, useScans } from './scans';

const HINTS: Partial<Record<UploadPurpose, 'sidesHint' | 'sceneHint'>> = {
  document: 'sidesHint',
  accident: 'sceneHint',
};

export interface FileSourcesProps {
  purpose: UploadPurpose;
  /** What is being added. It titles the camera, and names the PDF that its pages become. */
  name: string;
  /** Tells its photographed pages from others of the same purpose. */
  scanKey?: string;
  disabled?: boolean;
  onFile(file: FileContent): void | Promise<void>;
}

/** The two ways to add a file: photograph its pages, or import it. */
export function FileSources({
  purpose,
  name,
  scanKey = purpose,
  disabled,
  onFile,
}: FileSourcesProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const format = useFormat();
  const [cameraRefused, setCameraRefused] = useState(false);
  /** The pages that the camera opened with. Null while it is closed. */
  const [firstPages, setFirstPages] = useState<Photo[] | null>(null);
  const keptPages = useScans((scans) => scans[scanKey]?.length ?? 0);
  const [picking, setPicking] = useState(false);
  const [error, setError] = useState<string>();
  // Not in the scanner: on Android, its window takes this from the app's as it opens.
  useHiddenInSwitcher();

  async function deliver(
    getting: Promise<FileContent | null>,
    onDelivered?: () => void,
  ): Promise<void> {
    setError(undefined);
    try {
      const file = await getting;
      if (!file) return;
      enforce(checkFileSize(purpose, file.bytes.length));
      await onFile(file);
      onDelivered?.();
    } catch (failure) {
      setError(failure instanceof Refusal ? failure.worded(format) : t('uploads.unreadable'));
    }
  }

  function importFile(): void {
    setPicking(true);
    void deliver(pickFile(files, purpose), () => setCameraRefused(false)).then(() =>
      setPicking(false),
    );
  }

  async function openCamera(): Promise<void> {
    setError(undefined);
    const { granted } = await Camera.requestCameraPermissionsAsync();
    setCameraRefused(!granted);
    if (granted || keptPages > 0) setFirstPages(await readScan(files, scanKey));
  }

  function endScan(): void {
    setFirstPages(null);
    void keepScan(files, scanKey, []);
  }

  async function fileOf(pages: Photo[]): Promise<FileContent> {
    return { fileName: fileNameFor(name, MIMES.pdf), mime: MIMES.pdf, bytes: pdfOf(pages) };
  }

  return (
    <Column gap="sm">
      {cameraRefused && <PermissionNotice text={t('uploads.camera.refused')} />}
      {keptPages > 0 && !firstPages && (
        <Callout mood="warning" text={t('uploads.scan.waiting', { count: keptPages })}>
          <Button
            label={t('uploads.scan.resume')}
            aria-label={`${t('uploads.scan.resume')}, ${name}`}
            onPress={openCamera}
          />
        </Callout>
      )}
      <Field error={error}>
        <Row wrap>
          <Button
            grow
            kind="outlined"
            icon="camera-outline"
            label={t('uploads.photograph')}
            aria-label={`${t('uploads.photograph')}, ${name}`}
            disabled={disabled}
            onPress={openCamera}
          />
          <Button
            grow
            kind={cameraRefused ? 'filled' : 'outlined'}
            icon="folder-outline"
            label={t('uploads.import')}
            aria-label={`${t('uploads.import')}, ${name}`}
            disabled={disabled}
            busy={picking}
            onPress={importFile}
          />
        </Row>
      </Field>
      {firstPages && (
        <Scanner
          title={name}
          hint={t(`uploads.camera.${HINTS[purpose] ?? 'pagesHint'}`)}
          error={error}
          firstPages={firstPages}
          onPages={(pages) => void keepScan(files, scanKey, pages)}
          onDone={(pages) => deliver(fileOf(pages), endScan)}
          onClose={endScan}
        />
      )}
    </Column>
  );
}
