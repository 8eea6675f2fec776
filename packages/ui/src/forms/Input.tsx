import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { sizes } from '../theme/tokens';
import { useTextStyle, type TextVariant } from '../theme/typography';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
}

/** A themed, scaled text input without a frame. It needs an `aria-label`. */
export function Input({ variant = 'body', style, ...inputProps }: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { lineHeight, ...font } = useTextStyle(variant);
  return (
    <TextInput
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      {...inputProps}
      allowFontScaling={false}
      // iOS shifts the text of a single-line input that has a line height.
      style={[
        styles.input,
        font,
        { color: colors.textPrimary },
        inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, minHeight: sizes.touchTarget, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
