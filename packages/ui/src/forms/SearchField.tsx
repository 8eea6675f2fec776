import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from '../base/Icon';
import { Row } from '../base/layout';
import { IconButton } from '../controls/IconButton';
import { useNeutralFill } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/typography';
import { Input, type InputProps } from './Input';

interface PillFieldProps extends InputProps {
  /** Also the accessible name, unless `aria-label` is set. */
  placeholder: string;
  icon?: IconComponent;
  action?: ReactElement;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A rounded input for a composer or a quick-add bar. */
export function PillField({
  icon,
  action,
  containerStyle,
  style,
  ...inputProps
}: PillFieldProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row
      gap="sm"
      style={[
        styles.pill,
        !action && styles.withoutAction,
        { backgroundColor: useNeutralFill() },
        containerStyle,
      ]}
    >
      {icon && !isLargeText && <Icon icon={icon} size={19} color="textTertiary" isInline />}
      <Input aria-label={inputProps.placeholder} {...inputProps} style={[styles.input, style]} />
      {action}
    </Row>
  );
}

interface SearchFieldProps extends Omit<PillFieldProps, 'icon' | 'action' | 'placeholder'> {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
}

export function SearchField({ placeholder = 'Search', ...fieldProps }: SearchFieldProps): ReactElement {
  const clearButton = (
    <IconButton
      icon={X}
      label="Clear search"
      iconSize={18}
      color="textTertiary"
      onPress={() => fieldProps.onChangeText('')}
    />
  );
  return (
    <PillField
      role="searchbox"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
      placeholder={placeholder}
      icon={Search}
      action={fieldProps.value ? clearButton : undefined}
    />
  );
}

const styles = StyleSheet.create({
  pill: { paddingStart: spacing.lg, borderRadius: 24 },
  withoutAction: { paddingEnd: spacing.lg },
  input: { flex: 1, paddingVertical: 11 },
});
