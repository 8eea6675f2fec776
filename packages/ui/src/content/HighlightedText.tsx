import type { ReactElement } from 'react';
import { Text, type TextProps } from '../base/Text';
import { useTheme } from '../theme/ThemeProvider';
import { splitByRanges, type TextRange } from './HighlightedText.model';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  ranges: readonly TextRange[];
}

export function HighlightedText({ text, ranges, ...textProps }: HighlightedTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text {...textProps}>
      {splitByRanges(text, ranges).map((segment, index) =>
        segment.isHighlighted ? (
          <Text
            key={index}
            weight="semibold"
            color="textPrimary"
            style={{ backgroundColor: colors.warningSurface }}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
