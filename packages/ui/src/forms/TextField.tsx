import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../base/Icon';
import { Row, Stack } from '../base/layout';
import { Text } from '../base/Text';
import { TextSlot } from '../content/ListRow';
import { IconButton } from '../controls/IconButton';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { createStyles, useNeutralFill } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import { useIsLargeText, useTextStyle } from '../theme/typography';
import { Input, type InputProps } from './Input';

const FIELD_PADDING = 15;
const LABEL_TOP = 8;

/** Renders nothing without a message. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const { lineHeight } = useTextStyle('secondary');
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap={6} align="flex-start" role="alert" accessible>
      <Row style={{ height: lineHeight }}>
        <Icon icon={CircleAlert} size={16} color="danger" isInline />
      </Row>
      <Text variant="secondary" color="danger">
        {message}
      </Text>
    </Row>
  );
}

export interface TextFieldProps extends Omit<InputProps, 'secureTextEntry' | 'variant'> {
  label: string;
  error?: string;
  hint?: string;
  /** Hides the text and adds a button that reveals it. */
  isSecure?: boolean;
  /** Fixed text, such as a domain, or a control after the input. */
  suffix?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  hint,
  isSecure,
  suffix,
  containerStyle,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const captionLineHeight = useTextStyle('caption').lineHeight;
  const bodyLineHeight = useTextStyle('body').lineHeight;
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  // The label overlaps the input's top padding, so that the whole field is the touch target.
  // Large text can wrap the label, which is then rendered above the field.
  const paddingTop = isLargeText ? spacing.md : LABEL_TOP + captionLineHeight + spacing.xxs;
  const minHeight = paddingTop + bodyLineHeight * (inputProps.multiline ? 4 : 1) + spacing.sm;
  const isLabelRaised =
    isFocused ||
    Boolean(
      inputProps.value || inputProps.defaultValue || inputProps.placeholder || inputProps.multiline || suffix,
    );
  const isSuffixText = typeof suffix === 'string';

  return (
    <Stack gap="sm" style={containerStyle}>
      {isLargeText && (
        <Text aria-hidden variant="caption" weight="medium" color="textSecondary">
          {label}
        </Text>
      )}
      <Row
        style={[
          styles.field,
          { backgroundColor: useNeutralFill() },
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {!isLargeText && (
          <View aria-hidden style={[styles.label, isLabelRaised ? styles.raisedLabel : styles.restingLabel]}>
            <Text
              variant={isLabelRaised ? 'caption' : 'body'}
              weight={isLabelRaised ? 'medium' : 'regular'}
              color="textSecondary"
              numberOfLines={1}
            >
              {label}
            </Text>
          </View>
        )}
        <Input
          aria-label={label}
          {...(isSecure && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { paddingTop, minHeight }, style]}
        />
        {isSuffixText
          ? !isLargeText && (
              <Text color="textSecondary" style={[styles.suffix, { paddingTop }]}>
                {suffix}
              </Text>
            )
          : suffix}
        {isSecure && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide text' : 'Show text'}
            iconSize={20}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.toggle}
          />
        )}
      </Row>
      {isSuffixText && isLargeText && <Text color="textSecondary">{suffix}</Text>}
      {error ? (
        <FieldError message={error} />
      ) : (
        <TextSlot variant="footnote" color="textTertiary">
          {hint}
        </TextSlot>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { borderRadius: radii.card, borderWidth: 1.5, borderColor: 'transparent' },
  focused: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.danger },
  label: { position: 'absolute', start: FIELD_PADDING, end: FIELD_PADDING, pointerEvents: 'none' },
  raisedLabel: { top: LABEL_TOP },
  restingLabel: { top: 0, bottom: 0, justifyContent: 'center' },
  input: { flex: 1, paddingHorizontal: FIELD_PADDING, paddingBottom: spacing.sm },
  suffix: { maxWidth: '60%', paddingEnd: FIELD_PADDING, paddingBottom: spacing.sm },
  toggle: { marginEnd: spacing.xs },
}));
