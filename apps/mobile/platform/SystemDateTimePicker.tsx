import DateTimePicker from '@react-native-community/datetimepicker';
import { Button, Sheet, Stack, useTheme } from '@waxwing/ui';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useFormatters } from '../hooks/useFormatters';
import type { DateTimePickerProps } from '../services';

function AndroidDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { uses24HourClock } = useFormatters().locale;
  // The library opens the dialog again, at `value`, whenever one of its handlers changes.
  const [dialog] = useState(() => (
    <DateTimePicker
      {...{ mode, value, minimumDate, maximumDate }}
      is24Hour={uses24HourClock}
      onValueChange={(_event, date) => onConfirm(date)}
      onDismiss={onCancel}
    />
  ));
  return dialog;
}

function IosSheet({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  const [date, setDate] = useState(value);
  return (
    <Sheet visible title={title} onClose={onCancel}>
      <Stack gap="md">
        <Stack align="center">
          <DateTimePicker
            {...{ mode, minimumDate, maximumDate }}
            value={date}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={scheme}
            accentColor={colors.accent}
            onValueChange={(_event, nextDate) => setDate(nextDate)}
          />
        </Stack>
        <Button label="Done" onPress={() => onConfirm(date)} />
      </Stack>
    </Sheet>
  );
}

export const SystemDateTimePicker = Platform.OS === 'android' ? AndroidDialog : IosSheet;
