import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { sizes } from '../theme/tokens';
import { useTextStyle, type TextVariant } from '../theme/typography';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
  /** For a one-line value, such as a title: it wraps instead of scrolling, and takes no line breaks. */
  wrapsText?: boolean;
}

/** A themed, scaled text input without a frame. It needs an `aria-label`. */
export function Input({
  variant = 'body',
  wrapsText,
  onChangeText,
  style,
  ...inputProps
}: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { lineHeight, ...font } = useTextStyle(variant);
  const isMultiline = wrapsText || inputProps.multiline;
  return (
    <TextInput
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      submitBehavior={wrapsText ? 'blurAndSubmit' : undefined}
      {...inputProps}
      multiline={isMultiline}
      onChangeText={wrapsText ? (text) => onChangeText?.(text.replaceAll('\n', ' ')) : onChangeText}
      allowFontScaling={false}
      // iOS shifts the text of a single-line input that has a line height.
      style={[
        styles.input,
        font,
        { color: colors.textPrimary },
        isMultiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, minHeight: sizes.touchTarget, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
