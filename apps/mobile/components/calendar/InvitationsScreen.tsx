import { getRelevantOccurrence } from '@waxwing/core/calendar/occurrences';
import type { CalendarEvent } from '@waxwing/core/calendar/schema';
import { Card, EmptyState, Header, Screen, spacing, Stack, Text, Touchable, useToast } from '@waxwing/ui';
import Inbox from 'lucide-react-native/icons/inbox';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { List } from '../shared/List';
import { ListState } from '../shared/ListState';
import { useOrganizer } from './AttendeeList';
import { Conflicts, EventDetailRows } from './EventDetailRows';
import { getEventTitle, getPersonName } from './eventText.model';
import { ResponseButtons } from './ResponseButtons';
import { useToday } from './useToday';
import { useUnansweredInvitations } from './useUnansweredInvitations';

const InvitationRow = memo(function InvitationRow({
  event,
  today,
}: {
  event: CalendarEvent;
  today: number;
}): ReactElement {
  const { calendar } = useSession();
  const navigation = useAppNavigation();
  const toast = useToast();
  const organizer = useOrganizer(event);
  const occurrence = getRelevantOccurrence(event, today, useFormatters().locale.timeZone);

  async function sendResponse(response: 'accepted' | 'declined'): Promise<void> {
    await calendar.respond(event.id, response);
    toast.show(`Invitation ${response}`);
  }

  return (
    <Stack paddingX="gutter" paddingY={6}>
      <Card isPadded style={styles.card}>
        <Touchable
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
          style={styles.heading}
        >
          <Text variant="header">{getEventTitle(occurrence)}</Text>
          {organizer && (
            <Text variant="secondary" color="textSecondary">
              From {getPersonName(organizer)}
            </Text>
          )}
        </Touchable>
        <EventDetailRows occurrence={occurrence} />
        <Conflicts occurrence={occurrence} />
        <ResponseButtons response="pending" onRespond={sendResponse} />
      </Card>
    </Stack>
  );
});

export function InvitationsScreen({ navigation }: ScreenProps<'Invitations'>): ReactElement {
  const invitations = useUnansweredInvitations();
  const today = useToday();
  return (
    <Screen header={<Header title="Invitations" onBack={navigation.goBack} />}>
      <ListState
        collection={useSession().calendar.events}
        isEmpty={invitations.length === 0}
        hasAvatars={false}
        emptyState={
          <EmptyState
            icon={Inbox}
            title="No invitations"
            message="Invitations wait here until you answer them."
            action={{ label: 'Back to calendar', onPress: navigation.goBack }}
          />
        }
      >
        <List
          data={invitations}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <InvitationRow event={item} today={today} />}
          contentContainerStyle={styles.list}
        />
      </ListState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.xl },
  card: { gap: spacing.md },
  heading: { gap: spacing.xxs },
});
