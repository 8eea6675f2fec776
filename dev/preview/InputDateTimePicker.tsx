import type { DateTimePickerProps } from '@waxwing/mobile/services';
import { Button, radii, Sheet, spacing, Stack, useTextStyle, useTheme } from '@waxwing/ui';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function InputDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { fontFamily, fontSize } = useTextStyle('body');
  const [text, setText] = useState(() => format(value, INPUT_PATTERNS[mode]));
  const formatLimit = (limit?: Date): string | undefined =>
    limit && mode === 'date' ? format(limit, INPUT_PATTERNS.date) : undefined;

  function confirmValue(): void {
    const parts = {
      date: format(value, INPUT_PATTERNS.date),
      time: format(value, INPUT_PATTERNS.time),
      [mode]: text,
    };
    onConfirm(parse(`${parts.date} ${parts.time}`, `${INPUT_PATTERNS.date} ${INPUT_PATTERNS.time}`, value));
  }

  return (
    <Sheet visible title={title} onClose={onCancel}>
      <Stack gap="lg">
        <input
          type={mode}
          aria-label={mode === 'date' ? 'Date' : 'Time'}
          value={text}
          min={formatLimit(minimumDate)}
          max={formatLimit(maximumDate)}
          onChange={({ target }) => setText(target.value)}
          style={{
            fontFamily,
            fontSize,
            padding: spacing.lg,
            border: 0,
            borderRadius: radii.card,
            color: colors.textPrimary,
            background: colors.surface,
            colorScheme: scheme,
          }}
        />
        <Button label="Done" isDisabled={text === ''} onPress={confirmValue} />
      </Stack>
    </Sheet>
  );
}
