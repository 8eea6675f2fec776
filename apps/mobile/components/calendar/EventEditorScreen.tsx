import { isEditableBy } from '@waxwing/core/calendar/event';
import type { Occurrence } from '@waxwing/core/calendar/occurrences';
import { getRepeatOption } from '@waxwing/core/calendar/repeatOptions';
import { Banner, Button, FormScreen, Header } from '@waxwing/ui';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { FormTextField } from '../shared/FormTextField';
import { SourceRow } from '../shared/SourceRow';
import { AttendeeField, AttendeeSuggestions } from './AttendeeField';
import { describeRepeat } from './eventText.model';
import { MissingEventScreen } from './MissingEventScreen';
import { ReminderSection } from './ReminderSection';
import { RepeatFields, TimeFields } from './ScheduleFields';
import { useEventEditor, type EditorParams } from './useEventEditor';
import { useOccurrence } from './useOccurrence';

function EventEditorForm({
  occurrence: currentOccurrence,
  params,
}: {
  occurrence?: Occurrence;
  params: EditorParams;
}): ReactElement {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  // Saving writes what differs from this version, and so keeps what another device changed meanwhile.
  const [occurrence] = useState(currentOccurrence);
  const editor = useEventEditor(occurrence, params);
  const { form, values, changeValues, attendeeInput, save, isSaving } = editor;
  const event = occurrence?.event;
  const source = params.prefill?.source;

  const header = (
    <Header
      title={occurrence ? 'Edit event' : 'New event'}
      onClose={navigation.goBack}
      actions={<Button label="Save" size="small" isLoading={isSaving} onPress={save} />}
    />
  );
  return (
    <FormScreen
      header={header}
      footer={attendeeInput.suggestions.length > 0 && <AttendeeSuggestions input={attendeeInput} />}
    >
      {source && (
        <Banner
          tone="warning"
          icon={LockOpen}
          message="Events are not end-to-end encrypted. Remove anything from the message that should stay private."
        />
      )}
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        wrapsText
        autoFocus={!occurrence && !params.prefill}
        returnKeyType="done"
      />
      <TimeFields editor={editor} />
      {!event?.isPartial && (
        <RepeatFields
          editor={editor}
          customLabel={
            event && getRepeatOption(event) === 'custom' ? describeRepeat(event, formatters) : null
          }
        />
      )}
      <FormTextField control={form.control} name="location" label="Location" wrapsText returnKeyType="done" />
      {!event?.organizer && <AttendeeField editor={editor} />}
      <ReminderSection
        value={values.reminderMin}
        allDay={values.allDay}
        onChange={(reminderMin) => changeValues({ reminderMin })}
      />
      <FormTextField
        control={form.control}
        name="description"
        label="Description"
        multiline
        hint={source ? undefined : 'Events are not end-to-end encrypted.'}
      />
      {source && <SourceRow source={source} />}
    </FormScreen>
  );
}

export function EventEditorScreen({ route: { params = {} } }: ScreenProps<'EventEditor'>): ReactElement {
  const { memberId } = useSession().identity;
  const occurrence = useOccurrence(params.eventId, params.originalStartAt);
  const canOpen =
    params.eventId === undefined || (occurrence !== undefined && isEditableBy(occurrence.event, memberId));
  // Once open, the form stays, so that a deletion on another device does not discard the typed text.
  const [isOpen, setIsOpen] = useState(canOpen);
  if (canOpen && !isOpen) setIsOpen(true);
  return isOpen ? <EventEditorForm occurrence={occurrence} params={params} /> : <MissingEventScreen />;
}
