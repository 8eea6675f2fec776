import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { createStyles, useNeutralFill } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/typography';
import type { SingleChoiceProps } from './Chip';

/** Three one-word options fit a 320 point screen side by side. */
const MAX_LABEL_SCALE = 1.7;

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  label,
}: SingleChoiceProps<Value> & { label?: string }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: useNeutralFill() }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isLargeText && styles.equalWidth]}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              <Text
                variant="secondary"
                weight="medium"
                align="center"
                maxScale={MAX_LABEL_SCALE}
                color={isSelected ? 'textInverse' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 28 },
  segment: { flexGrow: 1, padding: spacing.xs },
  equalWidth: { flexBasis: 0 },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: 24,
  },
  selected: { backgroundColor: colors.textPrimary },
}));
