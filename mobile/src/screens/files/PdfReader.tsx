import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton, Row } from '../../components';
import type { PdfReport } from '../../pdfPage/messages';
import { useServices } from '../../services';
import type { PdfViewHandle } from '../../services/pdfView';
import { RADIUS, SPACE, themedStyles, useTheme } from '../../theme';

const ZOOM_STEP = 1.5;
/** A web view too old to run the page says nothing at all. */
const PATIENCE_MS = 60_000;

interface Props {
  base64: string;
  label: string;
  onRendered?(): void;
  onFailed(): void;
}

export function PdfReader({ base64, label, onRendered, onFailed }: Props): ReactNode {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const theme = useTheme();
  const styles = useStyles();
  const view = useRef<PdfViewHandle>(null);
  const [rendered, setRendered] = useState(false);

  const giveUp = useEffectEvent(onFailed);
  useEffect(() => {
    if (rendered) return;
    const timer = setTimeout(() => giveUp(), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [rendered]);

  function heed(report: PdfReport): void {
    if (report === 'ready') view.current?.send({ type: 'open', base64, background: theme.border });
    if (report === 'failed') onFailed();
    if (report === 'rendered' && !rendered) {
      setRendered(true);
      onRendered?.();
    }
  }

  function zoom(factor: number): void {
    view.current?.send({ type: 'zoom', factor });
  }

  return (
    <View style={styles.desk}>
      <PdfView ref={view} label={label} onReport={heed} />
      {rendered ? (
        <Row gap="none" style={styles.zoom}>
          <IconButton
            icon="remove"
            ink="text"
            label={t('viewer.zoomOut')}
            onPress={() => zoom(1 / ZOOM_STEP)}
          />
          <IconButton
            icon="add"
            ink="text"
            label={t('viewer.zoomIn')}
            onPress={() => zoom(ZOOM_STEP)}
          />
        </Row>
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={theme.accent}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  desk: { flex: 1, backgroundColor: theme.border },
  zoom: {
    position: 'absolute',
    right: SPACE.md,
    bottom: SPACE.md,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.background,
  },
}));
