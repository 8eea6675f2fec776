import { Card, IconButton, Section, TextField } from '@waxwing/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { PersonRow } from './AttendeeList';
import { getPersonName } from './eventText.model';
import type { AttendeeInput } from './useAttendeeInput';
import type { EventEditor } from './useEventEditor';

export function AttendeeField({ editor }: { editor: EventEditor }): ReactElement {
  const { form, values, changeValues, attendeeInput } = editor;
  const { inputRef, text, error, changeText, commitText } = attendeeInput;
  const { errors } = useFormState({ control: form.control });
  const { attendees } = values;
  return (
    <Section
      footer={
        attendees.length > 0
          ? 'Members see the invitation in Waxwing. Everyone else gets it by mail.'
          : undefined
      }
    >
      <TextField
        ref={inputRef}
        label="Invite people"
        placeholder="Name or email address"
        value={text}
        error={error ?? errors.attendees?.message}
        onChangeText={changeText}
        onSubmitEditing={commitText}
        submitBehavior="submit"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      {attendees.length > 0 && (
        <Card>
          {attendees.map((person) => (
            <PersonRow
              key={person.email}
              person={person}
              action={
                <IconButton
                  icon={X}
                  iconSize={20}
                  label={`Remove ${getPersonName(person)}`}
                  onPress={() =>
                    changeValues({ attendees: attendees.filter(({ email }) => email !== person.email) })
                  }
                />
              }
            />
          ))}
        </Card>
      )}
    </Section>
  );
}

/** Render it in the screen's footer, which stays above the keyboard. */
export function AttendeeSuggestions({
  input: { suggestions, addPerson },
}: {
  input: AttendeeInput;
}): ReactElement {
  return (
    <Card>
      {suggestions.map((person) => (
        <PersonRow key={person.email} person={person} onPress={() => addPerson(person)} />
      ))}
    </Card>
  );
}
