import { getDay } from '@waxwing/core/calendar/days';
import { getDueDay, getDueInstant, type DueDate } from '@waxwing/core/tasks/dueDate';
import { Card, Chip, Row, Section, SwitchRow } from '@waxwing/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { DateTimeField } from '../shared/DateTimeField';
import { applyPickedInstant, moveToDay, NO_DUE_DATE, toggleDueTime } from './DueDateField.model';

const SHORTCUTS = [
  { label: 'Today', dayOffset: 0 },
  { label: 'Tomorrow', dayOffset: 1 },
];
const EARLIEST_DUE_AT = Date.UTC(2000, 0);

interface DueDateFieldProps {
  value: DueDate;
  onChange: (value: DueDate) => void;
}

export function DueDateField({ value, onChange }: DueDateFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { timeZone } = useFormatters().locale;
  const now = useNow();
  const [isPicking, setIsPicking] = useState(false);
  const today = getDay(now, timeZone);
  const dueDay = getDueDay(value, timeZone);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  return (
    <Section title="Due">
      <Row gap="sm" wrap>
        <Chip role="radio" label="None" isSelected={dueDay === null} onPress={() => onChange(NO_DUE_DATE)} />
        {SHORTCUTS.map(({ label, dayOffset }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={dueDay === today + dayOffset}
            onPress={() => onChange(moveToDay(value, today + dayOffset, timeZone))}
          />
        ))}
        {dueDay === null && (
          <Chip label="Date" aria-label="Choose a date" icon={CalendarDays} onPress={openPicker} />
        )}
      </Row>
      {value.dueAt !== null && (
        <>
          <DateTimeField
            label="Due"
            mode={value.hasDueTime ? 'datetime' : 'date'}
            value={getDueInstant(value.dueAt, value.hasDueTime, timeZone)}
            minimum={EARLIEST_DUE_AT}
            onChange={(instant) => onChange(applyPickedInstant(value, instant, timeZone))}
          />
          <Card>
            <SwitchRow
              label="Set a time"
              value={value.hasDueTime}
              onChange={() => onChange(toggleDueTime(value, timeZone))}
            />
          </Card>
        </>
      )}
      {isPicking && (
        <DateTimePicker
          mode="date"
          title="Due date"
          value={new Date(now)}
          minimumDate={new Date(EARLIEST_DUE_AT)}
          onCancel={() => setIsPicking(false)}
          onConfirm={(date) => {
            setIsPicking(false);
            onChange(applyPickedInstant(value, date.getTime(), timeZone));
          }}
        />
      )}
    </Section>
  );
}
