import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, TOUCH } from '../theme';
import type { ChoiceProps } from './Chip';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

const MARKS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
} as const;

interface Props {
  label: string;
  detail?: string | null;
  checked: boolean;
  onChange(checked: boolean): void;
  disabled?: boolean;
}

function Wording({ label, detail }: Pick<Props, 'label' | 'detail'>): ReactNode {
  return (
    <Column grow gap="none">
      <Text>{label}</Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </Column>
  );
}

/** A checkbox or a radio button, whose whole line can be tapped. */
export function OptionRow({
  role,
  checked,
  onChange,
  disabled,
  ...wording
}: Props & { role: keyof typeof MARKS }): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
    >
      <Row gap="md" style={styles.row}>
        <Icon
          name={MARKS[role][checked ? 'on' : 'off']}
          size={24}
          ink={checked ? 'accent' : 'muted'}
        />
        <Wording {...wording} />
      </Row>
    </Touchable>
  );
}

interface OptionChoiceProps<Value> extends ChoiceProps<Value> {
  extrasOf?(option: Value): Pick<Props, 'detail' | 'disabled'>;
}

/** One choice among a few, each on a line of its own. */
export function OptionChoice<Value>({
  label,
  options,
  labelOf,
  extrasOf,
  value,
  onChange,
}: OptionChoiceProps<Value>): ReactNode {
  return (
    <Column gap="none" role="radiogroup" aria-label={label}>
      {options.map((option, index) => (
        <OptionRow
          key={index}
          role="radio"
          label={labelOf(option)}
          checked={option === value}
          onChange={() => onChange(option)}
          {...extrasOf?.(option)}
        />
      ))}
    </Column>
  );
}

export function SwitchRow({ detail, ...toggle }: Props): ReactNode {
  return (
    <Toggle {...toggle}>
      <Wording label={toggle.label} detail={detail} />
    </Toggle>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH, paddingVertical: SPACE.xs } });
