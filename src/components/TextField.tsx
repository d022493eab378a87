import type { ReactElement, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_STYLES } from '../theme/typography';
import { createThemedStyles, useColors } from '../theme/useTheme';
import { AppText } from './AppText';
import { Column } from './Column';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  /** Shows the length of `value` against `maxLength`. */
  hasCounter?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  hasCounter = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const hasError = error !== undefined;
  const message = error ?? hint;

  return (
    <Column gap="xs">
      <AppText variant="smallStrong">{label}</AppText>
      <TextInput
        aria-label={label}
        accessibilityHint={message}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          hasError && styles.invalidInput,
        ]}
        {...inputProps}
      />
      {(message !== undefined || hasCounter) && (
        <View style={styles.footer}>
          <AppText
            role={hasError ? 'alert' : undefined}
            variant="caption"
            color={hasError ? 'danger' : 'textSecondary'}
            style={styles.message}
          >
            {message}
          </AppText>
          {hasCounter && (
            <AppText variant="caption" color="textSecondary">
              {inputProps.value.length} of {inputProps.maxLength}
            </AppText>
          )}
        </View>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: 50,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
  },
  multilineInput: { minHeight: 112, maxHeight: 220, textAlignVertical: 'top' },
  invalidInput: { borderColor: colors.danger },
  footer: { flexDirection: 'row', gap: SPACING.md },
  message: { flex: 1 },
}));
