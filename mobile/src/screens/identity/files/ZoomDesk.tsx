import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton, Row } from '../../../components';
import { RADIUS, SPACE, themedStyles, useTheme } from '../../../theme';

const ZOOM_STEP = 1.5;

interface Props {
  shown: boolean;
  onZoom(factor: number): void;
  children: ReactNode;
}

/** What a PDF or a photo lies on: a spinner until it is shown, then the zoom buttons. */
export function ZoomDesk({ shown, onZoom, children }: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.desk}>
      {children}
      {shown ? (
        <Row gap="none" style={styles.zoom}>
          <IconButton
            icon="remove"
            ink="text"
            label={t('files.zoomOut')}
            onPress={() => onZoom(1 / ZOOM_STEP)}
          />
          <IconButton
            icon="add"
            ink="text"
            label={t('files.zoomIn')}
            onPress={() => onZoom(ZOOM_STEP)}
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
  desk: { flex: 1, overflow: 'hidden', backgroundColor: theme.border },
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
