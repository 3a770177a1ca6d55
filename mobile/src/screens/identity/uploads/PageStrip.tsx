import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { Badge, Icon, Row, Touchable } from '../../../components';
import { RADIUS, themedStyles, TOUCH } from '../../../theme';
import type { Photo } from './photos';

interface Props {
  pages: Photo[];
  current: number;
  /** Ends the strip with a place for one more page. */
  hasRoom: boolean;
  onChoose(index: number): void;
}

export function PageStrip({ pages, current, hasRoom, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={strip}
      horizontal
      onContentSizeChange={() => strip.current?.scrollToEnd()}
      style={styles.strip}
    >
      <Row role="radiogroup" aria-label={t('uploads.camera.pages')}>
        {(hasRoom ? [...pages, null] : pages).map((page, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-checked={index === current}
            aria-label={
              page ? t('uploads.camera.page', { number: index + 1 }) : t('uploads.camera.newPage')
            }
            onPress={() => onChoose(index)}
            style={[styles.thumbnail, index === current && styles.current]}
          >
            {page && (
              <Image
                aria-hidden
                source={{ uri: page.uri }}
                resizeMethod="resize"
                style={StyleSheet.absoluteFill}
              />
            )}
            {page ? (
              <Badge label={String(index + 1)} />
            ) : (
              <Icon name="add" size={24} ink="accent" />
            )}
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = themedStyles((theme) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  thumbnail: {
    width: TOUCH,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.surface,
  },
  current: { borderWidth: 3, borderColor: theme.accent },
}));
