import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, SPACE, themedStyles, TOUCH } from '../theme';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  selected?: boolean;
  icon?: IconName;
  /** `button` opens something, `checkbox` toggles, `radio` is one of a choice. */
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  role = 'button',
}: Props): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} ink={ink} />}
        <Text variant={selected ? 'label' : 'secondary'} ink={ink}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line of chips, which scrolls out to the edges of the screen. */
export function ChipRail({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={styles.railContent}
    >
      {children}
    </ScrollView>
  );
}

interface GroupProps {
  /** Names the group for a screen reader. */
  label: string;
  /** Also writes it above, as in a form. */
  showLabel?: boolean;
}

export function ChipGroup({
  label,
  showLabel,
  ...row
}: GroupProps & { role: 'group' | 'radiogroup'; children: ReactNode }): ReactNode {
  const chips = <Row wrap aria-label={label} style={useStyles().choice} {...row} />;
  return showLabel ? <Field label={label}>{chips}</Field> : chips;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  value: Value | null;
  onChange(value: Value): void;
}

/** One choice among a few. It wraps, unless it is put in a `ChipRail`. */
export function ChipChoice<Value extends string | number>({
  options,
  labelOf,
  value,
  onChange,
  ...group
}: ChoiceProps<Value> & GroupProps): ReactNode {
  return (
    <ChipGroup role="radiogroup" {...group}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={labelOf(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipGroup>
  );
}

interface ChoicesProps<Value> extends Omit<ChoiceProps<Value>, 'value' | 'onChange'> {
  values: Value[];
  onChange(values: Value[]): void;
}

/** Any number of choices, given back in the order of `options`. */
export function ChipChoices<Value extends string>({
  options,
  labelOf,
  values,
  onChange,
  ...group
}: ChoicesProps<Value> & GroupProps): ReactNode {
  const toggle = (tapped: Value): void =>
    onChange(options.filter((option) => values.includes(option) !== (option === tapped)));
  return (
    <ChipGroup role="group" {...group}>
      {options.map((option) => (
        <Chip
          key={option}
          role="checkbox"
          label={labelOf(option)}
          icon={values.includes(option) ? 'checkmark' : undefined}
          selected={values.includes(option)}
          onPress={() => toggle(option)}
        />
      ))}
    </ChipGroup>
  );
}

const useStyles = themedStyles((theme) => ({
  target: { minHeight: TOUCH, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.background,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  selected: { borderColor: theme.accent, backgroundColor: theme.accentTint },
  rail: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg, marginVertical: -6 },
  railContent: { paddingHorizontal: SPACE.lg, gap: SPACE.sm },
  choice: { rowGap: 0 },
}));
