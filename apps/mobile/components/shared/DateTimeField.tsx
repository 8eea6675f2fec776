import { createStyles, FieldError, radii, Row, spacing, Stack, Text, Touchable } from '@waxwing/ui';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';

type PickerMode = 'date' | 'time';

interface DateTimeFieldProps {
  label: string;
  mode: PickerMode | 'datetime';
  /** Milliseconds since the Unix epoch, shown in the device's time zone. */
  value: number;
  onChange: (value: number) => void;
  minimum?: number;
  maximum?: number;
  error?: string;
}

/** Its buttons are named `<label> date` and `<label> time`, followed by the value. */
export function DateTimeField({
  label,
  mode,
  value,
  onChange,
  minimum,
  maximum,
  error,
}: DateTimeFieldProps): ReactElement {
  const styles = useStyles();
  const { DateTimePicker } = useServices();
  const { formatWeekdayDate, formatTime } = useFormatters();
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);
  const pickerModes: PickerMode[] = mode === 'datetime' ? ['date', 'time'] : [mode];
  const captions = { date: label, time: mode === 'time' ? label : 'Time' };
  const texts = { date: formatWeekdayDate(value), time: formatTime(value) };

  function openPicker(pickerMode: PickerMode): void {
    Keyboard.dismiss();
    setOpenMode(pickerMode);
  }

  return (
    <Stack gap="sm">
      <Row gap="sm" stacksAtLargeText>
        {pickerModes.map((pickerMode, index) => (
          <Touchable
            key={pickerMode}
            aria-label={`${label} ${pickerMode}, ${texts[pickerMode]}`}
            onPress={() => openPicker(pickerMode)}
            style={[styles.field, index === 0 && styles.wide, Boolean(error) && styles.invalid]}
          >
            <Text variant="caption" weight="medium" color="textSecondary">
              {captions[pickerMode]}
            </Text>
            <Text>{texts[pickerMode]}</Text>
          </Touchable>
        ))}
      </Row>
      <FieldError message={error} />
      {openMode && (
        <DateTimePicker
          mode={openMode}
          title={captions[openMode]}
          value={new Date(value)}
          minimumDate={minimum === undefined ? undefined : new Date(minimum)}
          maximumDate={maximum === undefined ? undefined : new Date(maximum)}
          onCancel={() => setOpenMode(null)}
          onConfirm={(date) => {
            setOpenMode(null);
            onChange(date.getTime());
          }}
        />
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    minWidth: '34%',
    gap: spacing.xxs,
    paddingHorizontal: 15,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  wide: { flexGrow: 1 },
  invalid: { borderColor: colors.danger },
}));
