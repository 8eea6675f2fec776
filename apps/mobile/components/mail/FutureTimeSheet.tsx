import { getMessageForCode } from '@waxwing/core/errors';
import { HOUR_MS, limits } from '@waxwing/core/limits';
import { Button, Sheet, SheetRow, Stack } from '@waxwing/ui';
import { startOfHour } from 'date-fns/startOfHour';
import { useState, type ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { DateTimeField } from '../shared/DateTimeField';
import type { TimeOption } from './timeOptions.model';

interface FutureTimeSheetProps {
  visible: boolean;
  title: string;
  fieldLabel: string;
  confirmLabel: string;
  getOptions: (now: number) => TimeOption[];
  onClose: () => void;
  onChoose: (time: number) => void;
}

/** Asks for a time within the next 30 days. */
export function FutureTimeSheet({
  visible,
  title,
  fieldLabel,
  confirmLabel,
  getOptions,
  onClose,
  onChoose,
}: FutureTimeSheetProps): ReactElement {
  const now = useNow();
  const { formatDateTime } = useFormatters();
  const [customTime, setCustomTime] = useState(() => startOfHour(now).getTime() + 2 * HOUR_MS);
  const latestTime = now + limits.scheduledSendMs;
  const isInRange = customTime > now && customTime <= latestTime;

  function chooseTime(time: number): void {
    onClose();
    onChoose(time);
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={title} isPadded={false}>
      {getOptions(now).map(({ label, time }) => (
        <SheetRow
          key={label}
          label={label}
          description={formatDateTime(time)}
          onPress={() => chooseTime(time)}
        />
      ))}
      <Stack gap="md" paddingX="gutter" paddingY="md">
        <DateTimeField
          label={fieldLabel}
          mode="datetime"
          value={customTime}
          onChange={setCustomTime}
          minimum={now}
          maximum={latestTime}
          error={isInRange ? undefined : getMessageForCode('mail-schedule-too-far')}
        />
        <Button label={confirmLabel} isDisabled={!isInRange} onPress={() => chooseTime(customTime)} />
      </Stack>
    </Sheet>
  );
}
