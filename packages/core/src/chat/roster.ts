import { isConfirmingChange, type GroupEventContent } from './group';

export interface AuthenticatedGroupEvent {
  id: string;
  senderId: string;
  content: GroupEventContent;
}

/** Who is in a group according to its members, whatever the server lists. */
export interface Roster<Event> {
  /** The only members that this device encrypts to. */
  memberIds: string[];
  /** Everyone who has been in `memberIds`, and so may have written a message. */
  authorIds: Set<string>;
  acceptedEvents: Event[];
}

function isInvitation({ senderId, content }: AuthenticatedGroupEvent, ownId: string): boolean {
  const { change, group } = content;
  return isConfirmingChange(change) && change.memberIds.includes(ownId) && group.memberIds.includes(senderId);
}

function applyEvent(memberIds: string[], { change, group }: GroupEventContent): string[] {
  if (isConfirmingChange(change)) return group.memberIds;
  return change.kind === 'removed' ? memberIds.filter((id) => !change.memberIds.includes(id)) : memberIds;
}

/** Starts at the event that brought `ownId` into the group, then follows events by its current members. */
export function computeRoster<Event extends AuthenticatedGroupEvent>(
  events: readonly Event[],
  ownId: string,
): Roster<Event> {
  const roster: Roster<Event> = { memberIds: [], authorIds: new Set([ownId]), acceptedEvents: [] };
  for (const event of [...events].sort((first, second) => first.content.sequence - second.content.sequence)) {
    const isMember = roster.memberIds.includes(ownId);
    const isFromMember = event.senderId === ownId || (isMember && roster.memberIds.includes(event.senderId));
    if (isFromMember || (!isMember && isInvitation(event, ownId))) {
      roster.memberIds = applyEvent(roster.memberIds, event.content);
      roster.acceptedEvents.push(event);
      for (const memberId of roster.memberIds) roster.authorIds.add(memberId);
    } else if (isInvitation(event, ownId)) {
      // One of two invitations is forged, and the device cannot tell which.
      roster.memberIds = roster.memberIds.filter((id) => event.content.group.memberIds.includes(id));
    }
  }
  return roster;
}
