import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Switch } from 'react-native-paper';
import { SPACE, TOUCH } from '../theme';
import { Row } from './Layout';

interface Props {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** What is written before the switch. */
  children?: ReactNode;
}

/** The phone's switch is smaller than a thumb, so a tap anywhere on its line flips it too. */
export function Toggle({ label, checked, onChange, disabled, style, children }: Props): ReactNode {
  return (
    <Row gap="md" style={[styles.line, style]}>
      {children}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!checked)}
        style={StyleSheet.absoluteFill}
      />
      <Switch aria-label={label} value={checked} onValueChange={onChange} disabled={disabled} />
    </Row>
  );
}

const styles = StyleSheet.create({ line: { minHeight: TOUCH, paddingVertical: SPACE.xs } });
