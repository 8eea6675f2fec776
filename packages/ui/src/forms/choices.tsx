import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon } from '../base/Icon';
import { CardRow, type CardRowProps } from '../content/Card';
import { createStyles } from '../theme/ThemeProvider';
import { radii } from '../theme/tokens';

const THUMB_TRAVEL = 18;
const THUMB_OFF_SCALE = 0.7;
const THUMB_ANIMATION = { duration: 150 };

type ChoiceRowProps = Pick<
  CardRowProps,
  'label' | 'description' | 'icon' | 'leading' | 'isDisabled' | 'style' | 'testID'
>;

interface ToggleProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The mark alone, for a row that is itself the checkbox or radio. */
export function CheckMark({
  isChecked,
  shape = 'circle',
}: {
  isChecked: boolean;
  shape?: 'circle' | 'square';
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, shape === 'square' && styles.square, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={14} color="textInverse" strokeWidth={3} />}
    </View>
  );
}

export function RadioRow({
  isSelected,
  onPress,
  ...rowProps
}: ChoiceRowProps & { isSelected: boolean; onPress: () => void }): ReactElement {
  return (
    <CardRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      indicator={<CheckMark isChecked={isSelected} />}
    />
  );
}

function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_ANIMATION) },
        { scale: withTiming(isOn ? 1 : THUMB_OFF_SCALE, THUMB_ANIMATION) },
      ],
    }),
    [isOn],
  );
  return (
    <View style={[styles.track, isOn && styles.checked]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
}

export function SwitchRow({ value, onChange, ...rowProps }: ChoiceRowProps & ToggleProps): ReactElement {
  return (
    <CardRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      indicator={<SwitchMark isOn={value} />}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.75,
    borderRadius: radii.pill,
    borderColor: colors.textTertiary,
  },
  square: { borderRadius: 6 },
  checked: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
  track: {
    width: 46,
    padding: 2.5,
    borderWidth: 1.5,
    borderRadius: radii.pill,
    borderColor: colors.textTertiary,
  },
  thumb: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.textTertiary },
  thumbOn: { backgroundColor: colors.textInverse },
}));
