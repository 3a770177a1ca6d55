import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, themedStyles } from '../theme';
import { Row } from './Layout';

export interface FrameProps {
  /** The main actions, as `<Button grow>`. They stay in view, above the keyboard too. */
  footer?: ReactNode;
}

/** Keeps a screen's content clear of the keyboard and the home bar. */
export function Frame({ footer, children }: FrameProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.page, { paddingBottom: aboveTabs ? 0 : insets.bottom }]}>
      {/* Android draws edge to edge, so it no longer makes room for the keyboard by itself. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={use(HeaderHeightContext)}
        style={styles.page}
      >
        {children}
        {footer ? (
          <Row wrap style={styles.footer}>
            {footer}
          </Row>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.background },
  footer: {
    alignItems: 'stretch',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: theme.border,
  },
}));
