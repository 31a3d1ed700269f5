import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStyleHook, radii, sizes, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  label: string;
  icon?: IconName;
  errorMessage?: string;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  errorMessage,
  isPassword = false,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const hasError = errorMessage !== undefined;

  return (
    <View style={styles.field}>
      <AppText variant="label" color="muted" aria-hidden>
        {label}
      </AppText>
      <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color="muted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage}
          placeholderTextColor={colors.muted}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize={isPassword ? 'none' : 'sentences'}
          autoCorrect={!isPassword}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            color="muted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  field: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingRight: spacing.md,
    fontSize: 16,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, maxHeight: 180, paddingVertical: spacing.md, verticalAlign: 'top' },
}));
