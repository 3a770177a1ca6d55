import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { SPACE, TOUCH } from '../theme';
import { Callout } from './Callout';

const CONFIG: ToastConfig = {
  callout: ({ isVisible, text1 = '', props }) =>
    isVisible && (
      <View role="status" style={styles.toast}>
        <Callout mood={props.mood} text={text1} />
      </View>
    ),
};

/** They sit below the header, so the way back stays within reach. */
export function Toasts(): ReactNode {
  return (
    <Toast config={CONFIG} type="callout" topOffset={useSafeAreaInsets().top + TOUCH + SPACE.lg} />
  );
}

const styles = StyleSheet.create({ toast: { alignSelf: 'stretch', marginHorizontal: SPACE.lg } });
