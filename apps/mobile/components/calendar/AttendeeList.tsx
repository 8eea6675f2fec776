import { getResponse } from '@waxwing/core/calendar/event';
import type { AttendeeResponse, CalendarEvent, Person } from '@waxwing/core/calendar/schema';
import { Avatar, Card, CardRow, Section, Tag, type Tone } from '@waxwing/ui';
import type { ComponentProps, ReactElement } from 'react';
import { useMember, useMembers } from '../../hooks/useDirectory';
import { formatCount } from '../shared/text';
import { getPersonName } from './eventText.model';

const AVATAR_SIZE = 32;

const RESPONSE_TAGS: Record<AttendeeResponse, { label: string; tone: Tone }> = {
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  pending: { label: 'No answer', tone: 'neutral' },
};

export function useOrganizer({ organizer, ownerId }: CalendarEvent): Person | null {
  const owner = useMember(ownerId);
  return organizer ?? (owner ? { name: owner.displayName, email: owner.email } : null);
}

type PersonRowProps = { person: Person } & Pick<
  ComponentProps<typeof CardRow>,
  'description' | 'trailing' | 'action' | 'onPress'
>;

export function PersonRow({ person, ...rowProps }: PersonRowProps): ReactElement {
  const name = getPersonName(person);
  return (
    <CardRow
      label={name}
      description={person.name && person.email}
      leading={<Avatar name={name} size={AVATAR_SIZE} />}
      {...rowProps}
    />
  );
}

/** A member's name says who it is. Anyone else's comes from a mail, so their address shows too. */
function StatusRow({ person, ...tag }: { person: Person; label: string; tone?: Tone }): ReactElement {
  const isMember = useMembers().some(
    ({ email, displayName }) => email === person.email && displayName === person.name,
  );
  return (
    <PersonRow person={person} trailing={<Tag {...tag} />} {...(isMember && { description: undefined })} />
  );
}

export function AttendeeList({ event }: { event: CalendarEvent }): ReactElement | null {
  const organizer = useOrganizer(event);
  const attendees = event.attendees.filter(({ email }) => email !== organizer?.email);
  if (attendees.length === 0 && event.organizer === null) return null;
  return (
    <Section title={formatCount(attendees.length + 1, 'person', 'people')}>
      <Card>
        {organizer && <StatusRow person={organizer} label="Organizer" />}
        {attendees.map((person) => (
          <StatusRow
            key={person.email}
            person={person}
            {...RESPONSE_TAGS[getResponse(event, person.email)]}
          />
        ))}
      </Card>
    </Section>
  );
}
