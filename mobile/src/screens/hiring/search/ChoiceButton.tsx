import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../../components';
import { SPACE, TOUCH } from '../../../theme';

interface Props {
  choice: string;
  /** Says what the choice is about, for a screen reader. */
  label: string;
  onPress(): void;
  /** Comes before the choice, which goes under it where there is no room. */
  children?: ReactNode;
}

/** Shows the current choice, and opens the others. */
export function ChoiceButton({ choice, label, onPress, children }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {children}
      <Row gap="xs">
        <Text variant="secondary">{choice}</Text>
        <Icon name="chevron-down" size={14} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    paddingVertical: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: SPACE.sm,
  },
});
