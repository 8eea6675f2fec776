import { getMessageForCode } from '@waxwing/core/errors';
import { HOUR_MS, limits } from '@waxwing/core/limits';
import { Button, Sheet, SheetRow, Stack } from '@waxwing/ui';
import { startOfHour } from 'date-fns/startOfHour';
import { useState, type ReactElement } from 'react';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { DateTimeField } from '../../shared/DateTimeField';
import { getScheduleOptions } from './compose.model';

interface ScheduleSheetProps {
  visible: boolean;
  onClose: () => void;
  onSchedule: (sendAt: number) => void;
}

export function ScheduleSheet({ visible, onClose, onSchedule }: ScheduleSheetProps): ReactElement {
  const now = useNow();
  const { formatDateTime } = useFormatters();
  const [customTime, setCustomTime] = useState(() => startOfHour(now).getTime() + 2 * HOUR_MS);
  const latestTime = now + limits.scheduledSendMs;
  const isInRange = customTime > now && customTime <= latestTime;

  function schedule(sendAt: number): void {
    onClose();
    onSchedule(sendAt);
  }

  return (
    <Sheet visible={visible} onClose={onClose} title="Schedule send" isPadded={false}>
      {getScheduleOptions(now).map(({ label, sendAt }) => (
        <SheetRow
          key={label}
          label={label}
          description={formatDateTime(sendAt)}
          onPress={() => schedule(sendAt)}
        />
      ))}
      <Stack gap="md" paddingX="gutter" paddingY="md">
        <DateTimeField
          label="Send on"
          mode="datetime"
          value={customTime}
          onChange={setCustomTime}
          minimum={now}
          maximum={latestTime}
          error={isInRange ? undefined : getMessageForCode('mail-schedule-too-far')}
        />
        <Button label="Schedule" isDisabled={!isInRange} onPress={() => schedule(customTime)} />
      </Stack>
    </Sheet>
  );
}
