import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button, Callout, IconButton, Row, Text } from '../../../components';
import { useServices } from '../../../services';
import { RADIUS } from '../../../theme';
import { shrinkPhoto, type Photo } from './photos';

/**
 * About 3 megapixels: left alone, the camera shoots at its largest, and each bitmap takes 50 MB.
 * Android takes the nearest size that it has. iOS has only a few, and its next is 8 megapixels.
 */
const PICTURE_SIZE = Platform.select({ android: '2048x1536', ios: '1920x1080' });

interface Props {
  hint: string | null;
  busy: boolean;
  onBusy(busy: boolean): void;
  onPhoto(photo: Photo): void;
}

export function Viewfinder({ hint, busy, onBusy, onPhoto }: Props): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const [torch, setTorch] = useState(false);
  const [fault, setFault] = useState<'unavailable' | 'missed' | null>(null);

  async function takePhoto(): Promise<Photo> {
    const { uri } = await camera.current!.takePictureAsync();
    return shrinkPhoto(files, uri).finally(() => files.discard(uri));
  }

  function shoot(): void {
    setFault(null);
    onBusy(true);
    void takePhoto()
      .then(onPhoto, () => setFault('missed'))
      .then(() => onBusy(false));
  }

  return (
    <>
      {fault && <Callout mood="danger" text={t(`uploads.camera.${fault}`)} />}
      {!fault && hint !== null && (
        <Text center variant="secondary">
          {hint}
        </Text>
      )}
      <View style={styles.frame}>
        <CameraView
          ref={camera}
          pictureSize={PICTURE_SIZE}
          enableTorch={torch}
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setReady(true)}
          onMountError={() => setFault('unavailable')}
        />
      </View>
      <Row>
        <Button
          grow
          kind="outlined"
          icon="camera"
          label={t('uploads.camera.shoot')}
          disabled={!ready}
          busy={busy}
          onPress={shoot}
        />
        <IconButton
          role="switch"
          aria-checked={torch}
          icon={torch ? 'flash' : 'flash-off-outline'}
          ink="accent"
          label={t('uploads.camera.torch')}
          onPress={() => setTorch(!torch)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: 'black' },
});
