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

/** They sit over the header's title, so they hide neither a figure nor the way back. */
export function Toasts(): ReactNode {
  return <Toast config={CONFIG} type="callout" topOffset={useSafeAreaInsets().top + SPACE.xs} />;
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginLeft: TOUCH, marginRight: SPACE.sm, pointerEvents: 'none' },
});
