import { type ReactNode, type Ref, use } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../accessibility';
import { ColorSchemeContext, usePalette } from '../theme';
import { maxFontScale, radius, spacing } from '../tokens';
import { Column } from './layout';
import { Text } from './text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Screen readers still announce a hidden label. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  useAnnouncement(errorMessage);
  const borderColor = errorMessage ? palette.tones.danger.text : palette.outline;
  return (
    <Column gap="sm">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <TextInput
        aria-label={label}
        keyboardAppearance={use(ColorSchemeContext)}
        maxFontSizeMultiplier={maxFontScale.control}
        placeholderTextColor={palette.textMuted}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        style={[
          styles.input,
          { color: palette.text, backgroundColor: palette.surface, borderColor },
          style,
        ]}
        {...props}
      />
      {errorMessage !== undefined && (
        <Text variant="small" tone="danger" role="alert">
          {errorMessage}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    fontSize: 16,
  },
});
