import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { Button, IconButton, Row, Text } from '../../../components';
import { RADIUS, themedStyles } from '../../../theme';
import type { Photo } from './photos';

interface Props {
  pages: Photo[];
  index: number;
  onMove(to: number): void;
  onRetake(): void;
  onRemove(): void;
}

export function PageReview({ pages, index, onMove, onRetake, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Text center variant="secondary" aria-live="polite">
        {t('uploads.camera.position', { number: index + 1, total: pages.length })}
      </Text>
      <Image
        aria-hidden
        source={{ uri: pages[index]?.uri }}
        resizeMode="contain"
        style={styles.photo}
      />
      <Row>
        <IconButton
          icon="arrow-back"
          ink="accent"
          label={t('uploads.camera.earlier')}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-forward"
          ink="accent"
          label={t('uploads.camera.later')}
          disabled={index === pages.length - 1}
          onPress={() => onMove(index + 1)}
        />
        <Button grow kind="outlined" label={t('uploads.camera.retake')} onPress={onRetake} />
        <IconButton
          icon="trash-outline"
          ink="danger"
          label={t('uploads.camera.remove')}
          onPress={onRemove}
        />
      </Row>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  photo: { flex: 1, borderRadius: RADIUS.card, backgroundColor: theme.surface },
}));
