import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { SPACE, TOUCH } from '../../theme';

interface Props {
  choice: string;
  /** Says what the choice is about, for a screen reader. */
  label: string;
  onPress(): void;
}

/** Shows the current choice, and opens the others. */
export function ChoiceButton({ choice, label, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Text variant="secondary">{choice}</Text>
      <Icon name="chevron-down" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
});
