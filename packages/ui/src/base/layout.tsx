import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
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

const layoutStyles = new Map<string, ViewStyle>();

/** Equal layouts share a style, which is then not compared or converted again when a list recycles its row. */
function getLayoutStyle(layout: ViewStyle): ViewStyle {
  const key = Object.values(layout).join();
  const style = layoutStyles.get(key) ?? StyleSheet.create({ layout }).layout;
  layoutStyles.set(key, style);
  return style;
}

function renderBox(
  { gap, padding, paddingX, paddingY, align, justify, flex, style, ...viewProps }: StackProps,
  directionStyle?: ViewStyle,
): ReactElement {
  const layoutStyle = getLayoutStyle({
    gap: resolveSpace(gap),
    paddingHorizontal: resolveSpace(paddingX ?? padding),
    paddingVertical: resolveSpace(paddingY ?? padding),
    alignItems: align,
    justifyContent: justify,
    flex,
  });
  return <View {...viewProps} style={[layoutStyle, directionStyle, style]} />;
}

export function Stack(props: StackProps): ReactElement {
  return renderBox(props);
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Becomes a column of full-width children at large text sizes. */
  stacksAtLargeText?: boolean;
}

export function Row({ wrap, stacksAtLargeText, align = 'center', ...stackProps }: RowProps): ReactElement {
  const isLargeText = useIsLargeText();
  if (stacksAtLargeText && isLargeText) return renderBox(stackProps);
  return renderBox({ ...stackProps, align }, wrap ? styles.wrappingRow : styles.row);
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap' },
});
