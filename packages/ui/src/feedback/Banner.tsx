import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { getToneColorName, Icon, type IconComponent } from '../base/Icon';
import { Row, Stack } from '../base/layout';
import { Text } from '../base/Text';
import { TextSlot } from '../content/ListRow';
import { Button, type ButtonVariant } from '../controls/Button';
import { IsOnSurfaceContext, useColorPair } from '../theme/ThemeProvider';
import { radii, spacing, type Tone } from '../theme/tokens';
import { useIsLargeText } from '../theme/typography';

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  variant?: ButtonVariant;
  isLoading?: boolean;
}

interface BannerProps {
  tone?: Tone;
  icon?: IconComponent;
  /** Without a title the banner is one compact line with its action at the end. */
  title?: string;
  message?: ReactNode;
  actions?: readonly ButtonAction[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Banner({
  tone = 'neutral',
  icon,
  title,
  message,
  actions = [],
  style,
  children,
}: BannerProps): ReactElement {
  const { fill } = useColorPair(tone);
  const isLargeText = useIsLargeText();
  const color = getToneColorName(tone, title ? 'textPrimary' : 'textSecondary');
  // At large text sizes the icon is hidden, as in rows, so that the text has the full width.
  const iconElement = icon && !isLargeText && <Icon icon={icon} size={19} color={color} isInline />;
  const role = tone === 'danger' ? 'alert' : undefined;
  const containerStyle = [styles.banner, { backgroundColor: fill }, style];

  if (!title) {
    return (
      <Row stacksAtLargeText role={role} style={containerStyle}>
        <Row gap={10} flex={isLargeText ? undefined : 1} style={styles.compactMessage}>
          {iconElement}
          <TextSlot variant="secondary" color={color}>
            {message}
          </TextSlot>
        </Row>
        {actions.map((action) => (
          <Button key={action.label} variant="plain" size="small" {...action} />
        ))}
      </Row>
    );
  }
  return (
    <Stack gap={6} paddingX="lg" paddingY={14} role={role} style={containerStyle}>
      <IsOnSurfaceContext value>
        <Row gap="sm">
          {iconElement}
          <Text weight="semibold" color={color}>
            {title}
          </Text>
        </Row>
        <TextSlot variant="secondary">{message}</TextSlot>
        {children}
        {actions.length > 0 && (
          <Row gap="sm" stacksAtLargeText style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="secondary" size="medium" isFlexible {...action} />
            ))}
          </Row>
        )}
      </IsOnSurfaceContext>
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.card },
  compactMessage: { paddingHorizontal: 14, paddingVertical: spacing.md },
  actions: { marginTop: 6 },
});
