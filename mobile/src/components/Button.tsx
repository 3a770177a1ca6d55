import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { RADIUS, SPACE, themedStyles, TOUCH, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { inkOf, Text, type Ink } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = { filled: 'onAccent', outlined: 'accent', plain: 'accent', danger: 'danger' } as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof INKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row that wraps with one neighbour, or takes a whole line if its label needs it. */
  grow?: boolean;
  /** Where the label alone does not say what it acts on. */
  'aria-label'?: string;
}

/** Paper's button cuts its label to one line, which large text and French do not survive. */
export function Button({
  label,
  onPress,
  kind = 'filled',
  icon,
  busy,
  disabled,
  grow,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const ink = disabled ? 'muted' : INKS[kind];
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[kind],
        disabled && kind !== 'plain' && styles.disabled,
        grow && styles.grow,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkOf(theme, ink)} />
      ) : (
        icon && <Icon name={icon} size={18} ink={ink} />
      )}
      <Text center ink={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  ink?: Ink;
}

export function IconButton({ icon, label, ink, style, ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.iconOnly, props.disabled && styles.faded, style]}
    >
      <Icon name={icon} size={22} ink={ink} />
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    minHeight: TOUCH,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  filled: { backgroundColor: theme.accent, borderColor: theme.accent },
  outlined: { backgroundColor: theme.background, borderColor: theme.outline },
  plain: { borderColor: 'transparent', paddingHorizontal: SPACE.xs },
  danger: { backgroundColor: theme.background, borderColor: theme.moods.danger.text },
  disabled: { backgroundColor: theme.surface, borderColor: theme.border },
  grow: { flexGrow: 1, flexShrink: 1, minWidth: '48%' },
  label: { fontWeight: '500' },
  iconOnly: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  faded: { opacity: 0.35 },
}));
