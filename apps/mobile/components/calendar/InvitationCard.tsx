import { parseCalendarMessage, type CalendarMessage } from '@waxwing/core/calendar/imip';
import type { EventFields } from '@waxwing/core/calendar/schema';
import { hasSenderWarning, type MailDocument } from '@waxwing/core/mail/schema';
import { Banner, Button, Card, Row, spacing, Tag, Text } from '@waxwing/ui';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Info from 'lucide-react-native/icons/info';
import User from 'lucide-react-native/icons/user';
import { useMemo, type ReactElement } from 'react';
import { useCurrentMember } from '../../hooks/useDirectory';
import { useFormatters } from '../../hooks/useFormatters';
import { useGroup } from '../../hooks/useRecords';
import { usePendingAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Conflicts, EventDetailRows, DetailRow } from './EventDetailRows';
import { getEventTitle, getPersonName } from './eventText.model';
import { getInvitationState, getMailedOccurrence } from './InvitationCard.model';
import { ResponseButtons } from './ResponseButtons';
import { useToday } from './useToday';

type Mail = Pick<MailDocument, 'fromAddr' | 'authVerdict' | 'phishFlag' | 'folder'>;

function ReadableInvitation({ mail, message }: { mail: Mail; message: CalendarMessage }): ReactElement {
  const { calendar, identity } = useSession();
  const navigation = useAppNavigation();
  const member = useCurrentMember();
  const today = useToday();
  const { timeZone } = useFormatters().locale;
  const { runAction, isPending } = usePendingAction();
  const [current = null] = useGroup(calendar.uidIndex, message.main.uid);
  const isFlagged = hasSenderWarning(mail) || mail.folder === 'spam';
  const { tag, warning, event, response, canAdd } = getInvitationState({
    message,
    current,
    fromAddress: mail.fromAddr,
    isFlagged,
    memberId: identity.memberId,
  });
  const occurrence = event && getMailedOccurrence(event, message, today, timeZone);
  const isAnswerable = response !== null && member !== undefined;

  async function sendResponse(
    shownEvent: EventFields,
    address: string,
    answer: 'accepted' | 'declined',
  ): Promise<void> {
    await calendar.respond(current?.id ?? (await calendar.addMailedEvent(shownEvent, address)), answer);
  }

  return (
    <Card isPadded style={{ gap: spacing.md }}>
      <Row>
        <Tag {...tag} />
      </Row>
      <Text role="heading" variant="header">
        {getEventTitle(occurrence ?? message.main)}
      </Text>
      {occurrence && <EventDetailRows occurrence={occurrence} />}
      {event?.organizer && message.method !== 'REPLY' && (
        <DetailRow icon={User} detail={event.organizer.name && event.organizer.email}>
          {getPersonName(event.organizer)}
        </DetailRow>
      )}
      {occurrence && isAnswerable && <Conflicts occurrence={occurrence} />}
      {warning !== null && (
        <DetailRow icon={Info} color="warning">
          {warning}
        </DetailRow>
      )}
      {event && isAnswerable && (
        <ResponseButtons
          response={response}
          onRespond={(answer) => sendResponse(event, member.email, answer)}
        />
      )}
      {event && canAdd && (
        <Button
          label="Add to calendar"
          size="medium"
          isLoading={isPending}
          onPress={() => runAction(() => calendar.addMailedEvent(event, null))}
        />
      )}
      {current && (
        <Button
          label="Open in calendar"
          variant="plain"
          size="medium"
          onPress={() =>
            navigation.navigate('EventDetail', {
              eventId: current.id,
              originalStartAt: occurrence?.originalStartAt,
            })
          }
        />
      )}
    </Card>
  );
}

/** The text/calendar part of a mail: an invitation, an update, a cancellation or a reply. */
export function InvitationCard({
  message,
  calendar,
}: {
  message: Mail;
  calendar: { text: string };
}): ReactElement {
  const { timeZone } = useFormatters().locale;
  const calendarMessage = useMemo(
    () => parseCalendarMessage(calendar.text, timeZone),
    [calendar.text, timeZone],
  );
  if (calendarMessage === null)
    return <Banner icon={CalendarX} message="This mail has an invitation that could not be read." />;
  return <ReadableInvitation mail={message} message={calendarMessage} />;
}
