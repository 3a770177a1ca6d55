import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SPACE, themedStyles, TOUCH, TYPE, useTheme } from '../theme';
import { IconButton } from './Button';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Suggestion {
  icon: IconName;
  label: string;
  detail?: string;
  onPick(): void;
}

interface Props extends FieldProps, TextInputProps {
  label: string;
  hideLabel?: boolean;
  icon: IconName;
  value: string;
  onChangeText(text: string): void;
  /** Names the button that empties the box. Null hides that button. */
  clearLabel: string | null;
  suggestions: Suggestion[];
  /** The box is open from its focus until a suggestion is picked or the user moves on. */
  onToggle?(open: boolean): void;
  /** Buttons at the end of the box. */
  children?: ReactNode;
}

const MAX_SUGGESTIONS = 5;
/** With a keyboard or a mouse, the focus leaves the input just before it reaches a suggestion. */
const LINGER_MS = 200;

/** A text field that suggests as one types. */
export function SearchBox({
  label,
  hideLabel,
  hint,
  error,
  icon,
  clearLabel,
  suggestions,
  onToggle,
  children,
  ...input
}: Props): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const closing = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(closing.current), []);

  function toggle(opened: boolean): void {
    clearTimeout(closing.current);
    setOpen(opened);
    onToggle?.(opened);
  }

  function closeSoon(): void {
    closing.current = setTimeout(() => toggle(false), LINGER_MS);
  }

  function pick(suggestion: Suggestion): void {
    Keyboard.dismiss();
    suggestion.onPick();
    toggle(false);
  }

  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <Row gap="none" style={[styles.box, open && styles.open, Boolean(error) && styles.faulty]}>
        <Icon name={icon} />
        <TextInput
          aria-label={label}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          placeholderTextColor={theme.muted}
          cursorColor={theme.accent}
          onFocus={() => toggle(true)}
          onBlur={closeSoon}
          style={styles.input}
          {...input}
        />
        {clearLabel !== null && input.value !== '' && (
          <IconButton
            icon="close-circle"
            label={clearLabel}
            onPress={() => input.onChangeText('')}
          />
        )}
        {children}
      </Row>
      {open && suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.slice(0, MAX_SUGGESTIONS).map((suggestion, index) => (
            <Touchable
              key={index}
              onFocus={() => clearTimeout(closing.current)}
              onBlur={closeSoon}
              onPress={() => pick(suggestion)}
            >
              <Row gap="md" style={styles.suggestion}>
                <Icon name={suggestion.icon} size={18} />
                <Column grow gap="none">
                  <Text>{suggestion.label}</Text>
                  {suggestion.detail ? (
                    <Text variant="caption" numberOfLines={1}>
                      {suggestion.detail}
                    </Text>
                  ) : null}
                </Column>
              </Row>
            </Touchable>
          ))}
        </View>
      )}
    </Field>
  );
}

const useStyles = themedStyles((theme) => ({
  box: {
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.background,
  },
  open: { borderColor: theme.accent, boxShadow: `0 0 0 1px ${theme.accent}` },
  faulty: { borderColor: theme.moods.danger.text },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingLeft: 10,
    fontSize: TYPE.title.fontSize,
    color: theme.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  suggestions: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
  suggestion: { minHeight: TOUCH, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
}));
