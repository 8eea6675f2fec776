import { getDay } from '@waxwing/core/calendar/days';
import type { EventForm } from '@waxwing/core/calendar/eventForm';
import { REPEAT_OPTIONS } from '@waxwing/core/calendar/repeatOptions';
import type { EventTimes } from '@waxwing/core/calendar/schema';
import { Card, SwitchRow, type Option } from '@waxwing/ui';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Repeat from 'lucide-react-native/icons/repeat';
import { useRef, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { DateTimeField } from '../shared/DateTimeField';
import { FormTextField } from '../shared/FormTextField';
import { ChoiceRow } from './ChoiceRow';
import { fromPickerValue, getPickerTime, moveStart, switchAllDay, toPickerValue } from './EventEditor.model';
import { REPEAT_LABELS } from './eventText.model';
import type { EventEditor } from './useEventEditor';

const REPEAT_END_OPTIONS: Option<EventForm['repeatEnd']>[] = [
  { value: 'never', label: 'Never' },
  { value: 'date', label: 'On a date' },
  { value: 'count', label: 'After a number of times' },
];

export function TimeFields({
  editor: { form, values, changeValues },
}: {
  editor: EventEditor;
}): ReactElement {
  const { errors } = useFormState({ control: form.control });
  const lastTimedTimes = useRef<EventTimes | null>(null);
  const mode = values.allDay ? 'date' : 'datetime';

  function changeAllDay(allDay: boolean): void {
    if (allDay) lastTimedTimes.current = values;
    changeValues(switchAllDay(values, allDay, lastTimedTimes.current));
  }

  return (
    <>
      <Card>
        <SwitchRow label="All day" value={values.allDay} onChange={changeAllDay} />
      </Card>
      <DateTimeField
        label="Start"
        mode={mode}
        value={toPickerValue(values.startAt, values)}
        onChange={(value) => changeValues(moveStart(values, fromPickerValue(value, values)))}
      />
      <DateTimeField
        label="End"
        mode={mode}
        value={toPickerValue(values.endAt, values)}
        error={errors.endAt?.message}
        onChange={(value) => changeValues({ endAt: fromPickerValue(value, values) })}
      />
    </>
  );
}

interface RepeatFieldsProps {
  editor: EventEditor;
  /** Describes an imported rule that is none of the options. */
  customLabel: string | null;
}

export function RepeatFields({
  editor: { form, values, changeValues },
  customLabel,
}: RepeatFieldsProps): ReactElement {
  const { errors } = useFormState({ control: form.control });
  const { repeat, repeatEnd, timeZone } = values;
  const options = REPEAT_OPTIONS.flatMap((value) => {
    const label = value === 'custom' ? customLabel : REPEAT_LABELS[value];
    return label === null ? [] : [{ value, label }];
  });
  const repeats = repeat !== 'none';
  return (
    <>
      <Card>
        <ChoiceRow
          label="Repeat"
          icon={Repeat}
          options={options}
          value={repeat}
          onChange={(value) => changeValues({ repeat: value })}
        />
        {repeats && (
          <ChoiceRow
            label="Ends"
            icon={CalendarCheck}
            options={REPEAT_END_OPTIONS}
            value={repeatEnd}
            onChange={(value) => changeValues({ repeatEnd: value })}
          />
        )}
      </Card>
      {repeats && repeatEnd === 'date' && (
        <DateTimeField
          label="Repeat until"
          mode="date"
          value={getPickerTime(values.repeatUntilDay, timeZone)}
          error={errors.repeatUntilDay?.message}
          onChange={(value) => changeValues({ repeatUntilDay: getDay(value, timeZone) })}
        />
      )}
      {repeats && repeatEnd === 'count' && (
        <FormTextField
          control={form.control}
          name="repeatCount"
          label="Number of times"
          keyboardType="number-pad"
        />
      )}
    </>
  );
}
