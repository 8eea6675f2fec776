import type { Person } from '@waxwing/core/calendar/schema';
import { useIsLargeText } from '@waxwing/ui';
import { useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useCurrentMember } from '../../hooks/useDirectory';
import { useSession } from '../../hooks/useSession';
import { addPeople, parseTypedPeople } from './EventEditor.model';

/** They share the space above the keyboard with the field. */
const MAX_SUGGESTION_COUNTS = { normalText: 3, largeText: 1 };

export interface AttendeeInput {
  inputRef: RefObject<TextInput | null>;
  text: string;
  error: string | undefined;
  suggestions: Person[];
  changeText: (text: string) => void;
  addPerson: (person: Person) => void;
  /** Adds the addresses that are still in the field. Returns false, with an error, if one is invalid. */
  commitText: () => boolean;
}

export function useAttendeeInput(
  attendees: Person[],
  onChange: (attendees: Person[]) => void,
): AttendeeInput {
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const { contacts } = useSession();
  const maxSuggestionCount = MAX_SUGGESTION_COUNTS[useIsLargeText() ? 'largeText' : 'normalText'];
  const ownAddress = useCurrentMember()?.email ?? '';
  const excludedEmails = [ownAddress, ...attendees.map(({ email }) => email)];
  const getKnownName = (email: string): string => contacts.addressIndex.getGroup(email)[0]?.name ?? '';

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  function addAndClear(people: Person[]): void {
    if (people.length > 0) onChange(addPeople(attendees, people));
    changeText('');
  }

  return {
    inputRef,
    text,
    error,
    suggestions: contacts
      .suggestAddresses(text, excludedEmails)
      .slice(0, maxSuggestionCount)
      .map(({ name, email }) => ({ name, email })),
    changeText,
    addPerson: (person) => addAndClear([person]),
    commitText() {
      const people = parseTypedPeople(text, getKnownName);
      if (people) {
        addAndClear(people);
      } else {
        setError('Enter a valid email address');
        inputRef.current?.focus();
      }
      return people !== null;
    },
  };
}
