import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../services';
import { SPACE, themedStyles } from '../theme';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { InputContext } from './TextField';

export interface PanelProps {
  title: string;
  onClose(): void;
  /** They unmount when it closes: keep a form's state in the sheet's parent, and nothing is lost. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().sheet]} />;
}

const SLIDE = { duration: 180 };

/** An open sheet. It has its own file, so that its libraries do not run until one opens. */
export function SheetPanel({ title, onClose, children }: PanelProps): ReactNode {
  const { t } = useTranslation();
  const { SheetInput } = useServices();
  const navigation = use(NavigationContext);
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [onClose]);

  return (
    <Portal>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={insets.top + SPACE.xl}
        keyboardBlurBehavior="restore"
        handleComponent={null}
        animationConfigs={SLIDE}
        backgroundComponent={Background}
        backdropComponent={Backdrop}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Column
            role="dialog"
            aria-label={title}
            aria-modal
            style={[styles.content, { marginBottom: insets.bottom }]}
          >
            <Row style={styles.heading}>
              <Text grow variant="header" role="heading">
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
            <NavigationContext value={navigation}>
              <InputContext value={SheetInput}>{children}</InputContext>
            </NavigationContext>
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

const useStyles = themedStyles((theme) => ({
  sheet: {
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    borderTopWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.background,
  },
  content: { padding: SPACE.lg, paddingTop: SPACE.sm },
  heading: { marginRight: -SPACE.md, marginBottom: -SPACE.sm },
}));
