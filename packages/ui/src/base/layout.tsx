import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { spacing, type SpacingName } from '../theme/tokens';
import { useIsLargeText } from '../theme/typography';

type Space = SpacingName | number;

interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  paddingX?: Space;
  paddingY?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

function resolveSpace(space: Space | undefined): number | undefined {
  return typeof space === 'string' ? spacing[space] : space;
}

export function Stack({
  gap,
  padding,
  paddingX,
  paddingY,
  align,
  justify,
  flex,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layoutStyle: ViewStyle = {
    gap: resolveSpace(gap),
    paddingHorizontal: resolveSpace(paddingX ?? padding),
    paddingVertical: resolveSpace(paddingY ?? padding),
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View {...viewProps} style={[layoutStyle, style]} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Becomes a column of full-width children at large text sizes. */
  stacksAtLargeText?: boolean;
}

export function Row({
  wrap,
  stacksAtLargeText,
  align = 'center',
  style,
  ...stackProps
}: RowProps): ReactElement {
  const isLargeText = useIsLargeText();
  if (stacksAtLargeText && isLargeText) return <Stack {...stackProps} style={style} />;
  return (
    <Stack
      {...stackProps}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

/** A fixed gap, or without `size` all the remaining space. */
export function Spacer({ size }: { size?: Space }): ReactElement {
  const length = resolveSpace(size);
  return <View style={length === undefined ? { flex: 1 } : { width: length, height: length }} />;
}

export function Divider({ inset }: { inset?: Space }): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginStart: resolveSpace(inset), backgroundColor: colors.border }} />;
}
