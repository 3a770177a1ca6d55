import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useKeyboardAway } from '../hooks/useKeyboardAway';
import { RADIUS, SPACE, themedStyles } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  /** What will happen, or be lost. */
  body?: string;
  /** Names the action: "Withdraw", never "OK". */
  confirm: string;
  /** Null for a notice, which leaves nothing to choose. */
  cancel?: string | null;
  destructive?: boolean;
  onConfirm?(): void;
  /** Called whichever way it is closed, confirming included. */
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  body,
  confirm,
  cancel,
  destructive,
  onConfirm,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  useKeyboardAway(visible);
  if (!visible) return null;

  function accept(): void {
    onClose();
    onConfirm?.();
  }

  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={styles.dialog}>
        <ScrollView
          role="dialog"
          aria-label={title}
          aria-modal
          style={styles.scroll}
          contentContainerStyle={[styles.content, cancel !== null && styles.withCancel]}
        >
          <Text variant="header" role="heading">
            {title}
          </Text>
          {body ? <Text>{body}</Text> : null}
          {children}
          <Button kind={destructive ? 'danger' : 'filled'} label={confirm} onPress={accept} />
          {cancel !== null && (
            <Button kind="plain" label={cancel ?? t('common.cancel')} onPress={onClose} />
          )}
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const useStyles = themedStyles((theme) => ({
  dialog: {
    maxHeight: '90%',
    marginHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.background,
  },
  scroll: { marginTop: 0 },
  content: { padding: SPACE.lg, gap: SPACE.md },
  withCancel: { paddingBottom: SPACE.sm },
}));
