import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '@/design/theme';
import { RADIUS, SPACING } from '@/design/tokens';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends AppTextInputProps {
  label: string;
  errorMessage?: string | null;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A text input with its label above and its error below. */
export function TextField({
  label,
  errorMessage,
  containerStyle,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText variant="secondary" isSemibold color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          isFocused && styles.focusedInput,
          Boolean(errorMessage) && styles.invalidInput,
          style,
        ]}
      />
      <FieldError message={errorMessage} />
    </View>
  );
}

export function FieldError({ message }: { message?: string | null }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="secondary" color="danger" role="alert">
      {message}
    </AppText>
  );
}

const useStyles = createStyles(({ borders, colors }) => ({
  field: { gap: 6 },
  input: {
    ...borders.all,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  multilineInput: { minHeight: 88, maxHeight: 220, paddingTop: 10, textAlignVertical: 'top' },
  focusedInput: { borderColor: colors.primary },
  invalidInput: { borderColor: colors.danger },
}));
